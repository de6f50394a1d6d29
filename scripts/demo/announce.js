import {PASSWORD} from '../../testing/academy.js';

/** Prints where the demo is, and who can sign in. */
export const announce = ({url, director, instructors, notes}) => {
    console.log(`\nThe demo is at ${url}/app/\nIts people and data are samples, and are gone when it stops.\n`);
    for (const {user, membership} of [director, ...instructors]) {
        console.log(`  ${membership.role.padEnd(12)}${user.email.padEnd(24)}${PASSWORD}  ${user.displayName}`);
    }
    console.log(['', ...notes].join('\n'));
};

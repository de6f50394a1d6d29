import {PASSWORD} from '../testing/academy.js';
import {startDemo} from './demo/index.js';
import {step} from './lib/run.js';

const demo = await step('Filling the sample academy', () => startDemo({port: process.env.PORT}));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, demo.close);

console.log(`\nThe demo is at ${demo.url}/app/\nIts people and data are samples, and are gone when it stops.\n`);
for (const {user, membership} of [demo.director, ...demo.instructors]) {
    console.log(`  ${membership.role.padEnd(12)}${user.email.padEnd(24)}${PASSWORD}  ${user.displayName}`);
}
console.log(['', ...demo.notes].join('\n'));

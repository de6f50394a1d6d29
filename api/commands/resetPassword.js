import {randomInt} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {checkInput} from '../../domain/inputs/check.js';
import {signupInput} from '../../domain/inputs/accounts.js';
import {withExistingDatabase} from '../db/index.js';
import {appliedMigrations, refuseNewer} from '../db/migrate.js';
import {updateRow} from '../db/queries.js';
import {endSessions} from '../features/accounts/sessions.js';
import {findUser} from '../features/accounts/signIn.js';
import {createPasswords} from '../gateways/passwords.js';
import {createLog} from '../log.js';

// No look-alikes, since it is read out or typed from a note. Sixteen of these make 79 bits.
const CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const randomGroup = () => Array.from({length: 4}, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('');
const randomPassword = () => Array.from({length: 4}, randomGroup).join('-');

const readPassword = async () => (await text(process.stdin)).split(/\r?\n/)[0];

export default {
    name: 'reset-password',
    operand: 'email',
    options: {'password-stdin': {type: 'boolean'}},
    summary: 'Gives an account a new password and signs it out',
    help: `Gives the account a new random password, prints it, and signs the account out on every device.
The server may be running.

  --password-stdin   Take the new password from standard input instead`,
    async run(settings, address, {'password-stdin': isGiven}) {
        const {email, password} = checkInput(signupInput.pick({email: true, password: true}), {
            email: address,
            password: isGiven ? await readPassword() : randomPassword(),
        });
        const passwordHash = await createPasswords().hash(password);

        await withExistingDatabase(settings, createLog('silent'), async (database) => {
            await refuseNewer('This database', await appliedMigrations(database.read));
            // Signing in takes the same lock, so no session slips in under the old password.
            await database.write([email], async (db) => {
                const user = await findUser(db, email);
                if (!user) throw new Error(`No account has the e-mail address ${email}.`);
                await updateRow(db, 'users', user.id, {passwordHash});
                // A running server finds the ended sessions of its sockets by itself.
                await endSessions({db, emit: () => {}}, user.id);
            });
        });
        console.log(
            `${email} is signed out on every device, and has a new password${isGiven ? '.' : `:\n${password}`}`,
        );
    },
};

import {randomInt} from 'node:crypto';
import {CODE_LENGTH} from '../../../domain/inputs/accounts.js';

// No 0, 1, I, L or O, which look alike.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const findInvite = (db, code) =>
    db.selectFrom('memberships').selectAll().where('inviteCode', '=', code).executeTakeFirst();
const findAcademy = (db, code) =>
    db.selectFrom('academies').select('id').where('inviteCode', '=', code).executeTakeFirst();

export const randomCode = () => Array.from({length: CODE_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const newCode = async (db) => {
    const code = randomCode();
    return (await findInvite(db, code)) || (await findAcademy(db, code)) ? newCode(db) : code;
};

/** What a code opens: `{academyId, invite}` for a personal one, `{academyId}` for an academy's, or nothing. */
export const lookUpCode = async ({db, now}, code) => {
    const invite = await findInvite(db, code);
    if (invite) return invite.inviteExpiresAt > now ? {academyId: invite.academyId, invite} : undefined;
    const academy = await findAcademy(db, code);
    return academy && {academyId: academy.id};
};

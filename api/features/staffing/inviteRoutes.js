import {inviteInput} from '../../../domain/inputs/accounts.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {languageInput} from '../../../domain/inputs/parents.js';
import {each, newId, paginate, pick, updateRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {announceMember, showMember} from '../members/present.js';
import {loadMember} from '../members/store.js';
import {sendInviteCode} from './invitations.js';
import {freshInviteCode} from './lifecycle.js';

const presentInvite = (membership) => ({id: membership.id, code: membership.inviteCode, membership});
const showInvite = async (ctx, id) => presentInvite(await showMember(ctx, id));

const issueInvite = async (ctx, id) => {
    await updateRow(ctx.db, 'memberships', id, await freshInviteCode(ctx));
    const membership = await announceMember(ctx, id);
    await sendInviteCode(ctx, membership);
    return presentInvite(membership);
};

export default [
    {
        route: 'POST /invites',
        summary: 'Invites an instructor with a single-use code, and sends it',
        access: 'director',
        show: showInvite,
        body: inviteInput.extend(languageInput.shape),
        status: 201,
        async write(ctx) {
            const {name, phone, email} = ctx.body;
            const id = newId();
            await ctx.db
                .insertInto('memberships')
                .values({
                    id,
                    academyId: ctx.caller.academyId,
                    role: 'instructor',
                    status: 'invited',
                    inviteName: name,
                    phone,
                    inviteEmail: email,
                })
                .execute();
            return issueInvite(ctx, id);
        },
    },
    {
        route: 'POST /members/:id/invite-code',
        summary: 'Gives an open invite a new code, and sends it',
        access: 'director',
        show: showInvite,
        body: languageInput,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            allow(member.inviteCode, 'invite_used');
            return issueInvite(ctx, member.id);
        },
    },
    {
        route: 'GET /members/:id/invite-deliveries',
        summary: 'What became of sending an invite’s code',
        access: 'director',
        query: listQuery(),
        async handle(ctx) {
            const {id} = await loadMember(ctx, ctx.params.id);
            const deliveries = ctx.db.selectFrom('deliveries').selectAll().where('inviteId', '=', id);
            return paginate(deliveries, ctx.query, {by: ['id']}, each(pick('id', 'channel', 'status', 'failure')));
        },
    },
];

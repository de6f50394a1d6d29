import {Refusal, refusalAt} from '../../../domain/errors/index.js';
import {handoverInput, inviteInput, memberInput} from '../../../domain/inputs/accounts.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {languageInput} from '../../../domain/inputs/parents.js';
import {maskBankAccount} from '../../../domain/members.js';
import {newId, paginate, updateRow} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';
import {sendInviteCode} from '../parents/invitations.js';
import {activate, deactivate, freshInviteCode, handOver} from './lifecycle.js';
import {setPay} from './pay.js';
import {loadMember, presentMembers, requireAssignable, selectMembers} from './queries.js';

const showMember = async (ctx, id) => (await presentMembers(ctx, [await loadMember(ctx, id)]))[0];

const announce = (ctx, id) => {
    ctx.emit(toStaff(ctx.caller.academyId, changed('members')));
    return showMember(ctx, id);
};

const issueInvite = async (ctx, id) => {
    await updateRow(ctx.db, 'memberships', id, await freshInviteCode(ctx));
    const membership = await announce(ctx, id);
    await sendInviteCode(ctx, membership);
    return {code: membership.inviteCode, membership};
};

export default [
    {
        route: 'POST /invites',
        summary: 'Invites an instructor with a single-use code, and sends it',
        access: 'director',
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
        body: languageInput,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            allow(member.inviteCode, 'invite_used');
            return issueInvite(ctx, member.id);
        },
    },
    {
        route: 'GET /members',
        summary: 'The roster',
        access: 'staff',
        query: listQuery(),
        handle(ctx) {
            const members = selectMembers(ctx.db, ctx.caller.academyId).$if(!isDirector(ctx.caller), (query) =>
                query.where('m.joinedAt', 'is not', null),
            );
            return paginate(members, ctx.query, {by: ['m.id']}, (rows) => presentMembers(ctx, rows));
        },
    },
    {
        route: 'GET /members/:id',
        summary: 'One member, for the director or that member',
        access: 'staff',
        async handle(ctx) {
            const member = await showMember(ctx, ctx.params.id);
            allow(isDirector(ctx.caller) || member.id === ctx.caller.membershipId);
            return member;
        },
    },
    {
        route: 'PATCH /members/:id',
        summary: 'Sets a member’s pay or bank account',
        access: 'director',
        body: memberInput,
        async write(ctx) {
            const {id} = await loadMember(ctx, ctx.params.id);
            const {bankAccount, ...pay} = ctx.body;
            if (Object.keys(pay).length) await setPay(ctx, id, pay);
            if (bankAccount !== undefined)
                await updateRow(ctx.db, 'memberships', id, {bankMasked: bankAccount && maskBankAccount(bankAccount)});
            return announce(ctx, id);
        },
    },
    {
        route: 'POST /members/:id/admit',
        summary: 'Admits someone who joined with the academy’s code',
        access: 'director',
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            allow(member.status === 'invited' && member.userId, 'not_waiting');
            await activate(ctx, member);
            return announce(ctx, member.id);
        },
    },
    {
        route: 'DELETE /members/:id',
        summary: 'Removes a member, or withdraws an invite',
        access: 'director',
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            if (isDirector(member)) throw new Refusal('owner_stays');
            await deactivate(ctx, member);
            return announce(ctx, member.id);
        },
    },
    {
        route: 'POST /members/:id/handover',
        summary: 'Gives a member’s open tasks and rules to another',
        access: 'director',
        body: handoverInput,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            await requireAssignable(ctx, ctx.body.assigneeId);
            if (member.userId === ctx.body.assigneeId) throw refusalAt('assigneeId', 'invalid');
            return handOver(ctx, member, ctx.body.assigneeId);
        },
    },
];

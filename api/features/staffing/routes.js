import {Refusal} from '../../../domain/errors/index.js';
import {admitInput} from '../../../domain/inputs/accounts.js';
import {allow, isDirector} from '../../http/access.js';
import {announceMember, showMember} from '../members/present.js';
import {loadMember} from '../members/store.js';
import {countComingEvents} from '../schedule/store.js';
import {countWork} from '../work/leaving.js';
import handoverRoutes from './handoverRoutes.js';
import inviteRoutes from './inviteRoutes.js';
import {activate, deactivate, redeemInvite} from './lifecycle.js';

export default [
    {
        route: 'POST /members/:id/admit',
        summary: 'Admits someone who joined with the academy’s code, with `inviteId` as the person of that invite',
        access: 'director',
        show: showMember,
        body: admitInput,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            allow(member.status === 'invited' && member.userId, 'not_waiting');
            const invite = ctx.body.inviteId && (await loadMember(ctx, ctx.body.inviteId));
            allow(!invite || invite.inviteCode, 'invite_used');
            await (invite ? redeemInvite(ctx, invite, member.userId, member) : activate(ctx, member));
            return announceMember(ctx, member.id);
        },
    },
    {
        route: 'GET /members/:id/commitments',
        summary: 'A member’s coming events, shifts and running clock, which a removal touches',
        access: 'director',
        async handle(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            return {events: await countComingEvents(ctx, member), ...(await countWork(ctx, member))};
        },
    },
    {
        route: 'DELETE /members/:id',
        summary: 'Removes a member, or withdraws an invite',
        access: 'director',
        show: showMember,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            if (isDirector(member)) throw new Refusal('owner_stays');
            await deactivate(ctx, member);
            return announceMember(ctx, member.id);
        },
    },
    ...inviteRoutes,
    ...handoverRoutes,
];

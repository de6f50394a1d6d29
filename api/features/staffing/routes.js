import {Refusal} from '../../../domain/errors/index.js';
import {allow, isDirector} from '../../http/access.js';
import {announceMember, showMember} from '../members/present.js';
import {loadMember} from '../members/store.js';
import handoverRoutes from './handoverRoutes.js';
import inviteRoutes from './inviteRoutes.js';
import {activate, deactivate} from './lifecycle.js';

export default [
    {
        route: 'POST /members/:id/admit',
        summary: 'Admits someone who joined with the academy’s code',
        access: 'director',
        show: showMember,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            allow(member.status === 'invited' && member.userId, 'not_waiting');
            await activate(ctx, member);
            return announceMember(ctx, member.id);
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

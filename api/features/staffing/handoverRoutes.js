import {refusalAt} from '../../../domain/errors/index.js';
import {handoverInput} from '../../../domain/inputs/rules.js';
import {loadMember, requireAssignable} from '../members/store.js';
import {handOver} from './duties.js';

export default [
    {
        route: 'POST /members/:id/handover',
        summary: 'Gives a member’s open tasks and rules to another',
        access: 'director',
        counts: ['tasks', 'rules'],
        body: handoverInput,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            await requireAssignable(ctx, ctx.body.assigneeId);
            if (member.userId === ctx.body.assigneeId) throw refusalAt('assigneeId', 'invalid');
            return handOver(ctx, member, ctx.body.assigneeId);
        },
    },
];

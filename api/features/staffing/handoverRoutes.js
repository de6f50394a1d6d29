import {refusalAt} from '../../../domain/errors/index.js';
import {handoverInput} from '../../../domain/inputs/rules.js';
import {loadMember, requireAssignable} from '../members/store.js';
import {handOver, previewHandover} from './handover.js';

export default [
    {
        route: 'GET /members/:id/handover',
        summary: 'What a handover of this member’s work would move',
        access: 'director',
        handle: async (ctx) => previewHandover(ctx, await loadMember(ctx, ctx.params.id)),
    },
    {
        route: 'POST /members/:id/handover',
        summary: 'Gives a member’s open tasks, rules and coming events to another, and clears what they missed',
        access: 'director',
        counts: ['tasks', 'rules', 'cleared', 'events'],
        body: handoverInput,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.params.id);
            await requireAssignable(ctx, ctx.body.assigneeId);
            if (member.userId === ctx.body.assigneeId) throw refusalAt('assigneeId', 'invalid');
            if (ctx.body.dueAt && ctx.body.dueAt <= ctx.now) throw refusalAt('dueAt', 'deadline_passed');
            return handOver(ctx, member, ctx.body);
        },
    },
];

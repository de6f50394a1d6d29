/** A recurring task as the director sees it: one thing, however many rules it has. */
import {checkInput} from '../../../domain/inputs/check.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {deletionQuery, groupPatchInput, monthQuery, sendTodayInput, skipInput} from '../../../domain/inputs/rules.js';
import {heldBackToday} from '../../../domain/recurrenceAhead.js';
import {dateOf} from '../../../domain/time.js';
import {paginate} from '../../db/queries.js';
import {loadCalendar} from './calendar.js';
import {addException, deleteRules, editGroup, loadGroupToChange, removeException} from './changes.js';
import {changingRoute} from './changingRoute.js';
import {presentGroups, showGroup} from './present.js';
import {clearMissed, everyRuleOf, loadDays} from './results.js';
import {sendByHand} from './settle.js';
import {announceRules, loadGroupId, selectRules} from './store.js';

const changing = changingRoute(loadGroupToChange, showGroup);

export default [
    {
        route: 'GET /rule-groups',
        summary: 'Recurring tasks, each with its rules',
        access: 'director',
        query: listQuery(),
        handle(ctx) {
            const {db, caller, query} = ctx;
            const groups = selectRules(db, caller.academyId).select('groupId').distinct();
            const present = (rows) =>
                presentGroups(
                    ctx,
                    rows.map(({groupId}) => groupId),
                );
            return paginate(groups, query, {by: ['groupId']}, present);
        },
    },
    {
        route: 'GET /rule-groups/:id',
        summary: 'A recurring task with its coming dates; the id of any of its rules serves too',
        access: 'director',
        handle: (ctx) => showGroup(ctx, ctx.params.id),
    },
    {
        route: 'GET /rule-groups/:id/days',
        summary: 'How each date of a month went, for each instructor',
        access: 'director',
        query: monthQuery,
        async handle(ctx) {
            const {month} = ctx.query;
            const ruleIds = everyRuleOf(ctx.db, await loadGroupId(ctx, ctx.params.id));
            return {items: await loadDays(ctx, ruleIds, {from: `${month}-01`, to: `${month}-31`}), nextCursor: null};
        },
    },
    {
        route: 'PATCH /rule-groups/:id',
        summary: 'Edits, pauses or resumes a recurring task, and adds or takes off instructors',
        body: groupPatchInput,
        ...changing((ctx, rules) => editGroup(ctx, rules, ctx.body)),
    },
    {
        route: 'DELETE /rule-groups/:id',
        summary: 'Stops a recurring task and keeps its past tasks, or with clearMissed all but the missed ones',
        access: 'director',
        query: deletionQuery,
        async write(ctx) {
            const rules = await loadGroupToChange(ctx, ctx.params.id);
            await deleteRules(ctx, rules, everyRuleOf(ctx.db, rules[0].groupId));
        },
    },
    {
        route: 'POST /rule-groups/:id/skips',
        summary: 'Skips one date for everyone',
        body: skipInput,
        ...changing((ctx, rules) => addException(ctx, rules, ctx.body)),
    },
    {
        route: 'DELETE /rule-groups/:id/skips/:date',
        summary: 'Undoes a date’s skips and substitutes',
        ...changing((ctx, rules) => removeException(ctx, rules, checkInput(skipInput, ctx.params).date)),
    },
    {
        route: 'POST /rule-groups/send-today',
        summary: 'Sends what was held back today by a pause, skip, closure or absence that has since been undone',
        access: 'director',
        counts: ['sent'],
        body: sendTodayInput,
        async write(ctx) {
            const tasks = [];
            for (const id of ctx.body.ids) {
                const rules = await loadGroupToChange(ctx, id);
                for (const slot of heldBackToday(rules, await loadCalendar(ctx, rules), dateOf(ctx.now)))
                    tasks.push(await sendByHand(ctx, slot));
            }
            announceRules(ctx, ctx.caller.academyId);
            return {sent: tasks.length};
        },
    },
    {
        route: 'POST /rule-groups/:id/clear-missed',
        summary: 'Deletes the missed tasks of a recurring task, also of one that was deleted',
        access: 'director',
        counts: ['cleared'],
        write: async (ctx) => clearMissed(ctx, everyRuleOf(ctx.db, await loadGroupId(ctx, ctx.params.id))),
    },
];

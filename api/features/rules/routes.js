import {Refusal, refusalAt} from '../../../domain/errors/index.js';
import {checkInput} from '../../../domain/inputs/check.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {
    deletionQuery,
    ruleBatchInput,
    ruleInput,
    rulePatchInput,
    skipInput,
    substituteInput,
} from '../../../domain/inputs/rules.js';
import {isInTurns} from '../../../domain/recurrence.js';
import {slotsOf, unsentToday} from '../../../domain/recurrenceAhead.js';
import {runsOn} from '../../../domain/recurrenceDates.js';
import {addDays, dateOf, mondayOf} from '../../../domain/time.js';
import {paginate} from '../../db/queries.js';
import {requireAssignable} from '../members/store.js';
import {showTask} from '../tasks/present.js';
import absenceRoutes from './absenceRoutes.js';
import {loadCalendar, withCalendars} from './calendar.js';
import {addException, createRules, deleteRules, editRule, loadRuleToChange, removeException} from './changes.js';
import {changingRoute} from './changingRoute.js';
import closureRoutes from './closureRoutes.js';
import groupRoutes from './groupRoutes.js';
import {presentRules, showRule} from './present.js';
import {clearMissed, countMissed, loadDays} from './results.js';
import {sendByHand} from './settle.js';
import {announceRules, loadGroup, selectRules, toGroups} from './store.js';

// iOS keeps at most 64 pending notifications.
const SLOTS_LISTED = 60;
const RECENT_WEEKS = 4;

const showBatch = async (ctx, id) => ({items: await presentRules(ctx, await loadGroup(ctx, id)), nextCursor: null});

const listSlots = async (ctx) => {
    const {db, now, caller} = ctx;
    const groups = toGroups(await selectRules(db, caller.academyId).selectAll().orderBy('id').execute());
    const items = (await withCalendars(ctx, groups))
        .flatMap(({rules, calendar}) => slotsOf(rules, calendar, caller.userId, SLOTS_LISTED))
        .filter(({at}) => at > now)
        .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
        .slice(0, SLOTS_LISTED)
        .map(({ruleId, rule, date, at, dueAt}) => ({ruleId, title: rule.template.title, date, at, dueAt}));
    return {items, nextCursor: null};
};

const changing = changingRoute(loadRuleToChange, showRule);

export default [
    {
        route: 'GET /me/slots',
        summary: 'The next times at which recurring tasks reach the caller',
        access: 'staff',
        handle: listSlots,
    },
    {
        route: 'POST /rules',
        summary: 'Sets a recurring task',
        access: 'director',
        show: showRule,
        body: ruleInput,
        status: 201,
        write: async (ctx) => showRule(ctx, (await createRules(ctx, ctx.body))[0].id),
    },
    {
        route: 'POST /rules/batch',
        summary: 'Sets one recurring task for several instructors, each or in turns; all or none',
        access: 'director',
        show: showBatch,
        body: ruleBatchInput,
        status: 201,
        write: async (ctx) => showBatch(ctx, (await createRules(ctx, ctx.body))[0].id),
    },
    {
        route: 'GET /rules',
        summary: 'The rules of all recurring tasks',
        access: 'director',
        query: listQuery(),
        handle: (ctx) =>
            paginate(
                selectRules(ctx.db, ctx.caller.academyId).select(['id', 'groupId']),
                ctx.query,
                {by: ['id']},
                (rows) => presentRules(ctx, rows),
            ),
    },
    {
        route: 'GET /rules/:id',
        summary: 'A rule, with its last four weeks and its count of missed days',
        access: 'director',
        async handle(ctx) {
            const rule = await showRule(ctx, ctx.params.id);
            const countsOf = await countMissed(ctx, [rule.groupId]);
            const to = dateOf(ctx.now);
            const days = await loadDays(ctx, [rule.id], {from: addDays(mondayOf(to), -7 * (RECENT_WEEKS - 1)), to});
            return {...rule, ...countsOf((task) => task.recurringRuleId === rule.id), days};
        },
    },
    {
        route: 'PATCH /rules/:id',
        summary: 'Edits, pauses or resumes one rule, for future dates',
        body: rulePatchInput,
        ...changing((ctx, rule) => editRule(ctx, rule, ctx.body)),
    },
    {
        route: 'DELETE /rules/:id',
        summary: 'Stops one rule and keeps its past tasks, or with clearMissed all but the missed ones',
        access: 'director',
        query: deletionQuery,
        async write(ctx) {
            const rule = await loadRuleToChange(ctx, ctx.params.id);
            await deleteRules(ctx, [rule], [rule.id]);
        },
    },
    {
        route: 'POST /rules/:id/skips',
        summary: 'Skips one date',
        body: skipInput,
        ...changing((ctx, rule) => addException(ctx, [rule], ctx.body)),
    },
    {
        route: 'POST /rules/:id/substitutes',
        summary: 'Gives one date to a substitute',
        body: substituteInput,
        ...changing(async (ctx, rule) => {
            const {substituteId} = ctx.body;
            if (!isInTurns(rule) && substituteId === rule.assigneeId) throw refusalAt('substituteId', 'own_substitute');
            await requireAssignable(ctx, substituteId, 'substituteId');
            await addException(ctx, [rule], ctx.body);
        }),
    },
    {
        route: 'DELETE /rules/:id/skips/:date',
        summary: 'Undoes a date’s skip or substitute',
        ...changing((ctx, rule) => removeException(ctx, [rule], checkInput(skipInput, ctx.params).date)),
    },
    {
        route: 'POST /rules/:id/send-today',
        summary: 'Sends today’s task now, whatever held it back',
        access: 'director',
        show: showTask,
        status: 201,
        async write(ctx) {
            const rule = await loadRuleToChange(ctx, ctx.params.id);
            const today = dateOf(ctx.now);
            if (rule.needsReassignment) throw new Refusal('rule_needs_assignee');
            if (!runsOn(rule, today)) throw new Refusal('not_today');
            const [slot] = unsentToday([rule], await loadCalendar(ctx, [rule]), today, {isByHand: true});
            if (!slot) throw new Refusal('already_sent_today');
            announceRules(ctx, rule.academyId);
            return showTask(ctx, (await sendByHand(ctx, slot)).id);
        },
    },
    {
        route: 'POST /rules/:id/clear-missed',
        summary: 'Deletes a rule’s tasks that are past their deadline and were never reported',
        access: 'director',
        counts: ['cleared'],
        write: async (ctx) => clearMissed(ctx, [(await loadRuleToChange(ctx, ctx.params.id)).id]),
    },
    ...groupRoutes,
    ...closureRoutes,
    ...absenceRoutes,
];

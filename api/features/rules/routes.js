import {refusalAt} from '../../../domain/errors/index.js';
import {checkInput} from '../../../domain/inputs/check.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {ruleBatchInput, ruleInput, rulePatchInput, skipInput} from '../../../domain/inputs/rules.js';
import {comingSlots, runsOn} from '../../../domain/recurrence.js';
import {dateOf} from '../../../domain/time.js';
import {paginate, updateRow} from '../../db/queries.js';
import {requireAssignable} from '../members/store.js';
import {changeTask, toTask} from '../tasks/store.js';
import {announceRule, createRule, editRule, loadCaughtUp} from './changes.js';
import closureRoutes from './closureRoutes.js';
import {presentRules} from './present.js';
import {loadCalendars, loadRule, nextSlotOf, selectRules, toRule} from './store.js';
import {loadRecentDays, selectMissed} from './recent.js';

// iOS keeps at most 64 pending notifications.
const SLOTS_LISTED = 60;

const showRule = async (ctx, id) => (await presentRules(ctx, [await loadRule(ctx, id)]))[0];

const showBatch = async (ctx, firstId, lastId) => {
    const rules = selectRules(ctx.db, ctx.caller.academyId).where('id', '>=', firstId).where('id', '<=', lastId);
    return {items: await presentRules(ctx, (await rules.orderBy('id').execute()).map(toRule)), nextCursor: null};
};

const changeSkips = async (ctx, change) => {
    const rule = await loadCaughtUp(ctx, ctx.params.id);
    await change(rule);
    announceRule(ctx, rule);
    return showRule(ctx, rule.id);
};

const skipDate = async ({db, now, body: {date}}, rule) => {
    if (date < dateOf(now)) throw refusalAt('date', 'date_passed');
    if (!runsOn(rule, date)) throw refusalAt('date', 'not_a_rule_date');
    const settled = await db
        .selectFrom('rule_dates')
        .select('outcome')
        .where('ruleId', '=', rule.id)
        .where('date', '=', date)
        .executeTakeFirst();
    if (settled?.outcome === 'created') throw refusalAt('date', 'date_settled');
    await db
        .insertInto('rule_skips')
        .values({ruleId: rule.id, date})
        .onConflict((conflict) => conflict.doNothing())
        .execute();
};

const listSlots = async ({db, now, caller}) => {
    const rules = (await selectRules(db, caller.academyId).where('assigneeId', '=', caller.userId).execute()).map(
        toRule,
    );
    const calendarOf = await loadCalendars({db, now}, rules);
    const slots = rules.flatMap((rule) =>
        comingSlots(rule, calendarOf(rule), nextSlotOf(rule), SLOTS_LISTED).map((slot) => ({
            ruleId: rule.id,
            title: rule.template.title,
            ...slot,
        })),
    );
    const items = slots.filter((slot) => slot.at > now).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    return {items: items.slice(0, SLOTS_LISTED), nextCursor: null};
};

export default [
    {
        route: 'GET /me/slots',
        summary: 'The next times at which the caller’s recurring tasks arrive',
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
        async write(ctx) {
            await requireAssignable(ctx, ctx.body.assigneeId);
            return showRule(ctx, await createRule(ctx, ctx.body));
        },
    },
    {
        route: 'POST /rules/batch',
        summary: 'Sets the same recurring task for several instructors, all or none',
        access: 'director',
        show: showBatch,
        body: ruleBatchInput,
        status: 201,
        async write(ctx) {
            const {assigneeIds, ...fields} = ctx.body;
            const items = [];
            for (const assigneeId of assigneeIds) {
                await requireAssignable(ctx, assigneeId, 'assigneeIds');
                items.push(await showRule(ctx, await createRule(ctx, {...fields, assigneeId})));
            }
            return {items, nextCursor: null};
        },
    },
    {
        route: 'GET /rules',
        summary: 'Recurring tasks',
        access: 'director',
        query: listQuery(),
        handle: (ctx) =>
            paginate(selectRules(ctx.db, ctx.caller.academyId), ctx.query, {by: ['id']}, (rows) =>
                presentRules(ctx, rows.map(toRule)),
            ),
    },
    {
        route: 'GET /rules/:id',
        summary: 'A recurring task, with its last four weeks and its count of missed days',
        access: 'director',
        async handle(ctx) {
            const rule = await showRule(ctx, ctx.params.id);
            const {missedCount} = await selectMissed(ctx, rule)
                .select((eb) => eb.fn.countAll().as('missedCount'))
                .executeTakeFirstOrThrow();
            return {...rule, missedCount, days: await loadRecentDays(ctx, rule)};
        },
    },
    {
        route: 'PATCH /rules/:id',
        summary: 'Edits, pauses or resumes a recurring task, for future dates',
        access: 'director',
        show: showRule,
        body: rulePatchInput,
        write: async (ctx) => showRule(ctx, await editRule(ctx, ctx.params.id, ctx.body)),
    },
    {
        route: 'DELETE /rules/:id',
        summary: 'Stops a recurring task and keeps its past tasks',
        access: 'director',
        async write(ctx) {
            const rule = await loadCaughtUp(ctx, ctx.params.id);
            await updateRow(ctx.db, 'rules', rule.id, {deletedAt: ctx.now, nextRunAt: null, settledAt: null});
            announceRule(ctx, rule);
        },
    },
    {
        route: 'POST /rules/:id/skips',
        summary: 'Skips one date',
        access: 'director',
        show: showRule,
        body: skipInput,
        write: (ctx) => changeSkips(ctx, (rule) => skipDate(ctx, rule)),
    },
    {
        route: 'DELETE /rules/:id/skips/:date',
        summary: 'Undoes a skip',
        access: 'director',
        show: showRule,
        write(ctx) {
            const {date} = checkInput(skipInput, ctx.params);
            return changeSkips(ctx, (rule) =>
                ctx.db.deleteFrom('rule_skips').where('ruleId', '=', rule.id).where('date', '=', date).execute(),
            );
        },
    },
    {
        route: 'POST /rules/:id/clear-missed',
        summary: 'Deletes a rule’s unreported tasks from earlier days',
        access: 'director',
        counts: ['cleared'],
        async write(ctx) {
            const rule = await loadCaughtUp(ctx, ctx.params.id);
            const rows = await selectMissed(ctx, rule).selectAll().execute();
            for (const row of rows) await changeTask(ctx, toTask(row), {deletedAt: ctx.now});
            announceRule(ctx, rule);
            return {cleared: rows.length};
        },
    },
    ...closureRoutes,
];

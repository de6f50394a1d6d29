/**
 * Turns due slots into outcomes. A rule's `nextRunAt` is its first slot without one, and
 * `settledAt` the time at which that was worked out.
 */
import {followClock, outcomeOn, slotFollowing} from '../../../domain/recurrence.js';
import {endOfDay, MINUTE, toMillis} from '../../../domain/time.js';
import {prepared} from '../../db/queries.js';
import {alertAbout, notify} from '../notifications/store.js';
import {createTask} from '../tasks/store.js';
import {loadCalendars, nextSlotOf, toRule} from './store.js';

// A slot that is settled this late was missed during an outage.
const OUTAGE_MS = 5 * MINUTE;
const RULES_PER_QUERY = 500;

const insertOutcome = prepared((db, $) =>
    db.insertInto('rule_dates').values({ruleId: $.ruleId, date: $.date, outcome: $.outcome}),
);
const holdAlert = prepared((db, $) =>
    db.insertInto('held_alerts').values({taskId: $.id, academyId: $.academyId, userId: $.assigneeId}),
);
const updateCursor = prepared((db, $) =>
    db
        .updateTable('rules')
        .set({
            nextRunAt: $.nextRunAt,
            settledAt: $.now,
            rewoundFrom: $.rewoundFrom,
            lastGeneratedDate: $.lastGeneratedDate,
        })
        .where('id', '=', $.id),
);

/** The rule is due, or the clock has jumped back since it was last settled. */
const needsSettling = (now) => (eb) => eb.or([eb('nextRunAt', '<=', now), eb('settledAt', '>', now)]);

const createOccurrence = (tx, rule, date) =>
    createTask(tx, {
        ...rule.template,
        academyId: rule.academyId,
        assigneeId: rule.assigneeId,
        creatorId: rule.creatorId,
        dueAt: endOfDay(date),
        recurringRuleId: rule.id,
        occurrenceDate: date,
    });

/**
 * Settles the rules' due slots, at most `mostSlots` of them in all. Alerts for slots missed in an
 * outage are held for one summary, unless `alertAtOnce`.
 */
export const settleRules = async (tx, given, {mostSlots = Infinity, alertAtOnce = false} = {}) => {
    const {db, now} = tx;
    const rules = given.map((rule) =>
        rule.rewoundFrom || rule.settledAt > now ? {...rule, ...followClock(rule, now)} : rule,
    );
    const calendarOf = await loadCalendars(tx, rules);
    let budget = mostSlots;

    for (const rule of rules) {
        if (budget <= 0) return;
        const calendar = calendarOf(rule);
        let {lastGeneratedDate} = rule;
        let slot = nextSlotOf(rule);
        const isAfterOutage = !alertAtOnce && toMillis(now) - toMillis(slot.at) > OUTAGE_MS;

        for (; slot.at <= now && budget > 0; slot = slotFollowing(rule, slot), budget -= 1) {
            const outcome = outcomeOn(rule, slot.date, calendar);
            if (outcome) await insertOutcome(db, {ruleId: rule.id, date: slot.date, outcome});
            if (outcome !== 'created') continue;

            const task = await createOccurrence(tx, rule, slot.date);
            await (isAfterOutage ? holdAlert(db, task) : notify(tx, [alertAbout(task, 'task:assigned')]));
            if (slot.date > (lastGeneratedDate ?? '')) lastGeneratedDate = slot.date;
        }
        await updateCursor(db, {
            id: rule.id,
            nextRunAt: slot.at,
            now,
            rewoundFrom: rule.rewoundFrom,
            lastGeneratedDate,
        });
    }
};

/** Brings the matching rules up to now, so that a change that follows cannot reach into their past. */
export const catchUp = async (tx, filter) => {
    const rows = await tx.db.selectFrom('rules').selectAll().where(filter).where(needsSettling(tx.now)).execute();
    for (let start = 0; start < rows.length; start += RULES_PER_QUERY)
        await settleRules(tx, rows.slice(start, start + RULES_PER_QUERY).map(toRule));
};

/** Turns due slots into outcomes. A rule's `nextRunAt` is its first slot without one. */
import {unfold} from '../../../domain/recurrence.js';
import {followClock, isSetFarBack} from '../../../domain/recurrenceClock.js';
import {MINUTE, toIso, toMillis} from '../../../domain/time.js';
import {prepared} from '../../db/queries.js';
import {alertAbout, notify} from '../notifications/store.js';
import {withCalendars} from './calendar.js';
import {carryOut, takeBack} from './occurrences.js';
import {toGroups} from './store.js';

// A slot that is settled this late was missed during an outage.
const OUTAGE_MS = 5 * MINUTE;
const PROGRESS = ['nextRunAt', 'settledAt', 'rewoundFrom', 'leapedFrom', 'lastGeneratedDate', 'lastTurns'];

const holdAlert = prepared((db, $) =>
    db.insertInto('held_alerts').values({taskId: $.id, academyId: $.academyId, userId: $.assigneeId}),
);
const updateProgress = prepared((db, $) =>
    db
        .updateTable('rules')
        .set(Object.fromEntries(PROGRESS.map((column) => [column, $[column]])))
        .where('id', '=', $.id),
);

const saveProgress = ({db, now}, rule) =>
    updateProgress(db, {...rule, settledAt: now, lastTurns: JSON.stringify(rule.lastTurns)});

/** The rule is due, or the clock has jumped back since it was last settled. */
const needsSettling = (rule, now) => (rule.nextRunAt && rule.nextRunAt <= now) || rule.settledAt > now;

const lastDateAfter = ({lastGeneratedDate}, {outcome, date}) =>
    outcome === 'created' && date > (lastGeneratedDate ?? '') ? date : lastGeneratedDate;

/** How far the clock had come. A weekly or monthly rule was itself last settled days before that. */
const loadLastSettledAt = async (db) =>
    (
        await db
            .selectFrom('rules')
            .select((eb) => eb.fn.max('settledAt').as('last'))
            .executeTakeFirstOrThrow()
    ).last;

const onTheClock = async (tx, stored) => {
    if (!needsSettling(stored, tx.now)) return stored;
    const rule = stored.settledAt > tx.now ? {...stored, settledAt: await loadLastSettledAt(tx.db)} : stored;
    if (!isSetFarBack(rule, tx.now)) return followClock(rule, tx.now);
    const {firstDate, ...progress} = await takeBack(tx, rule);
    return followClock({...rule, ...progress}, tx.now, firstDate);
};

/**
 * Settles the due slots of recurring tasks, each a list of all its rules, and stops after `mostSlots`.
 * Alerts for slots missed in an outage are held for one summary, unless `alertAtOnce`.
 */
export const settleGroups = async (tx, groups, {mostSlots = Infinity, alertAtOnce = false} = {}) => {
    const {db, now} = tx;
    const outageEnd = alertAtOnce ? '' : toIso(toMillis(now) - OUTAGE_MS);
    const unsettled = new Set(groups.flat().flatMap((rule) => (needsSettling(rule, now) ? rule.id : [])));
    const followed = [];
    for (const rules of groups) {
        followed.push([]);
        for (const rule of rules) followed.at(-1).push(await onTheClock(tx, rule));
    }

    let budget = mostSlots;
    for (const {rules, calendar} of await withCalendars(tx, followed)) {
        const settled = new Map(rules.filter(({id}) => unsettled.has(id)).map((rule) => [rule.id, rule]));
        const isAfterOutage = rules.some(({nextRunAt}) => nextRunAt && nextRunAt < outageEnd);
        for (const slot of unfold(rules, calendar, {until: now})) {
            if ((budget -= 1) < 0) break;
            const task = slot.outcome && (await carryOut(tx, slot));
            if (task) await (isAfterOutage ? holdAlert(db, task) : notify(tx, [alertAbout(task, 'task:assigned')]));
            settled.set(slot.ruleId, {...slot.rule, lastGeneratedDate: lastDateAfter(settled.get(slot.ruleId), slot)});
        }
        for (const rule of settled.values()) await saveProgress(tx, rule);
    }
};

/** A deleted rule comes along only while it has something to take back. */
export const loadGroupsToSettle = async ({db, now}, groupIds) =>
    toGroups(
        await db
            .selectFrom('rules')
            .selectAll()
            .where('groupId', 'in', groupIds)
            .where((eb) => eb.or([eb('deletedAt', 'is', null), eb('settledAt', '>', now)]))
            .orderBy('id')
            .execute(),
    );

/** Brings the rules with these values up to now, so that a change that follows cannot reach into their past. */
export const catchUp = async ({db, now, emit}, values) => {
    const behind = db
        .selectFrom('rules')
        .select('groupId')
        .where((eb) => eb.and(values))
        .where((eb) => eb.or([eb('nextRunAt', '<=', now), eb('settledAt', '>', now)]));
    await settleGroups({db, now, emit}, await loadGroupsToSettle({db, now}, behind));
};

/** Sends one of today's slots out of its time, and gives its task. */
export const sendByHand = async (ctx, slot) => {
    const task = await carryOut(ctx, slot);
    await notify(ctx, [alertAbout(task, 'task:assigned')]);
    await saveProgress(ctx, {...slot.rule, lastGeneratedDate: lastDateAfter(slot.rule, slot)});
    return task;
};

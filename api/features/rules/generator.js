import {setImmediate as nextTurn, setTimeout as sleep} from 'node:timers/promises';
import {dateOf, MINUTE, toIso} from '../../../domain/time.js';
import {groupBy} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {alertAbout, notify} from '../notifications/store.js';
import {loadGroupsToSettle, settleGroups} from './settle.js';

const BATCH = 250;
const BETWEEN_BATCHES = {turns: 100, mostMs: 50};
const SLOT_IS_NEAR_MS = 600;
// A failure may be the database's and pass at once, so the wait starts short and doubles.
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = MINUTE;

/** Node accepts one new connection a turn, so a single turn between batches would let them pile up. */
const serveRequests = async () => {
    const end = performance.now() + BETWEEN_BATCHES.mostMs;
    for (let turn = 0; turn < BETWEEN_BATCHES.turns && performance.now() < end; turn += 1) await nextTurn();
};

/** Slots fall on whole minutes. The last tick before one waits for it, so that its tasks arrive on the dot. */
const awaitNearSlot = async (now) => {
    const wait = MINUTE - (now % MINUTE);
    if (wait <= SLOT_IS_NEAR_MS) await sleep(wait + 1);
};

const summaryOf = (tasks, now) => {
    const [task] = tasks;
    if (tasks.length === 1 && task.occurrenceDate === dateOf(now))
        return alertAbout(task, 'task:assigned', task.userId);
    return {academyId: task.academyId, userId: task.userId, type: 'task:summary', count: tasks.length};
};

/** Gives each instructor one alert for everything that an outage delayed. */
const releaseHeldAlerts = async ({database, transact}) => {
    for (const {academyId} of await database.read.selectFrom('held_alerts').select('academyId').distinct().execute()) {
        await transact([academyId], async (tx) => {
            const held = await tx.db
                .selectFrom('held_alerts as h')
                .innerJoin('tasks as t', 't.id', 'h.taskId')
                .select(['t.id', 't.title', 't.occurrenceDate', 'h.academyId', 'h.userId'])
                .where('h.academyId', '=', academyId)
                .execute();
            await tx.db.deleteFrom('held_alerts').where('academyId', '=', academyId).execute();
            await notify(
                tx,
                [...groupBy(held, 'userId').values()].map((tasks) => summaryOf(tasks, tx.now)),
            );
        });
    }
};

/**
 * One tick of the generator: settles every due rule in short transactions, between which requests
 * are served. It reads the wall clock each time, so a jump in either direction is noticed.
 */
export const createGenerator = (services) => {
    const {database, transact, clock, log} = services;
    const failures = new Map();
    const isWaiting = ({id}) => failures.has(id) && !failures.get(id).isRetried;

    // Two index ranges; an OR would let either database scan every rule.
    // A batch that keeps to a few academies writes few pages, and holds few locks.
    const findDue = async () => {
        const rules = database.read
            .selectFrom('rules')
            .select(['id', 'groupId', 'academyId'])
            .limit(BATCH + failures.size);
        const now = toIso(clock());
        const usable = (rows) => rows.filter((row) => !isWaiting(row)).slice(0, BATCH);
        const due = usable(
            await rules.where('nextRunAt', '<=', now).orderBy('nextRunAt').orderBy('academyId').execute(),
        );
        return due.length ? due : usable(await rules.where('settledAt', '>', now).orderBy('settledAt').execute());
    };

    const settle = (due) => {
        const academyIds = [...groupBy(due, 'academyId').keys()];
        return transact(academyIds, async (tx) => {
            await settleGroups(tx, await loadGroupsToSettle(tx, [...groupBy(due, 'groupId').keys()]), {
                mostSlots: BATCH,
            });
            academyIds.forEach((academyId) => tx.emit(toDirectorsAnd(academyId, [], changed('rules'))));
        });
    };

    const settleOneByOne = async (due) => {
        for (const rule of due) {
            await settle([rule]).catch((err) => {
                const wait = Math.min(2 * failures.get(rule.id)?.wait || FIRST_RETRY_MS, LONGEST_RETRY_MS);
                failures.set(rule.id, {at: clock(), wait, isRetried: false});
                log.error({err, ruleId: rule.id}, 'A rule could not be settled');
            });
        }
    };

    return async (signal) => {
        await awaitNearSlot(clock());
        for (const failure of failures.values()) failure.isRetried = Math.abs(clock() - failure.at) >= failure.wait;

        for (let due = await findDue(); due.length; due = await findDue()) {
            await settle(due).catch(() => settleOneByOne(due));
            if (signal.aborted) return;
            await serveRequests();
        }
        for (const [id, {isRetried}] of failures) if (isRetried) failures.delete(id);
        await releaseHeldAlerts(services);
    };
};

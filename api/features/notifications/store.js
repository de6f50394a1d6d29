import {excerptOf, isPressing, slotIdOf} from '../../../domain/alerts.js';
import {groupBy, newId, prepared} from '../../db/queries.js';
import {changed, toUser} from '../../gateways/events.js';
import {presentNotification} from './present.js';

const BLANK = {taskId: null, title: null, count: null, readAt: null, awaitsFallback: 0};
const COLUMNS = ['id', 'academyId', 'userId', 'type', 'subjectId', 'actorName', 'details', 'createdAt'];

const insertNotification = prepared((db, $) =>
    db
        .insertInto('notifications')
        .values(Object.fromEntries([...COLUMNS, ...Object.keys(BLANK)].map((column) => [column, $[column]]))),
);
const selectName = prepared((db, $) => db.selectFrom('users').select('displayName').where('id', '=', $.userId));

/**
 * Stores alerts, each `{academyId, userId, type, taskId?, subjectId?, title?, count?, details?, readAt?}`, and pushes
 * them after the commit. They name the caller, who is never told of their own doing. `details` holds what the type's
 * wording needs, and `text`, the words that came with it.
 */
export const notify = async ({db, now, emit, caller}, alerts) => {
    const actorName = caller ? (await selectName(db, caller))[0].displayName : null;
    for (const {details, ...alert} of alerts) {
        if (alert.userId === caller?.userId) continue;
        const row = {
            subjectId: alert.taskId ?? null,
            ...BLANK,
            ...alert,
            id: newId(),
            actorName,
            details: JSON.stringify({...details, text: details?.text ? excerptOf(details.text) : undefined}),
            createdAt: now,
        };
        await insertNotification(db, row);
        emit(toUser(row.academyId, row.userId, {type: 'push', notification: presentNotification(row)}));
    }
};

export const alertAbout = (task, type, userId = task.assigneeId) => ({
    academyId: task.academyId,
    userId,
    type,
    taskId: task.id,
    title: task.title,
    awaitsFallback: Number(isPressing(type, task)),
    details:
        type === 'task:assigned' && task.recurringRuleId
            ? {slotId: slotIdOf(task.recurringRuleId, task.occurrenceDate)}
            : {},
});

export const ownedBy =
    ({userId, academyId}) =>
    (eb) =>
        eb.and({userId, academyId});

export const countUnread = async (db, owner) => {
    const {count} = await db
        .selectFrom('notifications')
        .select((eb) => eb.fn.countAll().as('count'))
        .where(ownedBy(owner))
        .where('readAt', 'is', null)
        .executeTakeFirstOrThrow();
    return Number(count);
};

const about =
    ({taskId, subjectId = taskId, userId, types}) =>
    (eb) =>
        eb.and([
            eb('subjectId', '=', subjectId),
            ...(userId ? [eb('userId', '=', userId)] : []),
            ...(types ? [eb('type', 'in', types)] : []),
        ]);

/** Runs an update or a deletion of alerts, and tells every device of those whose alerts it changed. */
export const changeAlerts = async ({emit}, query) => {
    const rows = await query.returning(['academyId', 'userId']).execute();
    for (const [{academyId, userId}] of groupBy(rows, 'userId').values())
        emit(toUser(academyId, userId, changed('notifications')));
};

export const markRead = (tx, filter) =>
    changeAlerts(
        tx,
        tx.db.updateTable('notifications').set({readAt: tx.now}).where(filter).where('readAt', 'is', null),
    );

/** Marks the alerts of `{taskId | subjectId, userId?, types?}` as read, because their subject was dealt with. */
export const settleAlerts = (tx, subject) => markRead(tx, about(subject));

/** For a subject that is erased, or that should never have been. */
export const eraseAlerts = (tx, subject) => changeAlerts(tx, tx.db.deleteFrom('notifications').where(about(subject)));

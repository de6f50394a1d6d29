import {newId, prepared} from '../../db/queries.js';
import {toUser} from '../../gateways/events.js';
import {presentNotification} from './present.js';

const insertNotification = prepared((db, $) =>
    db.insertInto('notifications').values({
        id: $.id,
        academyId: $.academyId,
        userId: $.userId,
        type: $.type,
        taskId: $.taskId,
        title: $.title,
        count: $.count,
        createdAt: $.createdAt,
    }),
);

/** Stores alerts, each `{academyId, userId, type, taskId?, title?, count?}`, and pushes them after the commit. */
export const notify = async ({db, now, emit}, alerts) => {
    for (const alert of alerts) {
        const row = {id: newId(), taskId: null, title: null, count: null, createdAt: now, readAt: null, ...alert};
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
});

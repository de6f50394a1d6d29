import {listQuery} from '../../../domain/inputs/fields.js';
import {readNotificationsInput} from '../../../domain/inputs/notifications.js';
import {each, paginate} from '../../db/queries.js';
import {presentNotification} from './present.js';

const ownedBy =
    ({userId, academyId}) =>
    (eb) =>
        eb.and({userId, academyId});

export default [
    {
        route: 'GET /notifications',
        summary: 'The caller’s alerts, newest first',
        access: 'staff',
        query: listQuery(),
        handle: ({db, caller, query}) =>
            paginate(
                db.selectFrom('notifications').selectAll().where(ownedBy(caller)),
                query,
                {by: ['createdAt', 'id'], direction: 'desc'},
                each(presentNotification),
            ),
    },
    {
        route: 'POST /notifications/read',
        summary: 'Marks the given alerts, or all, as read',
        access: 'staff',
        body: readNotificationsInput,
        async write({db, now, caller, body: {ids}}) {
            if (ids?.length === 0) return;
            await db
                .updateTable('notifications')
                .set({readAt: now})
                .where(ownedBy(caller))
                .where('readAt', 'is', null)
                .$if(Boolean(ids), (query) => query.where('id', 'in', ids))
                .execute();
        },
    },
];

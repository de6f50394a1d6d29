import {listQuery} from '../../../domain/inputs/fields.js';
import {readNotificationsInput} from '../../../domain/inputs/notifications.js';
import {each, paginate} from '../../db/queries.js';
import {presentNotification} from './present.js';
import {countUnread, markRead, ownedBy} from './store.js';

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
        route: 'GET /notifications/unread',
        summary: 'How many of the caller’s alerts are unread',
        access: 'staff',
        handle: async ({db, caller}) => ({count: await countUnread(db, caller)}),
    },
    {
        route: 'POST /notifications/read',
        summary: 'Marks the given alerts, those of one subject, or all, as read',
        access: 'staff',
        body: readNotificationsInput,
        async write(ctx) {
            const {ids, subjectId} = ctx.body;
            if (ids?.length === 0) return;
            await markRead(ctx, (eb) =>
                eb.and([
                    ownedBy(ctx.caller)(eb),
                    ...(ids ? [eb('id', 'in', ids)] : []),
                    ...(subjectId ? [eb('subjectId', '=', subjectId)] : []),
                ]),
            );
        },
    },
];

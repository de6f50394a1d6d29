import {ALERT_DAYS} from '../../../domain/alerts.js';
import {DAY, MINUTE, toIso} from '../../../domain/time.js';
import {purge} from '../../purge.js';
import {changeAlerts} from './store.js';

/**
 * Alerts from a clock that ran ahead would top their lists until that day comes, so they are dated now. A summary of
 * what that clock thought it had missed goes. A clock that reads before an academy was made is itself the wrong one.
 */
const createRedating =
    ({database, clock, transact}) =>
    async () => {
        const now = toIso(clock());
        const ahead = (query) => query.where('notifications.createdAt', '>', toIso(clock() + DAY));
        const academies = await database.read
            .selectFrom('academies')
            .select('id')
            .where('id', 'in', ahead(database.read.selectFrom('notifications').select('academyId')))
            .where('createdAt', '<=', now)
            .execute();
        for (const {id} of academies) {
            const early = (query) => ahead(query).where('academyId', '=', id);
            await transact([id], async (tx) => {
                await changeAlerts(tx, early(tx.db.deleteFrom('notifications')).where('type', '=', 'task:summary'));
                await changeAlerts(tx, early(tx.db.updateTable('notifications')).set({createdAt: now}));
            });
        }
    };

export default [
    purge({name: 'old alerts', table: 'notifications', column: 'createdAt', age: ALERT_DAYS * DAY}),
    {name: 'early alerts', everyMs: MINUTE, create: createRedating},
];

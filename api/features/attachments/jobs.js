import {DAY, HOUR} from '../../../domain/time.js';
import {purge} from '../../purge.js';
import {removeOrphanFiles} from './orphans.js';
import {removeFiles} from './store.js';

export default [
    purge({
        name: 'unused uploads',
        table: 'attachments',
        column: 'createdAt',
        age: 30 * DAY,
        where: (eb) => eb('taskId', 'is', null).and('isKept', '=', 0),
        // The rows go first, so that no attachment lacks its file.
        after: (ids, {files}) => Promise.all(ids.map((id) => removeFiles(files, id))),
    }),
    {name: 'scratch files', everyMs: HOUR, create: (services) => () => services.files.clearScratch(DAY)},
    {name: 'orphan files', everyMs: DAY, create: (services) => (signal) => removeOrphanFiles(services, signal)},
];

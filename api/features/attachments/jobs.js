import {DAY, HOUR} from '../../../domain/time.js';
import {removeOrphanFiles, removeUnusedUploads} from './cleanup.js';

export default [
    {name: 'unused uploads', everyMs: HOUR, create: (services) => () => removeUnusedUploads(services)},
    {name: 'orphan files', everyMs: DAY, create: (services) => (signal) => removeOrphanFiles(services, signal)},
];

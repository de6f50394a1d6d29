import {DAY} from '../../../domain/time.js';
import {purge} from '../../purge.js';
import {createSender, createSmsFollower} from './sender.js';

/** A job for each connection, so that one that hangs holds up no other. */
export default [
    {name: 'sms out', everyMs: 500, create: createSender('sms')},
    {name: 'sms states', everyMs: 1000, create: createSmsFollower},
    {name: 'email out', everyMs: 500, create: createSender('email')},
    purge({
        name: 'old deliveries',
        table: 'deliveries',
        column: 'createdAt',
        age: 90 * DAY,
        where: (eb) => eb('status', '!=', 'queued'),
    }),
];

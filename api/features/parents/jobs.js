import {createReceiver} from './receiver.js';
import {createSender, createSmsFollower} from './sender.js';

/** A job for each connection, so that one that hangs holds up no other. */
export default [
    {name: 'sms out', everyMs: 500, create: createSender('sms')},
    {name: 'sms states', everyMs: 1000, create: createSmsFollower},
    {name: 'sms in', everyMs: 5000, create: createReceiver('sms')},
    {name: 'email out', everyMs: 500, create: createSender('email')},
    {name: 'email in', everyMs: 15_000, create: createReceiver('email')},
];

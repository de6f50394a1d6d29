import {createReceiver} from './receiver.js';

export default [
    {name: 'sms in', everyMs: 5000, create: createReceiver('sms')},
    {name: 'email in', everyMs: 15_000, create: createReceiver('email')},
];

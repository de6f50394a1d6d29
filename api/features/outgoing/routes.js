import {setTimeout as wait} from 'node:timers/promises';
import {Refusal} from '../../../domain/errors/index.js';
import {channelsFor} from '../../gateways/channels.js';

// The app waits 15 seconds for an answer.
const CHECK_WITHIN_MS = 12_000;

const failureOf = (connection) =>
    connection.check().then(
        () => null,
        (error) => (error instanceof Refusal ? error.code : Promise.reject(error)),
    );

const stateOf = async (connection) => {
    if (!connection) return {status: 'off', failure: null};
    const failure = await Promise.race([failureOf(connection), wait(CHECK_WITHIN_MS, 'channel_timeout', {ref: false})]);
    return {status: failure ? 'failing' : 'working', failure};
};

export default [
    {
        route: 'GET /channels',
        summary: 'Signs in to the academy’s SMS gateway and mail servers, and says which work',
        access: 'director',
        async handle({services, caller}) {
            const {senders, inboxes} = channelsFor(services.channels, caller.academyId);
            const [sms, emailOut, emailIn] = await Promise.all(
                [senders.sms, senders.email, inboxes.email].map(stateOf),
            );
            return {sms, emailOut, emailIn};
        },
    },
];

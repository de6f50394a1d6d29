import {openChannels} from '../../api/gateways/channels.js';
import {startMailServers} from './mailServers.js';
import {startSmsPhone} from './smsPhone.js';

/** The local mail servers and SMS stand-in, with the settings (`env`) that give them to one academy. */
export const startLocalChannels = async (academyId, options) => {
    const [mail, phone] = await Promise.all([startMailServers(options), startSmsPhone(options)]);
    return {
        mail,
        phone,
        env: {CHANNEL_ACADEMY_ID: academyId, ...mail.env, ...phone.env},
        close: () => Promise.all([mail.close(), phone.close()]),
    };
};

/**
 * Gives a running server channel settings. An operator restarts it for that, once the academy has
 * its id; a server in memory would forget the academy.
 */
export const connectChannels = (server, env, settings) =>
    Object.assign(server.services.channels, openChannels({...settings, env}));

/** Runs the jobs that send, and those that read replies, once each. */
export const exchangeMessages = async (server) => {
    for (const job of ['sms out', 'sms states', 'email out', 'sms in', 'email in']) await server.jobs.runNow(job);
};

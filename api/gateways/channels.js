import {openImap} from './messaging/imap.js';
import {readChannelSettings} from './messaging/settings.js';
import {openSmsGateway} from './messaging/smsGateway.js';
import {openSmtp} from './messaging/smtp.js';

const TIMEOUT_MS = 10_000;

/**
 * The mail and SMS connections of the one academy that the settings name. `senders` and `inboxes`
 * hold those that are set up, by channel. Each has `check()`, and fails with a Refusal that says why.
 * - `sender.send({id, to, fromName, subject, text})` gives `'sent'`, or `'pending'` until
 *   `sender.follow(id)` says otherwise; that gives `'unknown'` for an id that never arrived. With `ignoresRepeats`,
 *   an id is sent once however often it is given.
 * - `inbox.read({since, cursor}, take)` calls `take(items)` for what may be new, each with the inbox's own date `at`,
 *   and gives the next cursor.
 */
export const openChannels = ({env, channelTimeoutMs: timeoutMs = TIMEOUT_MS}) => {
    const {academyId, smtp, imap, sms} = readChannelSettings(env);
    const phone = sms && openSmsGateway({...sms, timeoutMs});
    return {
        academyId,
        senders: {sms: phone, email: smtp && openSmtp({...smtp, timeoutMs})},
        inboxes: {sms: phone, email: imap && openImap({...imap, timeoutMs})},
    };
};

const NONE = {senders: {}, inboxes: {}};

/** What an academy may use of the server's channels. */
export const channelsFor = (channels, academyId) => (channels.academyId === academyId ? channels : NONE);

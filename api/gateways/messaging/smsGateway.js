import {toE164} from '../../../domain/inputs/phone.js';
import {channelFailure, isUnreachable} from './failures.js';

/** The phone drops a message that it could not send within this time. */
export const SMS_TTL_SECONDS = 300;

/** Past 30 parts in a minute, Android waits for a tap on the phone. The 10 seconds more allow for a slow start. */
export const SMS_PACE = {parts: 30, ms: 70_000};

const PAGE_SIZE = 500;
// Korean carriers deliver a long text as an MMS. The type `MMS` is only its announcement.
const TEXT_TYPES = ['SMS', 'MMS_DOWNLOADED'];
const MMS_WITHOUT_TEXT = 'MMS content';

const itemOf = ({id, type, sender, contentPreview, attachments = [], createdAt}) => {
    const hasText = type === 'SMS' || contentPreview !== MMS_WITHOUT_TEXT;
    const at = Date.parse(createdAt);
    return {
        // The phone's id is a 32-bit hash, so alone it could repeat.
        key: `${id} ${at}`,
        at,
        from: toE164(sender),
        text: hasText ? contentPreview : '',
        files: hasText || attachments.length ? attachments.map(({name}) => name) : ['image'],
        answers: [],
    };
};

const outcomeOf = ({state}) => {
    if (state === 'Failed' || state === 'Cancelled') throw channelFailure('send_refused', state);
    return state === 'Sent' || state === 'Delivered' ? 'sent' : 'pending';
};

const reasonFor = (error) => {
    if (isUnreachable(error.cause ?? error)) return 'channel_unreachable';
    return error instanceof SyntaxError ? 'channel_error' : 'channel_timeout';
};

/** SMS Gateway for Android (capcom6/android-sms-gateway), in its local-server mode. */
export const openSmsGateway = ({url, user, password, timeoutMs}) => {
    const headers = {
        Authorization: `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`,
        'Content-Type': 'application/json; charset=utf-8',
    };

    const call = async (path, body) => {
        let response;
        try {
            response = await fetch(url + path, {
                method: body ? 'POST' : 'GET',
                headers,
                body: JSON.stringify(body),
                redirect: 'manual',
                signal: AbortSignal.timeout(timeoutMs),
            });
            const text = await response.text();
            if (response.ok) return JSON.parse(text);
        } catch (error) {
            throw channelFailure(reasonFor(error), error.cause?.code ?? error.name);
        }
        throw channelFailure([401, 403].includes(response.status) ? 'channel_login' : 'channel_error', response.status);
    };

    const post = ({id, to, text}) =>
        call('/messages', {id, textMessage: {text}, phoneNumbers: [to], ttl: SMS_TTL_SECONDS}).then(
            outcomeOf,
            (error) => {
                // The phone has this id already.
                if (error.details.cause === 409) return 'pending';
                throw error;
            },
        );

    const list = async (query) => {
        const page = await call(`/inbox?${new URLSearchParams(query)}`);
        if (!Array.isArray(page)) throw channelFailure('channel_error', 'not a list');
        return page;
    };

    return {
        ignoresRepeats: true,
        check: () => list({limit: 1}),

        /** Without an answer the phone may have the message or not, so it is asked once more, under the same id. */
        send: (message) =>
            post(message).catch((error) => {
                if (error.code !== 'channel_timeout') throw error;
                return post(message).catch((again) => {
                    throw again.code === 'send_refused'
                        ? again
                        : channelFailure('send_unconfirmed', again.details.cause);
                });
            }),

        follow: (id) =>
            call(`/messages/${id}`).then(outcomeOf, (error) =>
                error.details.cause === 404 ? 'unknown' : Promise.reject(error),
            ),

        /** The list is newest first, so an arrival between two pages repeats an entry and hides none. */
        async read({since}, take) {
            const entries = [];
            for (let isFull = true; isFull;) {
                const page = await list({
                    from: since,
                    includeAttachments: true,
                    limit: PAGE_SIZE,
                    offset: entries.length,
                });
                entries.push(...page);
                isFull = page.length === PAGE_SIZE;
            }
            const items = entries.filter((entry) => TEXT_TYPES.includes(entry.type)).map(itemOf);
            await take(items.filter((item) => item.from).reverse());
        },
    };
};

import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';

const [USER, PASSWORD] = ['sms', 'sample-secret'];
const DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;

/**
 * A stand-in for the local server of SMS Gateway for Android, after its API's documentation and source.
 * It sends nothing: `sent` collects what it took. `behaviour.state` is what then becomes of a message,
 * `behaviour.status` answers every call with that error, and `behaviour.onMessage(message)` can stall.
 * `behaviour.hangsUp` drops each call, 'before' or 'after' acting on it.
 */
export const startSmsPhone = async ({clock = Date.now} = {}) => {
    const sent = [];
    const inbox = [];
    const behaviour = {state: 'Sent'};
    const present = ({id, to}, state) => ({id, state, recipients: [{phoneNumber: to, state}]});

    const take = async ({id, textMessage, phoneNumbers, ttl}) => {
        if (!textMessage?.text || !phoneNumbers?.length) return [400, {message: 'Invalid request'}];
        const isRepeat = sent.some((other) => other.id === id);
        const message = {id, to: phoneNumbers[0], text: textMessage.text, ttl};
        if (!isRepeat) sent.push(message);
        await behaviour.onMessage?.(message, isRepeat);
        return isRepeat
            ? [409, {message: 'Message with the same ID already exists'}]
            : [202, present(message, 'Pending')];
    };

    const list = ({from, includeAttachments, limit = 50, offset = 0}) => {
        if (limit < 1 || limit > 500 || (from && !DATE_TIME.test(from))) return [400, {message: 'Invalid query'}];
        if (Date.parse(from) > clock()) return [400, {message: 'Start date cannot be after end date'}];
        const entries = inbox
            .filter(({createdAt}) => Date.parse(createdAt) <= clock() && !(Date.parse(createdAt) < Date.parse(from)))
            .map((entry) => (includeAttachments === 'true' ? entry : {...entry, attachments: []}));
        entries.reverse().sort((a, b) => b.createdAt.localeCompare(a.createdAt));
        return [200, entries.slice(Number(offset)).slice(0, Number(limit))];
    };

    const answer = async (req) => {
        const {pathname, searchParams} = new URL(req.url, 'http://phone');
        if (req.headers.authorization !== `Basic ${Buffer.from(`${USER}:${PASSWORD}`).toString('base64')}`)
            return [401];
        if (behaviour.status) return [behaviour.status, {message: 'Failing'}];
        if (req.method === 'POST' && pathname === '/messages') return take(await json(req));
        if (pathname === '/inbox') return list(Object.fromEntries(searchParams));
        const message = sent.find(({id}) => pathname === `/messages/${id}`);
        return message ? [200, present(message, behaviour.state)] : [404];
    };

    const server = createServer(async (req, res) => {
        if (behaviour.hangsUp === 'before') return res.destroy();
        const [status, body] = await answer(req);
        if (behaviour.hangsUp === 'after') return res.destroy();
        return res.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        env: {
            SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
            SMS_GATEWAY_USER: USER,
            SMS_GATEWAY_PASSWORD: PASSWORD,
        },
        sent,
        behaviour,
        receive: (sender, contentPreview, {type = 'SMS', at = clock(), files = []} = {}) =>
            inbox.push({
                id: `text:${inbox.length}`,
                type,
                sender,
                contentPreview,
                attachments: files.map((name, partId) => ({partId, name, size: 1000, contentType: 'image/jpeg'})),
                createdAt: new Date(at).toISOString(),
            }),
        close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
    };
};

import {randomUUID} from 'node:crypto';
import {Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const CHANNEL = 'academy_events';
// A payload must be under 8,000 bytes, its header included.
const PIECE_BYTES = 7900;
const RECONNECT_MS = 500;
const BETWEEN_BATCHES_MS = 10;

/** Base64 can be cut anywhere. The count of pieces left also keeps PostgreSQL from merging equal ones. */
const piecesOf = (sender, batch) => {
    const text = Buffer.from(JSON.stringify(batch)).toString('base64');
    const count = Math.ceil(text.length / PIECE_BYTES);
    return Array.from(
        {length: count},
        (_, i) => `${sender} ${count - 1 - i} ${text.slice(i * PIECE_BYTES, (i + 1) * PIECE_BYTES)}`,
    );
};

/** A batch is one transaction, so its pieces arrive whole, in order and with nothing between them. */
const joinPieces = (self, receive) => {
    let text = '';
    return ({payload}) => {
        const [sender, left, piece] = payload.split(' ');
        if (sender === self) return;
        text += piece;
        if (left !== '0') return;
        const whole = text;
        text = '';
        receive(Buffer.from(whole, 'base64').toString());
    };
};

/**
 * Passes events between processes by LISTEN/NOTIFY, on one connection that it keeps open. After a
 * loss it reports a gap here, and in the other processes too if they missed something from here.
 */
export const openRelay = async ({database, log, deliver, reportGap, silenceMs}) => {
    const self = randomUUID();
    const closing = new AbortController();
    let client = null;
    let socket = null;
    let unsent = [];
    let hasDropped = false;
    let sending = null;
    let reconnecting = null;

    const receive = (json) => {
        try {
            const {events, isAfterGap} = JSON.parse(json);
            deliver(events);
            if (isAfterGap) reportGap();
        } catch {
            log.warn('A live event from another process could not be read');
            reportGap();
        }
    };

    const connect = async () => {
        socket = new Socket();
        const next = database.newClient({
            application_name: 'academy-staff events',
            query_timeout: silenceMs,
            stream: () => socket,
        });
        next.on('error', (err) => lose(next, err)).on('notification', joinPieces(self, receive));
        try {
            await next.connect();
            await next.query(`listen ${CHANNEL}`);
        } catch (error) {
            socket.destroy();
            throw error;
        }
        client = next;
    };

    const reconnect = async () => {
        while (!client && !closing.signal.aborted) {
            await sleep(RECONNECT_MS, null, {signal: closing.signal})
                .then(connect)
                .catch(() => {});
        }
        if (!client) return;
        log.info('The connection for live events is back');
        reportGap();
        if (hasDropped) send([]);
    };

    const lose = (lost, err) => {
        if (client !== lost) return;
        client = null;
        socket.destroy();
        log.warn({err}, 'The connection for live events was lost');
        reconnecting = reconnect();
    };

    const ask = (text, values) => {
        const asked = client;
        return asked.query(text, values).then(
            () => true,
            (err) => lose(asked, err),
        );
    };

    // What is published while one batch travels makes up the next. An empty batch tests the connection.
    const sendBatches = async () => {
        do {
            const batch = {events: unsent, isAfterGap: hasDropped};
            const hasNews = unsent.length > 0 || hasDropped;
            [unsent, hasDropped] = [[], false];
            const pieces = hasNews ? piecesOf(self, batch) : [];
            const isSent = await (client &&
                ask('select pg_notify($1, piece) from unnest($2::text[]) as piece', [CHANNEL, pieces]));
            if (hasNews && !isSent) hasDropped = true;
            await sleep(BETWEEN_BATCHES_MS);
        } while (unsent.length);
        sending = null;
    };

    const send = (events) => {
        for (const event of events) unsent.push(event);
        sending ??= sendBatches();
    };

    await connect();
    const probe = setInterval(send, silenceMs / 2, []);

    return {
        send,
        async close() {
            closing.abort();
            clearInterval(probe);
            await reconnecting;
            await sending;
            await client?.end();
        },
    };
};

import {WebSocketServer} from 'ws';
import {findCaller, isIdle} from '../features/accounts/sessions.js';

const AUTH_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const MOST_BUFFERED_BYTES = 4 * 1024 * 1024;
const SESSIONS_PER_QUERY = 500;
const SIGNED_OUT = 4401;
const NOT_ALLOWED = 4403;
const SERVER_ERROR = 1011;

const isFor = (event, caller) =>
    event.staff || (event.directors && caller.role === 'director') || event.userIds?.includes(caller.userId);

const messageIn = (data) => {
    try {
        return JSON.parse(data) ?? {};
    } catch {
        return {};
    }
};

const send = (socket, text) => (socket.bufferedAmount > MOST_BUFFERED_BYTES ? socket.terminate() : socket.send(text));

const statusesOf = async (db, sessionIds) => {
    const rows = await db
        .selectFrom('sessions as s')
        .innerJoin('memberships as m', 'm.id', 's.membershipId')
        .select(['s.id', 'm.status'])
        .where('s.id', 'in', sessionIds)
        .execute();
    return new Map(rows.map(({id, status}) => [id, status]));
};

/** Serves `/ws`: each signed-in socket gets the events that its member may see. */
export const serveSockets = ({server, bus, database, log, settings, clock}) => {
    const sockets = new WebSocketServer({server, path: '/ws', maxPayload: 4096});
    const byAcademy = new Map();
    const silent = new WeakSet();

    const admit = async (socket, data) => {
        const {type, token} = messageIn(data);
        const caller = type === 'auth' && typeof token === 'string' && (await findCaller(database.read, token));
        if (!caller || isIdle(settings, caller, clock())) return socket.close(SIGNED_OUT);
        if (caller.status !== 'active') return socket.close(NOT_ALLOWED);
        if (socket.readyState !== socket.OPEN) return;

        if (!byAcademy.has(caller.academyId)) byAcademy.set(caller.academyId, new Map());
        const listeners = byAcademy.get(caller.academyId).set(socket, caller);
        socket.once('close', () => {
            listeners.delete(socket);
            if (!listeners.size) byAcademy.delete(caller.academyId);
        });
        // A removal may have been announced between the look-up and the line above.
        if ((await findCaller(database.read, token))?.status !== 'active') return socket.close(NOT_ALLOWED);
        // Browsers and React Native do not show the protocol's own pings to an app.
        socket.on('message', (next) => messageIn(next).type === 'ping' && send(socket, '{"type":"pong"}'));
        socket.send('{"type":"ready"}');
    };

    // ws repeats the HTTP server's errors here; whoever listens on the server handles them.
    sockets.on('error', () => {});
    sockets.on('connection', (socket) => {
        const timer = setTimeout(() => socket.close(SIGNED_OUT), AUTH_WITHIN_MS);
        socket.on('error', () => socket.terminate());
        socket.on('pong', () => silent.delete(socket));
        socket.once('close', () => clearTimeout(timer));
        socket.once('message', (data) => {
            clearTimeout(timer);
            admit(socket, data).catch((err) => {
                log.error({err}, 'A socket could not be signed in');
                socket.close(SERVER_ERROR);
            });
        });
    });

    const deliver = (event) => {
        let text;
        for (const [socket, caller] of byAcademy.get(event.academyId) ?? []) {
            if (event.disconnect) {
                if (event.disconnect.membershipId === caller.membershipId) socket.close(NOT_ALLOWED);
                else if (event.disconnect.sessionIds?.includes(caller.sessionId)) socket.close(SIGNED_OUT);
            } else if (isFor(event, caller)) send(socket, (text ??= JSON.stringify(event.message)));
        }
    };
    bus.subscribe((events) => events.forEach(deliver));

    const heartbeat = setInterval(() => {
        for (const socket of sockets.clients) {
            if (silent.has(socket)) socket.terminate();
            else socket.ping();
            silent.add(socket);
        }
    }, PING_EVERY_MS);

    const dropAll = () => sockets.clients.forEach((socket) => socket.terminate());
    bus.onGap(dropAll);

    const closeEnded = async () => {
        const open = [...byAcademy.values()].flatMap((listeners) => [...listeners]);
        while (open.length) {
            const batch = open.splice(0, SESSIONS_PER_QUERY);
            const statuses = await statusesOf(
                database.read,
                batch.map(([, caller]) => caller.sessionId),
            );
            for (const [socket, {sessionId}] of batch) {
                if (statuses.get(sessionId) !== 'active')
                    socket.close(statuses.has(sessionId) ? NOT_ALLOWED : SIGNED_OUT);
            }
        }
    };

    return {
        /** Closes the sockets of sessions whose end no event announced: a command ended them, or a process that died. */
        closeEnded,
        /** Makes every app reconnect and refetch. */
        dropAll,
        close() {
            clearInterval(heartbeat);
            dropAll();
            sockets.close();
        },
    };
};

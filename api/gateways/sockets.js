import {WebSocketServer} from 'ws';

const AUTH_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const MOST_BUFFERED_BYTES = 4 * 1024 * 1024;
const SIGNED_OUT = 4401;
const NOT_ALLOWED = 4403;
const SERVER_ERROR = 1011;

const isFor = (event, caller) =>
    event.staff || (event.directors && caller.role === 'director') || event.userIds?.includes(caller.userId);

const tokenIn = (data) => {
    try {
        const {type, token} = JSON.parse(data);
        return type === 'auth' && typeof token === 'string' ? token : null;
    } catch {
        return null;
    }
};

/** Serves `/ws`: each signed-in socket gets the events that its member may see. */
export const serveSockets = ({server, bus, findCaller, log}) => {
    const sockets = new WebSocketServer({server, path: '/ws', maxPayload: 4096});
    const byAcademy = new Map();
    const silent = new WeakSet();

    const admit = async (socket, data) => {
        const token = tokenIn(data);
        const caller = token && (await findCaller(token));
        if (!caller) return socket.close(SIGNED_OUT);
        if (caller.status !== 'active') return socket.close(NOT_ALLOWED);
        if (socket.readyState !== socket.OPEN) return;

        if (!byAcademy.has(caller.academyId)) byAcademy.set(caller.academyId, new Map());
        const listeners = byAcademy.get(caller.academyId).set(socket, caller);
        socket.once('close', () => {
            listeners.delete(socket);
            if (!listeners.size) byAcademy.delete(caller.academyId);
        });
        // A removal may have been announced between the look-up and the line above.
        if ((await findCaller(token))?.status !== 'active') return socket.close(NOT_ALLOWED);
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
            } else if (socket.bufferedAmount > MOST_BUFFERED_BYTES) socket.terminate();
            else if (isFor(event, caller)) socket.send((text ??= JSON.stringify(event.message)));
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

    return {
        /** Makes every app reconnect and refetch. */
        dropAll,
        close() {
            clearInterval(heartbeat);
            dropAll();
            sockets.close();
        },
    };
};

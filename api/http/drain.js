const GRACE_MS = 60_000;
const CHECK_MS = 20;

/**
 * Gives a function that closes the server once the requests under way are answered. Any that take
 * longer than the grace time are cut off, and their senders try again.
 */
export const drainable = (server) => {
    const connections = new Set();
    server.on('connection', (socket) => {
        connections.add(socket);
        socket.once('close', () => connections.delete(socket));
    });

    const closeIdle = () => {
        server.closeIdleConnections();
        // Browsers open connections ahead of need, which Node does not count as idle.
        for (const socket of connections) if (!socket.bytesRead) socket.destroy();
    };

    return async () => {
        server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
        const checks = setInterval(closeIdle, CHECK_MS);
        const deadline = setTimeout(() => connections.forEach((socket) => socket.destroy()), GRACE_MS);
        await new Promise((resolve) => server.close(resolve));
        clearInterval(checks);
        clearTimeout(deadline);
    };
};

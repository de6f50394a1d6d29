import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A network between a server and its PostgreSQL, at `url`, that a test can break and mend. */
export const cableTo = async (databaseUrl) => {
    const target = new URL(databaseUrl);
    const sockets = new Set();
    let isCut = false;
    const proxy = createServer((near) => {
        if (isCut) return near.destroy();
        const far = connect(target.port || 5432, target.hostname);
        for (const [from, to] of [
            [near, far],
            [far, near],
        ]) {
            sockets.add(from);
            from.on('error', () => {})
                .on('close', () => to.destroy())
                .pipe(to);
        }
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    const cut = () => {
        isCut = true;
        sockets.forEach((socket) => socket.destroy());
    };
    return {
        url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${proxy.address().port}`}).href,
        cut,
        mend: () => (isCut = false),
        /** The open connections fall silent for good, with no error. New ones work. */
        freeze: () => sockets.forEach((socket) => socket.unpipe()),
        close() {
            cut();
            proxy.close();
        },
    };
};

import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chmodSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

export const freePort = async () => {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const {port} = probe.address();
    await once(probe.close(), 'close');
    return port;
};

const findPrograms = () => {
    const debian = existsSync(DEBIAN_HOME)
        ? readdirSync(DEBIAN_HOME).map((version) => path.join(DEBIAN_HOME, version, 'bin'))
        : [];
    const folder = [...debian.reverse(), ...process.env.PATH.split(path.delimiter)].find((place) =>
        existsSync(path.join(place, 'initdb')),
    );
    if (!folder) throw new Error('PostgreSQL’s initdb was not found. Install PostgreSQL, or set TEST_DATABASE_URL.');
    return folder;
};

/** A throw-away PostgreSQL server on loopback. Unless `isDurable`, it does not sync, which is quicker. */
export const startPostgres = async ({isDurable = false} = {}) => {
    const programs = findPrograms();
    const home = mkdtempSync(path.join(tmpdir(), 'academy-postgres-'));
    const data = path.join(home, 'data');
    const port = await freePort();
    // PostgreSQL refuses to run as root.
    const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
    if (asUser.length) chmodSync(home, 0o1777);

    const run = (program, ...args) => {
        const [command, ...rest] = [...asUser, path.join(programs, program), '-D', data, ...args];
        execFileSync(command, rest, {cwd: home, stdio: ['ignore', 'ignore', 'inherit']});
    };
    const options = `-h 127.0.0.1 -p ${port} -k ${home} -c max_connections=300 -c max_wal_size=8GB -c fsync=${isDurable ? 'on' : 'off'}`;
    run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
    run('pg_ctl', '-w', '-l', path.join(home, 'log'), '-o', options, 'start');

    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        pid: parseInt(readFileSync(path.join(data, 'postmaster.pid'), 'utf8')),
        stop() {
            run('pg_ctl', '-w', '-m', 'immediate', 'stop');
            rmSync(home, {recursive: true, force: true});
        },
    };
};

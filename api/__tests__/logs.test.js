import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {PASSWORD, signUpDirector} from '../../testing/academy.js';
import {PARENT} from '../../testing/parents.js';
import {deliver, stage, unlimitedBackendFor} from '../../testing/routes/requests.js';
import {MEMO} from '../../testing/routes/cases/tools.js';
import {CASES} from '../../testing/routes/table.js';
import {listen} from '../../testing/socket.js';
import {createLog} from '../log.js';

const setUp = async (t) => {
    const lines = [];
    const backend = await unlimitedBackendFor(t, {log: createLog('debug', {write: (line) => lines.push(line)})});
    const assertClean = ({director, owner}) => {
        const personal = [director, owner].flatMap(({token, user}) => [token, user.id, user.email, user.displayName]);
        for (const secret of [...personal, PASSWORD, 'scrypt$', MEMO, PARENT.phone, '1012345678', '127.0.0.1'])
            assert.deepEqual(
                lines.filter((line) => line.includes(secret)),
                [],
            );
    };
    const logged = (message) => lines.map((line) => JSON.parse(line)).filter(({msg}) => msg === message);
    return {backend, lines, logged, assertClean};
};

/** Makes the database fail a table's new rows with its own error. PostgreSQL's quotes the whole row. */
const breakTable = ({services: {database}}, table) =>
    database.write([], (db) =>
        sql
            .raw(
                database.kind === 'postgres'
                    ? `alter table ${table} add check (false) not valid`
                    : `create trigger broken before insert on ${table} begin select raise(abort, 'broken'); end`,
            )
            .execute(db),
    );

test('should log one line a request, with its route in place of what was typed', async (t) => {
    const {backend, logged} = await setUp(t);
    const director = await signUpDirector(backend.url);
    const academyId = director.academy.id;
    await director.get(`/parents?search=${PARENT.phone}`);
    await director.send('GET', `/tasks/${PARENT.phone}`);
    await director.send('GET', `/${PARENT.phone}`);
    await backend.anonymous.send('GET', '/home');

    assert.deepEqual(
        logged('Request').map(({level: _level, time: _time, msg: _msg, ms, ...line}) => ms >= 0 && line),
        [
            {route: 'POST /auth/signup', status: 201},
            {route: 'GET /parents', status: 200, academyId},
            {route: 'GET /tasks/:id', status: 404, code: 'not_found', academyId},
            {route: 'GET (no route)', status: 404, code: 'not_found'},
            {route: 'GET /home', status: 401, code: 'signed_out'},
        ],
    );
});

test('should log every route, taken or refused, with nothing secret or personal', async (t) => {
    const {backend, lines, logged, assertClean} = await setUp(t);
    for (const entry of CASES) {
        const scene = await stage(backend, entry);
        const {sender, request} = scene;
        if (request.body)
            assert.equal((await deliver(sender, {...request, raw: `${JSON.stringify(request.body)}}`})).status, 400);
        assert.ok((await deliver(sender, request)).status < 300, entry.name);
        assert.equal(logged('Request').at(-1).route, `${request.method} ${request.path}`);
        assertClean(scene);
        lines.length = 0;
    }
});

for (const [name, table] of [
    ['POST /auth/signup', 'users'],
    ['POST /auth/login', 'sessions'],
    ['POST /reports', 'reports'],
    ['POST /parents', 'parent_contacts'],
    ['POST /parents/:id/messages', 'deliveries'],
]) {
    test(`should log a database error in ${name} without what was sent`, async (t) => {
        const {backend, logged, assertClean} = await setUp(t);
        const scene = await stage(
            backend,
            CASES.find((entry) => entry.name === name),
        );
        await listen(scene.sender);
        await breakTable(backend, table);

        const {status, text} = await deliver(scene.sender, scene.request);
        assert.deepEqual([status, Object.keys(JSON.parse(text).error)], [500, ['code', 'message']]);
        const [{route, err}] = logged('A request failed');
        assert.equal(route, name);
        assert.match(err.code, /^(SQLITE_CONSTRAINT_TRIGGER|23514)$/);
        assertClean(scene);
    });
}

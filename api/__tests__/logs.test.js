import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {PASSWORD} from '../../testing/academy.js';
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
        for (const secret of [director.token, owner.token, PASSWORD, 'scrypt$', MEMO, PARENT.phone, '1012345678'])
            assert.deepEqual(
                lines.filter((line) => line.includes(secret)),
                [],
            );
    };
    return {backend, lines, assertClean};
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

test('should log no token, password, memo or parent’s number for any route, taken or refused', async (t) => {
    const {backend, assertClean} = await setUp(t);
    for (const entry of CASES) {
        const scene = await stage(backend, entry);
        const {sender, request} = scene;
        if (request.body)
            assert.equal((await deliver(sender, {...request, raw: `${JSON.stringify(request.body)}}`})).status, 400);
        assert.ok((await deliver(sender, request)).status < 300, entry.name);
        assertClean(scene);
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
        const {backend, lines, assertClean} = await setUp(t);
        const scene = await stage(
            backend,
            CASES.find((entry) => entry.name === name),
        );
        await listen(scene.sender);
        await breakTable(backend, table);

        const {status, text} = await deliver(scene.sender, scene.request);
        assert.deepEqual([status, Object.keys(JSON.parse(text).error)], [500, ['code', 'message']]);
        const {route, err} = JSON.parse(lines.at(-1));
        assert.equal(route, name);
        assert.match(err.code, /^(SQLITE_CONSTRAINT_TRIGGER|23514)$/);
        assertClean(scene);
    });
}

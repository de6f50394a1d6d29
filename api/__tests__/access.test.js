import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hire, joinWithCode, signUpDirector} from '../../testing/academy.js';
import {EMPTY, OK} from '../../testing/routes/outcomes.js';
import {deliver, stage, unlimitedBackendFor} from '../../testing/routes/requests.js';
import {CASES, CASES_BY_AREA} from '../../testing/routes/table.js';
import {readTables} from '../../testing/scene.js';
import {ROUTES} from '../features/index.js';

const CALLERS = {
    nobody: ({director: {url}}) => ({url}),
    waiting: ({director}) => joinWithCode(director.url, director.academy.inviteCode),
    stranger: ({director}) => signUpDirector(director.url),
    colleague: ({director}) => hire(director),
    director: ({director}) => director,
    owner: ({owner}) => owner,
    removed: ({director, owner}) => director.delete(`/members/${owner.membership.id}`).then(() => owner),
};

const outcomeOf = ({status, text}, {shows}) => {
    if (status >= 300) return status;
    return shows && !text.includes(shows) ? EMPTY : OK;
};

/** What must not be in a reply to this caller. A public route answers for the body's credentials, not the token. */
const secretsFrom = (name, {director, owner}, outcomes) => {
    const ownersIds = [owner.id, owner.membership.id];
    if (name === 'director' || outcomes.nobody === OK) return [];
    if (name === 'stranger') return [...ownersIds, director.id, director.academy.id];
    const directors = [director.user.email, `"${director.academy.inviteCode}"`];
    if (name === 'owner' || name === 'removed') return directors;
    return [...directors, owner.user.email, ...(outcomes[name] === OK ? [] : ownersIds)];
};

const tryEveryCaller = async (backend, entry) => {
    const outcomes = {};
    let scene;
    for (const [name, find] of Object.entries(CALLERS)) {
        scene ??= await stage(backend, entry);
        const caller = await find(scene);
        const before = await readTables(backend);
        const reply = await deliver(caller, scene.request);
        outcomes[name] = outcomeOf(reply, scene.request);

        for (const secret of secretsFrom(name, scene, entry.outcomes))
            assert.ok(!reply.text.includes(secret), `${name} was shown ${secret} in ${reply.text}`);
        if (reply.status < 300 && entry.method !== 'GET') scene = null;
        else assert.deepEqual(await readTables(backend), before, `${name} changed something`);
    }
    return outcomes;
};

test('should have every route in the table, and no other', () => {
    const routesOf = (entries) => [...new Set(entries.map(({route}) => route))].sort();
    assert.deepEqual(routesOf(CASES), routesOf(ROUTES));
});

for (const [area, entries] of CASES_BY_AREA) {
    test(`should give each caller their due in ${area}`, async (t) => {
        const backend = await unlimitedBackendFor(t);
        for (const entry of entries)
            await t.test(entry.name, async () =>
                assert.deepEqual(await tryEveryCaller(backend, entry), entry.outcomes),
            );
    });
}

// BAD_INPUT_SEED and BAD_INPUT_ROUNDS give another or a longer search.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {inspect} from 'node:util';
import * as fc from 'fast-check';
import {ERRORS} from '../../domain/errors/index.js';
import {deliver, stage, unlimitedBackendFor} from '../../testing/routes/requests.js';
import {spoil, spoilersOf} from '../../testing/routes/spoil.js';
import {CASES_BY_AREA} from '../../testing/routes/table.js';
import {readTables} from '../../testing/scene.js';
import {ROUTES} from '../features/index.js';

const ROUNDS = Number(process.env.BAD_INPUT_ROUNDS ?? 1);
let seed = Number(process.env.BAD_INPUT_SEED ?? 1);

// Node answers this itself, without a body.
const ADDRESS_TOO_LONG = 431;

const assertCatalogued = (status, {code, message}, story) => {
    assert.equal(ERRORS[code][0], status, story);
    assert.doesNotMatch(message, /undefined|NaN/, story);
};

const tryBadInput = async (backend, entry) => {
    let scene = await stage(backend, entry);
    let before = await readTables(backend);
    const spoilers = spoilersOf(
        scene.request,
        ROUTES.find(({route}) => route === entry.route),
    );

    for (const changes of spoilers.flatMap((spoiler) => fc.sample(spoiler, {seed: (seed += 1), numRuns: ROUNDS}))) {
        const {status, text} = await deliver(scene.sender, spoil(scene, changes));
        const story = `${inspect(changes, {depth: 4, maxStringLength: 80})} gave ${status} ${text.slice(0, 200)}`;
        assert.ok(status < 500, story);
        if (status >= 400) {
            if (status !== ADDRESS_TOO_LONG) assertCatalogued(status, JSON.parse(text).error, story);
            assert.deepEqual(await readTables(backend), before, story);
        } else if (entry.method !== 'GET') {
            scene = await stage(backend, entry);
            before = await readTables(backend);
        }
    }
    assert.ok((await deliver(scene.sender, scene.request)).status < 300, 'The unspoiled request must still succeed');
};

for (const [area, entries] of CASES_BY_AREA) {
    test(`should take or refuse bad input in ${area}, and change nothing when it refuses`, async (t) => {
        const backend = await unlimitedBackendFor(t);
        for (const entry of entries) await t.test(entry.name, () => tryBadInput(backend, entry));
    });
}

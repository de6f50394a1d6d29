import assert from 'node:assert/strict';
import {it} from 'node:test';
import * as fc from 'fast-check';
import {storedSize} from '../pictures.js';

const side = fc.integer({min: 1, max: 60_000});
const picture = fc.record({width: side, height: side});

it('should keep a photo at 2048 px, and a scroll capture wide enough to read', () => {
    assert.deepEqual(storedSize({width: 4032, height: 3024}), {width: 2048, height: 1536});
    assert.deepEqual(storedSize({width: 800, height: 600}), {width: 800, height: 600});
    assert.deepEqual(storedSize({width: 1000, height: 4000}), {width: 512, height: 2048});
    assert.deepEqual(storedSize({width: 1080, height: 14_000}), {width: 568, height: 7373});
    assert.deepEqual(storedSize({width: 14_000, height: 1080}), {width: 2048, height: 158});
});

it('should never enlarge a picture, exceed the area, or shrink on the server what the phone has shrunk', () => {
    fc.assert(
        fc.property(picture, (original) => {
            const {width, height} = storedSize(original);
            assert.ok(width >= 1 && width <= original.width && height >= 1 && height <= original.height);
            assert.ok(width * height <= 2048 * 2048);
            assert.deepEqual(storedSize({width, height}), {width, height});
        }),
        {seed: 2048, numRuns: 2000},
    );
});

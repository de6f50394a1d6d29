import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {newPathFor} from '../../../testing/backups.js';
import {newId} from '../../db/queries.js';
import {openFiles} from '../files.js';

test('should keep no part of a file whose writing fails', async (t) => {
    const files = await openFiles(await newPathFor(t));
    function* untilFull() {
        yield 'The first half';
        throw new Error('The disk is full');
    }
    await assert.rejects(files.put(newId(), untilFull()), /full/);
    assert.deepEqual(await readdir(files.root, {recursive: true}), ['incoming']);
});

import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {contentsOf, expectSuccess, fillWithSample, inDatabase, newPathFor} from '../../../testing/backups.js';
import {deploymentFor} from '../../../testing/deployment.js';
import {runCli} from '../../../testing/serverProcess.js';

describe('backups with PostgreSQL', () => {
    it('should move the embedded database there and back, unchanged', async (t) => {
        const stages = [{DATA_DIR: await newPathFor(t)}, (await deploymentFor(t)).env, {DATA_DIR: await newPathFor(t)}];
        await fillWithSample(stages[0]);
        const original = await contentsOf(stages[0]);

        for (const step of [1, 2]) {
            const folder = await newPathFor(t);
            await expectSuccess(['backup', folder], stages[step - 1]);
            await expectSuccess(['restore', folder], stages[step]);
            assert.deepEqual(await contentsOf(stages[step]), original);
            await inDatabase(stages[step], ({write}) =>
                assert.rejects(
                    write([], (db) => db.deleteFrom('users').execute()),
                    /foreign key/i,
                ),
            );
        }
    });

    it('should refuse to back up the database without its files', async (t) => {
        const {env, serve} = await deploymentFor(t);
        await serve();
        const {code, stderr} = await runCli(['backup', await newPathFor(t)], {...env, DATA_DIR: await newPathFor(t)});
        assert.match(stderr, /no files folder/);
        assert.equal(code, 1);
    });
});

import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {test} from 'node:test';
import {PASSWORD} from '../../testing/academy.js';
import {createStorage, startBackend} from '../../testing/backend.js';
import {createClient} from '../../testing/client.js';
import {storedSamples} from '../../testing/storedSamples.js';

/** A later version may add fields to a reply, so only those of `old` are compared. */
const cutTo = (old, value) => {
    if (Array.isArray(old) && Array.isArray(value)) return value.map((item, index) => cutTo(old[index], item));
    if (!old || typeof old !== 'object' || !value) return value;
    return Object.fromEntries(Object.keys(old).map((key) => [key, cutTo(old[key], value[key])]));
};

const expectWhole = async (t, {time, accounts, replies}, storage) => {
    const backend = await startBackend({time, storage});
    t.after(() => backend.close().then(storage.remove));
    for (const {role, address, body, sha256} of replies) {
        const reply = await createClient(backend.url, accounts[role]).get(address);
        if (sha256) assert.equal(createHash('sha256').update(reply).digest('hex'), sha256, address);
        else assert.deepEqual(cutTo(body, reply), body, address);
    }
    const {user} = accounts.director;
    assert.equal(
        (await backend.anonymous.post('/auth/login', {email: user.email, password: PASSWORD})).user.id,
        user.id,
    );
};

const samples = storedSamples();
assert.ok(samples.length > 0);

for (const sample of samples) {
    test(`should open the data folder of ${sample.version} whole`, (t) => expectWhole(t, sample, sample.unpack()));

    test(`should restore the backup of ${sample.version} whole`, async (t) => {
        const storage = await createStorage();
        execFileSync(process.execPath, ['api/cli.js', 'restore', sample.backup], {env: storage.env});
        await expectWhole(t, sample, storage);
    });
}

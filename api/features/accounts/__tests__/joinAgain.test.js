import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newEmail, PASSWORD} from '../../../../testing/academy.js';
import {sceneFor} from '../../../../testing/scene.js';

const setUp = async (t) => {
    const {backend, director} = await sceneFor(t);
    const {code} = await director.post('/invites', {name: 'Choi'});
    return {
        director,
        anonymous: backend.anonymous,
        body: {email: newEmail(), password: PASSWORD, displayName: 'Choi', code},
    };
};

test('should sign in whoever repeats their Join, also while the first is under way', async (t) => {
    const {anonymous, body} = await setUp(t);
    const join = () => anonymous.post('/auth/join', body);
    const [first, ...repeats] = [...(await Promise.all([join(), join()])), await join()];
    assert.equal(first.membership.status, 'active');
    for (const repeat of repeats) assert.deepEqual(repeat.membership, first.membership);
});

test('should keep a used code shut to another account, another password and a removed member', async (t) => {
    const {director, anonymous, body} = await setUp(t);
    const {membership} = await anonymous.post('/auth/join', body);
    const refusalOf = (changes) => anonymous.refusal('POST', '/auth/join', {...body, ...changes});

    assert.equal(await refusalOf({email: newEmail()}), '400 unknown_code');
    assert.equal(await refusalOf({password: `${PASSWORD}-2`}), '401 wrong_account_password');
    await director.delete(`/members/${membership.id}`);
    assert.equal(await refusalOf(), '400 unknown_code');
});

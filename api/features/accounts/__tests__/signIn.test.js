import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hire, newEmail, PASSWORD, signUpDirector} from '../../../../testing/academy.js';
import {backendFor, quickPasswords} from '../../../../testing/backend.js';
import {createClient} from '../../../../testing/client.js';
import {readTables, sceneFor} from '../../../../testing/scene.js';
import {listen} from '../../../../testing/socket.js';
import {createPasswords} from '../../../gateways/passwords.js';

const NEW_PASSWORD = 'another-sample-password';
const CHANGE = {currentPassword: PASSWORD, newPassword: NEW_PASSWORD};

const credentialsOf = ({user}, fields) => ({email: user.email, password: PASSWORD, ...fields});
const logIn = async (client, fields) =>
    createClient(client.url, await createClient(client.url).post('/auth/login', credentialsOf(client, fields)));

test('should make a new user the active director of a new academy', async (t) => {
    const {url} = await backendFor(t);
    const director = await signUpDirector(url, {email: ' Kim@Example.COM ', displayName: '김원장'.normalize('NFD')});
    const {user, academy, membership} = director;

    assert.deepEqual(user, {
        id: user.id,
        email: 'kim@example.com',
        displayName: '김원장',
        polishConsentAt: null,
        pushTokens: [],
    });
    assert.deepEqual([academy.name, academy.ownerId], ['Sample Academy', user.id]);
    assert.deepEqual([membership.role, membership.status, membership.academyId], ['director', 'active', academy.id]);
    assert.deepEqual(await director.get('/me'), {user, academy, membership});
    assert.equal((await logIn(director, {email: 'KIM@example.com '})).id, user.id);
});

test('should give an e-mail one account, also when two sign up at the same moment', async (t) => {
    const {anonymous} = await backendFor(t);
    const body = {password: PASSWORD, displayName: 'Kim', academyName: 'Sample'};
    const replies = await Promise.all(
        ['kim@example.com', 'Kim@example.com'].map((email) => anonymous.send('POST', '/auth/signup', {...body, email})),
    );
    assert.deepEqual(replies.map((reply) => reply.body.error?.code ?? reply.status).sort(), [201, 'email_taken']);
});

test('should answer a wrong password and an unknown e-mail alike', async (t) => {
    const {backend, director} = await sceneFor(t);
    for (const wrong of [{password: `${PASSWORD} `}, {password: 'x'}, {email: newEmail()}]) {
        const refusal = await backend.anonymous.refusal('POST', '/auth/login', credentialsOf(director, wrong));
        assert.equal(refusal, '401 wrong_credentials');
    }
});

test('should take a Hangul password composed or decomposed', async (t) => {
    const {url} = await backendFor(t);
    const password = '우리학원비밀번호';
    const director = await signUpDirector(url, {password});
    assert.equal((await logIn(director, {password: password.normalize('NFD')})).id, director.id);
});

test('should tie a token to one academy, and list the others at sign-in', async (t) => {
    const {backend, director, instructor, task} = await sceneFor(t);
    const other = await signUpDirector(backend.url, {academyName: 'Other Academy'});
    const there = await hire(other, 'Another name', credentialsOf(instructor));
    assert.deepEqual([there.id, there.user.displayName], [instructor.id, 'Teacher Lee']);
    assert.equal(await there.refusal('GET', `/tasks/${task.id}`), '404 not_found');
    assert.deepEqual([await there.all('/tasks'), await there.all('/notifications')], [[], []]);

    const {academy, academies} = await logIn(instructor);
    assert.equal(academy.id, other.academy.id);
    assert.deepEqual(
        academies.map(({name}) => name),
        ['Other Academy', 'Sample Academy'],
    );
    const chosen = await logIn(instructor, {academyId: director.academy.id});
    assert.equal((await chosen.get(`/tasks/${task.id}`)).id, task.id);

    await other.delete(`/members/${there.membership.id}`);
    assert.equal((await logIn(instructor)).academy.id, director.academy.id);
    assert.equal(
        await backend.anonymous.refusal('POST', '/auth/login', credentialsOf(director, {academyId: other.academy.id})),
        '404 not_found',
    );
});

test('should revoke one token at sign-out, with its socket and its push token', async (t) => {
    const {instructor} = await sceneFor(t);
    const tablet = await logIn(instructor);
    await instructor.post('/me/push-tokens', {token: 'phone'});
    await tablet.post('/me/push-tokens', {token: 'tablet'});
    const socket = await listen(instructor);

    await instructor.post('/auth/logout');
    assert.equal(await socket.closed, 4401);
    assert.equal(await instructor.refusal('GET', '/me'), '401 signed_out');
    assert.deepEqual((await tablet.get('/me')).user.pushTokens, ['tablet']);
});

test('should give a shared device’s push token to one person only', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const people = [instructor, await signUpDirector(backend.url), await signUpDirector(backend.url)];
    await Promise.all(people.map((person) => person.post('/me/push-tokens', {token: 'shared'})));
    await instructor.post('/me/push-tokens', {token: 'shared'});
    const accounts = await Promise.all(people.map((person) => person.get('/me')));
    assert.deepEqual(
        accounts.map(({user}) => user.pushTokens),
        [['shared'], [], []],
    );
});

test('should change the name and the polishing consent apart', async (t) => {
    const {instructor} = await sceneFor(t);
    await instructor.patch('/me', {polishConsent: true});
    const renamed = await instructor.patch('/me', {displayName: '이선생'});
    assert.deepEqual([renamed.displayName, renamed.polishConsentAt], ['이선생', '2027-02-28T23:00:00.000Z']);
    const declined = await instructor.patch('/me', {polishConsent: false});
    assert.deepEqual([declined.displayName, declined.polishConsentAt], ['이선생', null]);
});

test('should change the password and sign out the other devices, in every academy', async (t) => {
    const {backend, instructor} = await sceneFor(t);
    const elsewhere = await hire(await signUpDirector(backend.url), 'Lee', credentialsOf(instructor));
    const socket = await listen(elsewhere);
    assert.equal(
        await instructor.refusal('POST', '/me/password', {...CHANGE, currentPassword: 'wrong'}),
        '400 wrong_current_password',
    );
    assert.equal((await elsewhere.get('/me')).user.id, instructor.id);

    await instructor.post('/me/password', CHANGE);
    assert.equal(await socket.closed, 4401);
    assert.equal(await elsewhere.refusal('GET', '/me'), '401 signed_out');
    assert.equal((await instructor.get('/me')).user.id, instructor.id);
    await assert.rejects(logIn(instructor), /401/);
    assert.equal((await logIn(instructor, {password: NEW_PASSWORD})).id, instructor.id);
});

test('should answer the repeat of a password change with its first success', async (t) => {
    const {instructor} = await sceneFor(t);
    const send = () => instructor.send('POST', '/me/password', CHANGE, {'Idempotency-Key': 'k1'});
    assert.deepEqual([(await send()).status, (await send()).status], [204, 204]);
});

test('should not let in a password that was changed while it was being checked', async (t) => {
    let meanwhile;
    const passwords = {
        ...quickPasswords,
        async matches(...given) {
            const step = meanwhile;
            meanwhile = null;
            await step?.();
            return quickPasswords.matches(...given);
        },
    };
    // The limiter makes the guesses of one address take turns, so the change comes from another.
    const backend = await backendFor(t, {services: {passwords}, env: {TRUST_PROXY: 'loopback'}});
    const {academy} = await signUpDirector(backend.url);

    for (const [path, status] of [
        ['/auth/login', 401],
        ['/auth/join', 401],
        ['/me/password', 400],
    ]) {
        const person = await signUpDirector(backend.url);
        meanwhile = () => person.post('/me/password', CHANGE, {'X-Forwarded-For': '192.0.2.1'});
        const body = credentialsOf(person, {...CHANGE, displayName: 'Kim', code: academy.inviteCode});
        assert.equal((await person.send('POST', path, body)).status, status, path);
    }
});

test('should store neither a token nor a password', async (t) => {
    const {backend, director, instructor} = await sceneFor(t);
    await instructor.post('/me/password', CHANGE, {'Idempotency-Key': 'k1'});
    const stored = JSON.stringify(await readTables(backend));
    assert.ok(stored.includes(director.user.email));
    for (const secret of [director.token, instructor.token, PASSWORD, NEW_PASSWORD])
        assert.ok(!stored.includes(secret));
});

test('should salt each hash, and check one made at another cost', async () => {
    const [first, second] = await Promise.all([quickPasswords.hash(PASSWORD), quickPasswords.hash(PASSWORD)]);
    assert.notEqual(first, second);
    const passwords = createPasswords();
    assert.equal(await passwords.matches(PASSWORD, first), true);
    assert.equal(await passwords.matches(NEW_PASSWORD, first), false);
    assert.match(await passwords.hash(PASSWORD), /^scrypt\$16384\$8\$5\$/);
});

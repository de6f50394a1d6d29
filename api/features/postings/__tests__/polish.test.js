import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hire, signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {completion, startModelServer} from '../../../../testing/modelServer.js';
import {openPolisher} from '../../../gateways/polisher.js';
import {createLog} from '../../../log.js';

const text = '강사 구함 ,시급 15000원';
const TIDY = {text: '강사 구함, 시급 15,000원', engine: 'basic'};
const REWORDED = '강사를 모십니다. 시급은 15,000원입니다.';

const answering = (body) => (res) => res.setHeader('content-type', 'application/json').end(JSON.stringify(body));

const setUp = async (t, answer, {path = '', ...env} = {}) => {
    const model = await startModelServer(answer);
    t.after(model.close);
    const logged = [];
    const backend = await backendFor(t, {
        env: {POLISH_URL: model.url + path, POLISH_MODEL: 'sample-model', ...env},
        services: {log: createLog('debug', {write: (line) => logged.push(line)})},
    });
    const director = await signUpDirector(backend.url);
    await director.patch('/me', {polishConsent: true});
    return {model, director, logged};
};

test('should tidy up by default, for a director who has consented', async (t) => {
    const director = await signUpDirector((await backendFor(t)).url);
    assert.equal(await director.refusal('POST', '/polish', {text}), '403 polish_consent_needed');
    await director.patch('/me', {polishConsent: true});
    assert.deepEqual(await director.post('/polish', {text}), TIDY);
    assert.equal(await director.refusal('POST', '/polish', {text: ' '}), '400 required');

    const instructor = await hire(director);
    await instructor.patch('/me', {polishConsent: true});
    assert.equal(await instructor.refusal('POST', '/polish', {text}), '403 forbidden');
});

test('should send the model nothing once consent is withdrawn', async (t) => {
    const {director, model} = await setUp(t, answering(completion(REWORDED)));
    await director.patch('/me', {polishConsent: false});
    assert.equal(await director.refusal('POST', '/polish', {text}), '403 polish_consent_needed');
    assert.deepEqual(model.requests, []);
});

for (const path of ['', '/', '/v1/']) {
    test(`should ask the named model at an address that ends in "${path}"`, async (t) => {
        const reply = completion(`<think>2 fixes</think>\n${REWORDED}\n`);
        const {director, model} = await setUp(t, answering(reply), {path, POLISH_API_KEY: 'sample-key'});
        assert.deepEqual(await director.post('/polish', {text}), {text: REWORDED, engine: 'model'});

        const [{route, headers, body}] = model.requests;
        assert.equal(body.reasoning_effort, 'none');
        assert.deepEqual(
            [route, headers.authorization, body.model, body.stream, body.messages.at(-1)],
            ['POST /v1/chat/completions', 'Bearer sample-key', 'sample-model', false, {role: 'user', content: text}],
        );
    });
}

test('should discard a suggestion that changes a number', async (t) => {
    const {director} = await setUp(t, answering(completion('시급은 50,000원입니다.')));
    assert.deepEqual(await director.post('/polish', {text}), {...TIDY, fallback: 'changed_number'});
});

for (const [fault, answer, env] of [
    ['refuses', (res) => res.writeHead(503).end(text)],
    ['hangs up', (res) => res.destroy()],
    ['stalls mid-answer', (res) => res.write('{'), {POLISH_TIMEOUT_SECONDS: '0.3'}],
    ['redirects', (res) => res.writeHead(307, {location: '/elsewhere'}).end()],
    ['sends no JSON', (res) => res.end(text)],
    ['sends no choice', answering({choices: []})],
    ['sends no text', answering(completion('<think>15000'))],
    ['is cut short', answering(completion(REWORDED, 'length'))],
]) {
    test(`should fall back, and log none of the text, when the model ${fault}`, async (t) => {
        const {director, model, logged} = await setUp(t, answer, env);
        assert.deepEqual(await director.post('/polish', {text}), {...TIDY, fallback: 'no_answer'});
        assert.ok(model.requests.every(({route}) => route === 'POST /v1/chat/completions'));
        assert.match(logged.join(''), /no usable answer/);
        assert.doesNotMatch(logged.join(''), /강사/);
    });
}

test('should name a wrong setting at start-up', () => {
    const good = {POLISH_URL: 'http://127.0.0.1:8080', POLISH_MODEL: 'sample-model'};
    for (const [name, value] of [
        ['POLISH_URL', 'localhost:8080'],
        ['POLISH_URL', 'http://user:secret@127.0.0.1'],
        ['POLISH_URL', ''],
        ['POLISH_MODEL', ''],
        ['POLISH_TIMEOUT_SECONDS', '15'],
    ])
        assert.throws(() => openPolisher({env: {...good, [name]: value}}), new RegExp(`Error: ${name}: `));
});

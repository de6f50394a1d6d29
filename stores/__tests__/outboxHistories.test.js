/** The real queue against the real backend, through random faults, restarts and changes of user. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import {startHttpSession} from '@/services/http';
import {assignTask, createAcademy, PASSWORD} from '@/testing/academy';
import {startBackendProcess} from '@/testing/jest/backend';
import {interceptRequests} from '@/testing/jest/network';
import {willPickFiles} from '@/testing/jest/pickers';
import {setOnline} from '../connection';
import {attachFrom, retryUpload, setMemo, submitDraft} from '../drafts';
import {clearFeedback} from '../feedback';
import {closeOutbox, queueCheck, queueComplete} from '../outbox';
import {sendQueued} from '../outboxSender';
import {useOutbox, whenStored} from '../outboxStore';
import {checkAccount, restoreSession, signOut, useSession} from '../session';
import {logIn} from '../signIn';

const HISTORIES = 200;
const TASKS_EACH = 2;

const taskIndex = fc.nat(TASKS_EACH - 1);
const action = (type, fields = {}) => fc.record({type: fc.constant(type), ...fields});
const actions = fc.array(
    fc.oneof(
        {weight: 6, arbitrary: action('check', {task: taskIndex, item: fc.nat(2), checked: fc.boolean()})},
        {weight: 3, arbitrary: action('complete', {task: taskIndex, checked: fc.boolean()})},
        {weight: 3, arbitrary: action('comment', {task: taskIndex, files: fc.nat(1)})},
        {weight: 3, arbitrary: action('report', {task: taskIndex, files: fc.nat(2)})},
        {weight: 4, arbitrary: action('wait')},
        {weight: 2, arbitrary: action('restart')},
        {weight: 1, arbitrary: action('switchUser')},
        {weight: 1, arbitrary: action('expireToken')},
    ),
    {minLength: 6, maxLength: 16},
);
const fates = fc.array(
    fc.constantFrom(
        'pass',
        'pass',
        'pass',
        'droppedRequest',
        'droppedReply',
        'droppedReply',
        'timeout',
        500,
        503,
        429,
        408,
    ),
    {minLength: 10, maxLength: 30},
);

let backend;
let academy;

beforeAll(async () => {
    backend = await startBackendProcess();
    academy = await createAcademy(backend.url);
    useSession.setState({address: backend.url});
});

afterAll(async () => {
    clearFeedback();
    await backend.close();
});

const signInAs = async (person) => {
    setOnline(true);
    await logIn({email: person.user.email, password: PASSWORD});
};

/** What the server must end with, kept apart from the code under test. */
const modelOf = (task) => ({
    task,
    checks: [false, false, false],
    status: 'todo',
    report: null,
    comments: [],
    statuses: ['todo'],
});

const moveTo = (model, status) => {
    if (status !== model.status) model.statuses.push(status);
    model.status = status;
};

const contentOf = async ({authorId, memo, text, attachments}) => {
    const files = [];
    for (const {name, blobUrl} of attachments) files.push({name, content: String(await academy.director.get(blobUrl))});
    return {authorId, text: memo ?? text, files};
};

const expectDelivered = async ({task, checks, statuses, report, comments}) => {
    const stored = await academy.director.get(`/tasks/${task.id}`);
    expect(stored.subItems.map((item) => item.checked)).toEqual(checks);
    expect(stored.history.map(({status}) => status)).toEqual(statuses);
    expect(await Promise.all(stored.reports.map(contentOf))).toEqual(report ? [report] : []);
    expect(await Promise.all(stored.comments.map(contentOf))).toEqual(comments);
    return stored.version;
};

/** Writes and submits a report or a comment. Every comment of a task has the same text, and each must count. */
const write = async ({task, status}, type, fileCount) => {
    const files = Array.from({length: fileCount}, (_, index) => ({
        name: `파일 ${index}.txt`,
        content: `${task.id} ${type} ${index}`,
    }));
    const text = `메모 ${task.id}`;
    await setMemo(task, type, text);
    willPickFiles(files);
    await attachFrom(task, type, 'files');
    await submitDraft({...task, status}, type);
    return {authorId: task.assigneeId, text, files};
};

const play = async (steps, faults) => {
    const people = [academy.instructor, academy.colleague];
    const models = [];
    for (const person of people)
        models.push(
            (await Promise.all(Array.from({length: TASKS_EACH}, () => assignTask(academy.director, person)))).map(
                modelOf,
            ),
        );

    let user = 0;
    let writes = 0;
    const left = [...faults];
    const idle = interceptRequests(({url}) => (url.startsWith('/auth') ? 'pass' : left.shift()));
    const reconnect = async () => {
        setOnline(true);
        await sendQueued();
        await idle();
    };
    const edit = (change) => async (step) => {
        const model = models[user][step.task];
        if (!model.report) await change(model, step);
    };

    const STEPS = {
        check: edit((model, {item, checked}) => {
            if (model.checks[item] && !checked) moveTo(model, 'todo');
            model.checks[item] = checked;
            if (model.checks.every(Boolean)) moveTo(model, 'done');
            queueCheck(model.task, model.task.subItems[item].id, checked);
            writes += 1;
        }),
        complete: edit((model, {checked}) => {
            moveTo(model, checked ? 'done' : 'todo');
            queueComplete(model.task, checked);
            writes += 1;
        }),
        report: edit(async (model, {files}) => {
            model.report = await write(model, 'report', files);
            writes += model.status === 'todo' ? 2 : 1;
            moveTo(model, 'done');
            moveTo(model, 'submitted');
        }),
        async comment({task, files}) {
            const model = models[user][task];
            model.comments.push(await write(model, 'comment', files));
            writes += 1;
        },
        wait: reconnect,
        async restart() {
            await whenStored();
            closeOutbox();
            startHttpSession(backend.url);
            setOnline(true);
            useSession.setState({isReady: false, account: null});
            await restoreSession();
        },
        async switchUser() {
            await signOut();
            user = 1 - user;
            await signInAs(people[user]);
        },
        async expireToken() {
            await reconnect();
            await fetch(`${backend.url}/auth/logout`, {
                method: 'POST',
                headers: {authorization: `Bearer ${useSession.getState().account.token}`},
            });
            await reconnect();
            while (useSession.getState().account) await checkAccount();
            await signInAs(people[user]);
        },
    };

    await AsyncStorage.setItem('address', JSON.stringify(backend.url));
    await signInAs(people[user]);
    for (const step of steps) await STEPS[step.type](step);

    left.length = 0;
    for (const person of people) {
        await signOut();
        await signInAs(person);
        for (const item of useOutbox.getState().items.filter(({state}) => state === 'upload_failed'))
            await retryUpload(item);
        while (useOutbox.getState().items.some(({state}) => state === 'waiting'))
            await reconnect().then(() => new Promise(setImmediate));
        expect(useOutbox.getState().items).toEqual([]);
    }
    await signOut();
    await idle();

    // Each write raises a task's version by one, so the sum shows any that was lost or applied twice.
    const versions = await Promise.all(models.flat().map(expectDelivered));
    expect(versions.reduce((sum, version) => sum + version - 1, 0)).toBe(writes);
    await whenStored();
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox'))).toEqual([]);
};

it(`should lose nothing and double nothing in ${HISTORIES} histories`, async () => {
    await fc.assert(fc.asyncProperty(actions, fates, play), {seed: 20270301, numRuns: HISTORIES, endOnFailure: true});
}, 600_000);

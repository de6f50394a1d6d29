import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import {DAY} from '@/domain/time';
import {storedText, storedUnder} from '@/testing/jest/storage';
import {clearCache, closeCache, confirmTask, forgetTasks, openCache, useConfirmed} from '../cache';
import {queryClient} from '../queries';

const HOME = ['tasks', 'home'];
const detail = (id) => ['tasks', 'detail', id];
const settle = () => new Promise(setImmediate);

const restart = async (membershipId = 'mine') => {
    await settle();
    closeCache();
    await openCache(membershipId);
    await settle();
};

const receive = (queryKey, data) => queryClient.prefetchQuery({queryKey, queryFn: async () => data});
const fail = (queryKey, error) => queryClient.prefetchQuery({queryKey, queryFn: () => Promise.reject(error)});
const whileFull = (work) =>
    AsyncStorage.setItem.withImplementation(
        () => Promise.reject(new Error('database or disk is full')),
        () => work().then(settle),
    );

const startEmpty = () => clearCache().then(() => restart());
beforeEach(startEmpty);
afterEach(closeCache);

it('should write only the query that changed, however many are kept', async () => {
    for (let id = 0; id < 50; id += 1) await receive(detail(id), {title: `Task ${id}`});
    AsyncStorage.setItem.mockClear();
    await receive(detail(7), {title: 'Renamed'});
    await restart();

    expect(AsyncStorage.setItem.mock.calls).toEqual([[expect.any(String), expect.not.stringContaining('Task')]]);
    expect([6, 7].map((id) => queryClient.getQueryData(detail(id)).title)).toEqual(['Task 6', 'Renamed']);
});

it.each([
    ['many', 10, 99],
    ['long', 99_000, 5],
])('should keep Home, confirmed tasks and only the newest of %s replies', async (_, length, keptCount) => {
    await receive(HOME, {today: []});
    await confirmTask({id: 'reported', version: 2});
    for (let id = 0; id < 150; id += 1) {
        await receive(detail(id), {text: 'x'.repeat(length)});
        if (id === 40) await restart();
    }
    expect(await storedUnder()).toHaveLength(keptCount + 2);
    await restart();

    const ids = queryClient.getQueriesData({queryKey: ['tasks', 'detail']}).map(([key]) => key.at(-1));
    expect([Math.min(...ids), ids.length]).toEqual([150 - keptCount, keptCount]);
    expect(queryClient.getQueryData(HOME)).toEqual({today: []});
    expect(useConfirmed.getState()).toEqual({reported: {id: 'reported', version: 2}});
});

it.each([
    ['a newer Home', () => receive(HOME, {today: []})],
    ['the report’s reply', () => confirmTask({id: 'reported', version: 2, status: 'submitted'})],
])('should not show a reported task as to do after the device had no room for %s', async (_, work) => {
    await receive(HOME, {today: [{id: 'reported', version: 1, status: 'todo'}]});
    await whileFull(work);
    await restart();
    expect(queryClient.getQueryData(HOME)).toBeUndefined();
});

it('should keep only a list’s first page, and no topic that is not marked', async () => {
    await receive(['tasks', 'list'], {pages: [{items: ['first']}, {items: ['second']}], pageParams: [null, 'next']});
    await receive(['parents'], {items: ['second']});
    expect(await storedText()).toContain('first');
    expect(await storedText()).not.toContain('second');
});

it('should drop a reply two weeks after it was last fetched, changed or not', async () => {
    const start = Date.now();
    const clock = jest.spyOn(Date, 'now');
    const opensOn = async (day) => {
        clock.mockReturnValue(start + day * DAY);
        await restart();
        return Boolean(queryClient.getQueryData(HOME));
    };
    try {
        await receive(HOME, {today: []});
        expect(await opensOn(13)).toBe(true);
        await receive(HOME, {today: []});
        expect(await opensOn(26)).toBe(true);
        expect(await opensOn(28)).toBe(false);
        expect(await storedUnder()).toEqual([]);
    } finally {
        clock.mockRestore();
    }
});

it('should show nothing that another person or version stored, and remove it but not the queue', async () => {
    await receive(HOME, {today: []});
    await confirmTask({id: 'reported', version: 2});
    await AsyncStorage.multiSet(['cache', 'cache/0/theirs/home', 'outbox/mine/1'].map((key) => [key, '{}']));
    await restart('theirs');

    expect([queryClient.getQueryCache().getAll(), useConfirmed.getState()]).toEqual([[], {}]);
    expect(await AsyncStorage.getAllKeys()).toEqual(['outbox/mine/1']);
});

it('should open with the last reply of each query or with none, and never with an older one', async () => {
    const play = async (steps) => {
        await startEmpty();
        let [replies, confirmed] = [{}, {}];
        const losing = (work) => (id, task) => {
            delete replies[id];
            return work(detail(id), task);
        };
        const STEPS = {
            reply: (id, task) => receive(detail(id), (replies[id] = task)),
            offline: (id) => fail(detail(id), {code: 'offline'}),
            outage: (id) => fail(detail(id), {status: 503}),
            refusal: losing((key) => fail(key, {status: 404})),
            deletion: losing((queryKey) => queryClient.removeQueries({queryKey})),
            tooLong: losing((key) => receive(key, {text: 'x'.repeat(600_000)})),
            write: (id, task) => confirmTask((confirmed[id] = task)),
            lateWrite: (id) => confirmed[id] && confirmTask({id, version: -1}),
            restoredBackup() {
                [replies, confirmed] = [{}, {}];
                forgetTasks();
            },
            restart: () => restart(),
        };
        const kinds = Object.values(STEPS);
        for (const [version, [kind, id]] of steps.entries()) await kinds[kind % kinds.length](id, {id, version});
        await restart();

        const opened = queryClient.getQueriesData({queryKey: ['tasks']}).map(([key, data]) => [key.at(-1), data]);
        expect(Object.fromEntries(opened)).toEqual(replies);
        expect(useConfirmed.getState()).toEqual(confirmed);
    };
    const steps = fc.array(fc.tuple(fc.nat(), fc.constantFrom('a', 'b', 'c')), {minLength: 5, maxLength: 20});
    await fc.assert(fc.asyncProperty(steps, play), {seed: 20270301, numRuns: 150});
});

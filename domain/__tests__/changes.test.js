import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {agrees, changesOf, clashesOf, valuesUnder} from '../changes.js';
import {BLANK_TASK, newTask} from '../taskFields.js';
import {topicOf, TOPICS, withAffected} from '../topics.js';

const word = fc.constantFrom('a', 'b');
const list = fc.array(word, {maxLength: 2});
const plain = (fields) => fc.record(fields, {noNullPrototype: true});
const record = plain({name: word, days: list, template: plain({title: word, items: list})});
const check = (...args) => fc.assert(fc.property(...args), {seed: 11, numRuns: 500});

const flat = ({template, ...rest}) => ({...rest, 'template.title': template.title, 'template.items': template.items});
const patched = (target, changes) => ({...target, ...changes, template: {...target.template, ...changes.template}});
const differ = (path, a, b) => JSON.stringify(flat(a)[path]) !== JSON.stringify(flat(b)[path]);

test('should change exactly what the user changed, and keep what others did to the rest', () =>
    check(record, record, record, (seen, wanted, present) => {
        const saved = patched(present, changesOf(wanted, seen));
        for (const path of Object.keys(flat(seen)))
            assert.deepEqual(flat(saved)[path], flat(differ(path, seen, wanted) ? wanted : present)[path]);
    }));

test('should end as the user wants, whether or not an unanswered try was saved', () =>
    check(record, record, record, (seen, tried, wanted) => {
        for (const present of [seen, tried]) assert.deepEqual(patched(present, changesOf(wanted, seen, tried)), wanted);
    }));

test('should find a clash just where both changed a field, to different values', () =>
    check(record, record, record, (seen, wanted, present) => {
        const changes = changesOf(wanted, seen);
        const expected = valuesUnder(changes, seen);
        const changedByBoth = Object.keys(flat(seen)).filter(
            (path) => differ(path, seen, wanted) && differ(path, seen, present),
        );
        assert.equal(agrees(expected, present), !changedByBoth.length);
        assert.deepEqual(
            clashesOf(undefined, {expected, present, tries: [changes]}),
            changedByBoth.filter((path) => differ(path, wanted, present)).map((path) => [path, flat(present)[path]]),
        );
    }));

test('should refuse a task field that is not listed', () => {
    assert.deepEqual(newTask({title: 'Tidy', description: undefined}), {...BLANK_TASK, title: 'Tidy'});
    assert.throws(() => newTask({colour: 'red'}), /colour/);
});

test('should know the topic of each event, and no other topic', () => {
    assert.equal(topicOf({type: 'task:changed'}), 'tasks');
    assert.equal(topicOf({type: 'changed', topic: 'work'}), 'work');
    assert.equal(topicOf({type: 'changed', topic: 'of a later version'}), undefined);
    assert.deepEqual(
        Object.keys(TOPICS)
            .flatMap(withAffected)
            .filter((topic) => !TOPICS[topic]),
        [],
    );
    assert.throws(() => withAffected('task'), /task/);
});

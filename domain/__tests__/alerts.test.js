import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {seoul, seoulIso} from '../../testing/academy.js';
import {excerptOf, isNight, planReminders, warningTimeOf} from '../alerts.js';
import {withLabels} from '../namesakes.js';
import {composeUnread} from '../staffMessages.js';
import {dateOf, datesFrom, endOfDay, HOUR, instantAt, MINUTE, timeOf} from '../time.js';

const clockOf = (instant) => instant && `${dateOf(instant).slice(8)} ${timeOf(instant)}`;

test('should warn an hour ahead, or as the night ends, or not at all', () => {
    const deadlines = ['01 22:00', '01 23:59:59.999', '02 00:00', '02 08:00', '02 08:30', '02 09:00'];
    assert.deepEqual(
        deadlines.map((due) => clockOf(warningTimeOf(seoulIso(`2027-03-${due}`)))),
        ['01 21:00', '01 22:59', null, null, '02 08:00', '02 08:00'],
    );
});

test('should never warn at night, after a deadline, or much more than an hour before it', () => {
    const deadline = fc.integer({min: seoul('2027-01-01 00:00'), max: seoul('2029-01-01 00:00')});
    const isRight = (due) => {
        const time = warningTimeOf(due);
        if (time === null) return isNight(due - HOUR) && isNight(due - 1);
        return !isNight(time) && time < due && due - time < HOUR + MINUTE;
    };
    fc.assert(fc.property(deadline, isRight), {seed: 13, numRuns: 2000});
});

const slotOn = (date, time = '09:00') => ({
    ruleId: 'r',
    date,
    title: 'Roll',
    at: instantAt(date, time),
    dueAt: endOfDay(date),
});

test('should plan arrivals and deadlines in order, and nothing twice for a task that came early', () => {
    const early = {id: 't', recurringRuleId: 'r', occurrenceDate: '2027-03-01', dueAt: endOfDay('2027-03-01')};
    const tooNear = {id: 'u', dueAt: seoulIso('2027-03-01 08:50')};
    const slots = [slotOn('2027-03-01'), slotOn('2027-03-02'), slotOn('2027-03-03', '23:30')];
    assert.deepEqual(
        planReminders({slots, tasks: [early, tooNear]}, seoul('2027-03-01 08:10')).map(({id, at}) => [id, clockOf(at)]),
        [
            ['due t', '01 22:59'],
            ['r 2027-03-02', '02 09:00'],
            ['due r 2027-03-02', '02 22:59'],
            ['r 2027-03-03', '03 23:30'],
        ],
    );
});

test('should ring once for tasks with one deadline, and lead to a task only when it is alone', () => {
    const dueOn = (id, date) => ({id, title: id, dueAt: endOfDay(date)});
    const tasks = [dueOn('a', '2027-03-01'), dueOn('b', '2027-03-01'), dueOn('c', '2027-03-02')];
    const [, ...warnings] = planReminders({slots: [slotOn('2027-03-01')], tasks}, 0);
    assert.deepEqual(
        warnings.map(({title, others, taskId}) => [title, others, taskId]),
        [
            ['a', 2, undefined],
            ['c', 0, 'c'],
        ],
    );
});

test('should keep the soonest 60', () => {
    const plan = planReminders({slots: datesFrom('2027-03-01', 60).map((date) => slotOn(date)), tasks: []}, 0);
    assert.deepEqual([plan.length, plan.at(-1).id], [60, 'due r 2027-03-30']);
});

test('should shorten to one line without cutting a character in two', () => {
    assert.deepEqual([excerptOf('a\n\nb', 3), excerptOf('😀😀😀😀', 3)], ['a b', '😀😀…']);
});

test('should keep a bundle short however much it stands for', () => {
    const alerts = Array.from({length: 300}, () => ({type: 'task:redo', title: '가'.repeat(200)}));
    const {text} = composeUnread({academy: '나'.repeat(100), alerts, link: null, language: 'ko'});
    assert.ok(text.length <= 3 * 67, `${text.length} characters`);
    assert.match(text, /읽지 않은 알림 300건\n(보완 요청: 가+…\n){3}외 297건\n/);
});

const labelsOf = (...members) =>
    withLabels(members.map((member) => ({displayName: '김민지', joinedAt: 'once', ...member}))).map(({label}) => label);

test('should tell namesakes apart by the first hint that does', () => {
    const [first, second] = [{phone: '+821011112222', email: 'mj@a.kr'}, {email: 'kim@a.kr'}];
    assert.deepEqual(labelsOf(first, {...second, phone: '+821033334444'}), ['김민지 (2222)', '김민지 (4444)']);
    assert.deepEqual(labelsOf(first, second), ['김민지 (mj)', '김민지 (kim)']);
    assert.deepEqual(labelsOf(first, {email: 'mj@b.kr'}), ['김민지 (mj@a.kr)', '김민지 (mj@b.kr)']);
    assert.deepEqual(labelsOf({}, {displayName: '이서준'}, {}), ['김민지 (1)', '이서준', '김민지 (2)']);
    assert.deepEqual(labelsOf(first, {joinedAt: null}), ['김민지', '김민지']);
});

test('should give no two members of the staff one label', () => {
    const member = fc.record({
        displayName: fc.constantFrom('김민지', '이서준'),
        phone: fc.constantFrom(null, '+821011112222', '+821099992222', '+821033334444'),
        email: fc.constantFrom(undefined, 'a@a.kr', 'a@b.kr', 'b@a.kr'),
    });
    const areDistinct = (members) => new Set(labelsOf(...members)).size === members.length;
    fc.assert(fc.property(fc.array(member, {maxLength: 6}), areDistinct), {seed: 14, numRuns: 500});
});

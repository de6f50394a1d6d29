import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {datesFrom, instantAt, MINUTE, startOfDay, toIso, toMillis} from '../time.js';
import {arrange, busyHours, DAY_MINUTES, planTimetable, slotsOn, splitTitle, stackByHour} from '../timetable.js';

const DATE = '2027-03-01';
const check = (...property) => fc.assert(fc.property(...property), {seed: 1, numRuns: 300});

const after = (minutes) => toIso(toMillis(startOfDay(DATE)) + minutes * MINUTE);
const eventOf = (mostMinutes) =>
    fc
        .tuple(fc.integer({min: 0, max: 143}), fc.integer({min: 1, max: mostMinutes / 10}))
        .map(([start, length]) => ({start: after(start * 10), end: after((start + length) * 10)}));
const day = fc.array(eventOf(240), {maxLength: 30, size: 'max'}).map((events) => slotsOn(events, DATE));
const least = fc.constantFrom(0, 45);
const overlap = (a, b) => a.from < b.to && b.from < a.to;

test('should split an event at Seoul’s midnight, and keep one that ends there off the next day', () => {
    const late = {start: instantAt(DATE, '22:00'), end: instantAt('2027-03-02', '01:30')};
    const evening = {start: instantAt(DATE, '23:00'), end: startOfDay('2027-03-02')};
    assert.deepEqual(slotsOn([evening, late], DATE), [
        {event: late, from: 1320, to: 1440},
        {event: evening, from: 1380, to: 1440},
    ]);
    assert.deepEqual(slotsOn([evening, late], '2027-03-02'), [{event: late, from: 0, to: 90}]);
});

test('should spread all of an event’s minutes over its days', () => {
    check(eventOf(3 * DAY_MINUTES), (event) => {
        const slots = datesFrom('2027-02-28', 7).flatMap((date) => slotsOn([event], date));
        const minutes = slots.reduce((sum, {from, to}) => sum + to - from, 0);
        assert.equal(minutes * MINUTE, toMillis(event.end) - toMillis(event.start));
    });
});

test('should place every event once, inside the day, and never over another', () => {
    check(day, least, (slots, minutes) => {
        const boxes = arrange(slots, minutes).flatMap(({lanes, slots: placed}) =>
            placed.map((slot) => ({...slot, lanes})),
        );
        assert.deepEqual(
            boxes.map(({event}) => event),
            slots.map(({event}) => event),
        );
        boxes.forEach((box, index) => {
            assert.ok(box.from >= 0 && box.to <= DAY_MINUTES && box.to - box.from >= minutes && box.lane < box.lanes);
            for (const other of boxes.slice(index + 1).filter((later) => overlap(box, later)))
                assert.ok(other.lanes === box.lanes && other.lane !== box.lane);
        });
    });
});

test('should use no more lanes than there are events at one moment', () => {
    check(day, least, (slots, minutes) => {
        for (const group of arrange(slots, minutes)) {
            const atOnce = ({from}) => group.slots.filter((slot) => slot.from <= from && from < slot.to).length;
            assert.equal(group.lanes, Math.max(...group.slots.map(atOnce)));
        }
    });
});

test('should give back-to-back classes the full width', () => {
    const groups = arrange(
        [
            {from: 840, to: 900},
            {from: 900, to: 960},
        ],
        45,
    );
    assert.deepEqual(
        groups.map(({lanes}) => lanes),
        [1, 1],
    );
});

test('should leave out long stretches of empty hours', () => {
    assert.deepEqual(
        busyHours([
            {from: 0, to: 60},
            {from: 870, to: 960},
            {from: 1020, to: 1081},
        ]),
        [0, 14, 15, 16, 17, 18],
    );
});

test('should count the events that get no lane, and list a long one once', () => {
    const retreat = {id: 'retreat', start: after(600), end: after(600 + 2 * DAY_MINUTES)};
    const events = [retreat, ...Array.from({length: 6}, () => ({start: after(960), end: after(1050)}))];
    const {columns, hours, lanes, hidden, long} = planTimetable(
        datesFrom(DATE, 2).map((date) => ({date, slots: slotsOn(events, date)})),
        4,
    );

    assert.deepEqual([columns.map(({boxes}) => boxes.length), lanes, hidden, hours], [[4, 0], 4, 2, [16, 17]]);
    assert.deepEqual(long, [{event: retreat, from: 600, to: DAY_MINUTES}]);
});

test('should stack each event once, under the hour in which it starts, and leave no row empty', () => {
    check(day, (boxes) => {
        const rows = stackByHour([{date: DATE, boxes}]);
        assert.deepEqual(
            rows.flatMap(({cells}) => cells[0].boxes),
            boxes,
        );
        for (const {hour, cells} of rows)
            assert.deepEqual([...new Set(cells[0].boxes.map(({from}) => Math.floor(from / 60)))], [hour]);
    });
});

test('should set apart the ending that tells parallel classes apart', () => {
    assert.deepEqual(
        ['고1 수학 심화 A반', '중2수학B반', '중등영어(2)', 'Reading B', '국어', 'Algebra'].map(splitTitle),
        [['고1 수학 심화', 'A반'], ['중2수학', 'B반'], ['중등영어', '(2)'], ['Reading', 'B'], ['국어'], ['Algebra']],
    );
});

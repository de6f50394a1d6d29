import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {canStartToday, dayResult, followClock, previewDates, slotAfter} from '../recurrence.js';
import {addDays, dateOf, datesFrom, DAY, endOfDay, instantAt, timeOf, toIso, toMillis, weekdayOf} from '../time.js';

const holds = (...args) => fc.assert(fc.property(...args), {seed: 7, numRuns: 300});

const minutes = fc.integer({min: 0, max: 3 * 366 * 24 * 60}).map((count) => Date.UTC(2026, 0, 1) + count * 60_000);
const schedules = fc.record({
    frequency: fc.constantFrom('daily', 'weekly'),
    weekdays: fc.uniqueArray(fc.nat(6), {minLength: 1}),
    timeOfDay: fc.oneof(fc.constantFrom('00:00', '23:59'), minutes.map(timeOf)),
});
const offsets = fc.array(fc.nat(20), {maxLength: 6});

/** Looks at each day in turn. */
const datesAfter = ({frequency, weekdays, timeOfDay}, now) =>
    datesFrom(dateOf(now), 120).filter(
        (date) =>
            (frequency === 'daily' || weekdays.includes(weekdayOf(date))) && toMillis(instantAt(date, timeOfDay)) > now,
    );

test('should find the first slot strictly after a time', () =>
    holds(schedules, minutes, (schedule, now) => {
        const [first, second] = datesAfter(schedule, now);
        const slot = slotAfter(schedule, now);
        assert.deepEqual(slot, {date: first, at: instantAt(first, schedule.timeOfDay)});
        assert.equal(slotAfter(schedule, slot.at).date, second);
    }));

test('should preview the next five dates that are not paused, skipped, settled or closed', () =>
    holds(schedules, minutes, fc.tuple(offsets, offsets, offsets), fc.nat(15), (schedule, now, lists, pausedDays) => {
        const [skips, settled, closed] = lists.map((list) => list.map((days) => addDays(dateOf(now), days)));
        const resumeOn = addDays(dateOf(now), pausedDays);
        const stored = {
            active: false,
            resumeOn,
            skips,
            days: settled.map((date) => ({date})),
            nextRunAt: slotAfter(schedule, now).at,
        };
        const closures = closed.map((from) => ({from, to: addDays(from, 1)}));
        const barred = [...skips, ...settled, ...closures.flatMap(Object.values)];

        assert.deepEqual(
            previewDates({schedule, stored, closures}, now),
            datesAfter(schedule, now)
                .filter((date) => date >= resumeOn && !barred.includes(date))
                .slice(0, 5),
        );
    }));

test('should offer today’s exactly when asking for it adds a date', () =>
    holds(schedules, minutes, fc.boolean(), (schedule, now, isClosed) => {
        const closures = isClosed ? [{from: dateOf(now), to: dateOf(now)}] : [];
        const first = (startToday) => previewDates({schedule, startToday, closures}, now)[0];
        assert.equal(canStartToday(schedule, closures, now), first(true) !== first(false));
    }));

test('should stand where it stood once a clock that was set back returns', () =>
    holds(schedules, minutes, fc.integer({min: 1, max: 9000 * DAY}), fc.nat(9), (schedule, now, back, daysBehind) => {
        const nextRunAt = slotAfter(schedule, now - daysBehind * DAY).at;
        const rule = {...schedule, nextRunAt, settledAt: toIso(now), rewoundFrom: null};
        const rewound = {...rule, ...followClock(rule, toIso(now - back)), settledAt: toIso(now - back)};

        assert.ok(rewound.nextRunAt <= slotAfter(schedule, now - back).at);
        assert.deepEqual(followClock(rewound, toIso(now)), {nextRunAt, rewoundFrom: null});
    }));

test('should tell how a day went', () => {
    const dueAt = endOfDay('2027-03-01');
    const after = toIso(toMillis(dueAt) + 1);
    for (const [expected, ...args] of [
        ['skipped', null, null, after],
        ['open', {dueAt}, null, dueAt],
        ['missed', {dueAt}, null, after],
        ['late', {dueAt}, 'late', after],
        ['on_time', {dueAt, deletedAt: after}, 'on_time', after],
        ['skipped', {dueAt, deletedAt: dueAt}, null, after],
        ['missed', {dueAt, deletedAt: after}, null, after],
    ])
        assert.equal(dayResult(...args), expected);
});

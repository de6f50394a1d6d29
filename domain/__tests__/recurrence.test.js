import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import rrule from 'rrule';
import {countDays, isWithin, mergeRanges} from '../dateRanges.js';
import {holidayOn, holidaysFrom} from '../holidays.js';
import {itemsOf} from '../pastedList.js';
import {BLANK_CALENDAR, unfold} from '../recurrence.js';
import {newRules} from '../recurrenceChanges.js';
import {followClock} from '../recurrenceClock.js';
import {slotAfter} from '../recurrenceDates.js';
import {previewSave} from '../recurrencePreview.js';
import {addDays, dateOf, datesFrom, DAY, instantAt, timeOf, toIso} from '../time.js';

const {RRule} = rrule;
const DATES_COMPARED = 14;

const holds = (...args) => fc.assert(fc.property(...args), {seed: 7, numRuns: 1000});

const minutes = fc.integer({min: 0, max: 3 * 366 * 24 * 60}).map((count) => Date.UTC(2026, 0, 1) + count * 60_000);
const interval = fc.integer({min: 1, max: 12});
const kind = (frequency, shape) =>
    fc.record({
        frequency: fc.constant(frequency),
        timeOfDay: fc.oneof(fc.constantFrom('00:00', '23:59'), minutes.map(timeOf)),
        ...shape,
    });
const schedules = fc.oneof(
    kind('daily'),
    kind('weekly', {interval, weekdays: fc.uniqueArray(fc.nat(6), {minLength: 1})}),
    kind('monthly', {interval, monthDay: fc.oneof(fc.integer({min: 1, max: 31}), fc.constantFrom(29, 30, 31))}),
    kind('monthly', {interval, monthWeek: fc.constantFrom(1, 2, 3, 4, -1), weekdays: fc.tuple(fc.nat(6))}),
);

const ruleOf = (schedule, now) =>
    newRules({...schedule, template: {}, assigneeIds: ['lee']}, {now: toIso(now), newId: () => 'rule'})[0];

/** rrule works on Seoul's wall clock, written as UTC. A short month's last day is the last of the days up to `monthDay`. */
const datesByRrule = ({frequency, weekdays, monthDay, monthWeek, timeOfDay, startDate, endDate, ...schedule}, now) => {
    const wall = (date, time = timeOfDay) => new Date(`${date}T${time}Z`);
    const days = weekdays?.map((weekday) => RRule[['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'][weekday]]);
    const pattern = {
        freq: RRule[frequency.toUpperCase()],
        wkst: RRule.MO,
        byweekday: monthWeek ? days[0].nth(monthWeek) : days,
        ...(monthDay && {bymonthday: [28, 29, 30, monthDay].filter((day) => day <= monthDay), bysetpos: -1}),
    };
    const everyPeriod = new RRule({...pattern, dtstart: wall(startDate ?? dateOf(now))});
    const dtstart = everyPeriod.after(wall(dateOf(now), timeOf(now)));
    return new RRule({
        ...pattern,
        dtstart,
        interval: schedule.interval ?? 1,
        until: endDate && wall(endDate),
        count: DATES_COMPARED,
    })
        .all()
        .map((date) => date.toISOString().slice(0, 10));
};

test('should give the dates that rrule gives', () =>
    holds(schedules, minutes, fc.option(fc.nat(90)), fc.option(fc.nat(900)), (pattern, now, startsIn, lasts) => {
        const startDate = startsIn === null ? null : addDays(dateOf(now), startsIn);
        const schedule = {
            ...pattern,
            startDate,
            endDate: lasts === null ? null : addDays(startDate ?? dateOf(now), lasts),
        };
        const dates = [];
        for (const {date, at} of unfold([ruleOf(schedule, now)], BLANK_CALENDAR)) {
            assert.equal(at, instantAt(date, schedule.timeOfDay));
            if (dates.push(date) === DATES_COMPARED) break;
        }
        assert.deepEqual(dates, datesByRrule(schedule, now));
    }));

test('should offer today’s exactly when asking for it brings it', () =>
    holds(schedules, minutes, fc.boolean(), (schedule, now, isClosed) => {
        const today = dateOf(now);
        const context = {daysOff: {closures: isClosed ? [{from: today, to: today}] : []}, now: toIso(now)};
        const preview = (startToday) => previewSave({...schedule, assigneeIds: [], startToday}, context);
        const bringsToday = (startToday) =>
            preview(startToday).coming.some(({date, entries}) => date === today && entries[0].outcome === 'created');
        assert.equal(preview(false).canStartToday, bringsToday(true) && !bringsToday(false));
    }));

test('should stand where it stood once a clock that was set back returns', () =>
    holds(schedules, minutes, fc.integer({min: 1, max: 9000 * DAY}), fc.nat(9), (schedule, now, back, daysBehind) => {
        const rule = {...ruleOf(schedule, now - daysBehind * DAY), settledAt: toIso(now)};
        const rewound = {...followClock(rule, toIso(now - back)), settledAt: toIso(now - back)};

        assert.ok(rewound.nextRunAt <= slotAfter(rule, now - back));
        assert.deepEqual({...followClock(rewound, toIso(now)), settledAt: rule.settledAt}, rule);
    }));

test('should merge ranges into the same days, each of them once', () =>
    holds(fc.array(fc.tuple(fc.nat(30), fc.nat(8))), (spans) => {
        const dates = datesFrom('2027-02-15', 40);
        const ranges = spans.map(([start, length]) => ({from: dates[start], to: dates[start + length]}));
        assert.deepEqual(
            mergeRanges(ranges).flatMap((range) => datesFrom(range.from, countDays(range))),
            dates.filter((date) => isWithin(ranges, date)),
        );
    }));

test('should name public holidays, and know none in a year without data', () => {
    assert.deepEqual(
        ['2027-03-01', '2027-03-02', '2027-09-14', '2099-01-01'].map((date) => holidayOn(date)),
        ['삼일절', undefined, '추석', undefined],
    );
    assert.equal(holidayOn('2027-08-16', 'en'), 'Substitute holiday');
    assert.deepEqual(holidaysFrom('2027-02-07')[0], {from: '2027-02-07', to: '2027-02-09'});
});

test('should read a pasted list without its marks, and keep numbers that belong to the text', () => {
    assert.deepEqual(itemsOf('1. 출석\r\n\r\n - [ ] 채점 \n•청소\n② 마감\n3.5 hours\n-5 points\n'), [
        '출석',
        '채점',
        '청소',
        '마감',
        '3.5 hours',
        '-5 points',
    ]);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import * as time from '../time.js';

const holds = (...args) => fc.assert(fc.property(...args), {seed: 540, numRuns: 500});

const instants = fc.integer({min: Date.UTC(2000, 0, 1), max: Date.UTC(2099, 11, 1)});
const dates = instants.map(time.dateOf);

// The platform's own zone data is the judge.
const inSeoul = (locale, options) => new Intl.DateTimeFormat(locale, {timeZone: 'Asia/Seoul', ...options}).format;
const wallClock = inSeoul('sv', {dateStyle: 'short', timeStyle: 'short'});
const weekdayName = inSeoul('en', {weekday: 'short'});

test('should read an instant as Seoul’s calendar does', () =>
    holds(instants, (instant) => {
        const date = time.dateOf(instant);
        assert.equal(`${date} ${time.timeOf(time.toIso(instant))}`, wallClock(instant));
        assert.equal(time.monthOf(instant), wallClock(instant).slice(0, 7));
        assert.equal(['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'][time.weekdayOf(date)], weekdayName(instant));
    }));

test('should find the minute again from its date and time', () =>
    holds(instants, (instant) => {
        const found = time.instantAt(time.dateOf(instant), time.timeOf(instant));
        assert.equal(time.toMillis(found), instant - (instant % time.MINUTE));
    }));

test('should end each day one millisecond before the next begins', () =>
    holds(dates, (date) => {
        const [start, end] = [time.startOfDay(date), time.endOfDay(date)].map(time.toMillis);
        assert.deepEqual([start - 1, start, end, end + 1].map(time.dateOf), [
            time.addDays(date, -1),
            date,
            date,
            time.addDays(date, 1),
        ]);
    }));

test('should count back the days that were added', () =>
    holds(dates, fc.integer({min: -800, max: 800}), (date, days) => {
        assert.equal(time.daysBetween(date, time.addDays(date, days)), days);
    }));

test('should put each date in the week that runs from its Monday', () =>
    holds(dates, (date) => {
        const week = time.datesFrom(time.mondayOf(date), 7);
        assert.deepEqual(week.map(time.weekdayOf), time.WEEKDAYS_MONDAY_FIRST);
        assert.ok(week.includes(date));
    }));

test('should step through months across years', () =>
    holds(dates, fc.integer({min: -30, max: 30}), (date, count) => {
        const number = (month) => month.slice(0, 4) * 12 + Number(month.slice(5, 7));
        assert.equal(number(time.addMonths(date.slice(0, 7), count)) - number(date), count);
    }));

test('should know leap days', () => {
    assert.deepEqual(
        ['2027-02-28', '2028-02-28'].map((date) => time.addDays(date, 1)),
        ['2027-03-01', '2028-02-29'],
    );
});

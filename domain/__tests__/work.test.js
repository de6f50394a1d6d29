import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {seoul, seoulIso} from '../../testing/academy.js';
import {worked} from '../../testing/work.js';
import {HOUR, toIso} from '../time.js';
import {isForgotten, requireFreeTime, workedMinutes} from '../work.js';

const DAY = '2027-02-10';
const NOW = seoulIso('2027-03-01 08:00');

test('should refuse a record exactly when it shares an hour with one that was taken', () => {
    const at = (hour) => toIso(seoul(`${DAY} 00:00`) + hour * HOUR);
    const spans = fc.array(fc.tuple(fc.nat(48), fc.integer({min: 1, max: 8})), {maxLength: 20});
    const property = fc.property(spans, (tries) => {
        const [taken, busyHours] = [[], new Set()];
        for (const [start, length] of tries) {
            const record = {clockIn: at(start), clockOut: at(start + length)};
            const hours = Array.from({length}, (_, index) => start + index);
            if (hours.some((hour) => busyHours.has(hour))) {
                assert.throws(() => requireFreeTime(record, taken, NOW), {code: 'record_overlaps'});
            } else {
                requireFreeTime(record, taken, NOW);
                taken.push(record);
                hours.forEach((hour) => busyHours.add(hour));
            }
        }
    });
    fc.assert(property, {seed: 1, numRuns: 300});
});

test('should name the first free minute after a clock-out with seconds', () => {
    assert.throws(() => requireFreeTime(worked(DAY, '16:00', '17:00'), [worked(DAY, '14:00', '16:00:30')], NOW), {
        message: `This overlaps the record of ${DAY} 14:00–16:01.`,
    });
});

test('should count whole minutes, less the break', () => {
    assert.equal(workedMinutes(worked(DAY, '14:00:40', '16:00:39', {breakMinutes: 30})), 89);
    assert.equal(workedMinutes({clockIn: NOW, clockOut: null, breakMinutes: 30}), 0);
});

test('should call a clock-out forgotten once the night is over, not at midnight', () => {
    const open = (time) => ({date: DAY, clockIn: seoulIso(`${DAY} ${time}`), clockOut: null});
    assert.equal(isForgotten(open('09:00'), seoul('2027-02-11 00:30')), false);
    assert.equal(isForgotten(open('21:00'), seoul('2027-02-11 05:01')), true);
    assert.equal(isForgotten(open('01:00'), seoul('2027-02-11 01:01')), true);
    assert.equal(isForgotten({date: DAY, ...worked(DAY, '14:00', '16:00')}, NOW), false);
});

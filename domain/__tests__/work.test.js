import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {seoul, seoulIso} from '../../testing/academy.js';
import {worked} from '../../testing/work.js';
import {MOST_SELECTED} from '../inputs/work.js';
import {LIMITS} from '../limits.js';
import {HOUR, toIso} from '../time.js';
import {approvalOf, cutShort, isForgotten, requireFreeTime, requireSoundRecord, workedMinutes} from '../work.js';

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

test('should count the minutes that are shown, whatever seconds hide behind them', () => {
    const second = fc.nat(59).map((count) => String(count).padStart(2, '0'));
    const property = fc.property(second, second, (first, last) => {
        const clocked = worked(DAY, `14:00:${first}`, `19:00:${last}`, {breakMinutes: 30});
        assert.equal(workedMinutes(clocked), 270);
        requireFreeTime(worked(DAY, '13:00', '14:00'), [clocked], NOW);
        requireFreeTime(worked(DAY, '19:00', '20:00'), [clocked], NOW);
        assert.throws(() => requireFreeTime(worked(DAY, '18:59', '20:00'), [clocked], NOW), {
            message: `This overlaps the record of ${DAY} 14:00–19:00.`,
        });
    });
    fc.assert(property, {seed: 1});
    assert.equal(workedMinutes({clockIn: NOW, clockOut: null, breakMinutes: 30}), 0);
});

test('should cut any running record short to a sound one', () => {
    const property = fc.property(fc.nat(72 * HOUR), fc.nat(1440), (age, breakMinutes) => {
        const running = {clockIn: toIso(Date.parse(NOW) - age), clockOut: null, breakMinutes};
        requireSoundRecord({...running, ...cutShort(running, NOW), approved: true}, NOW);
    });
    fc.assert(property, {seed: 1, examples: [[0, 0]]});
});

test('should call a clock-out forgotten once the night is over, not at midnight', () => {
    const open = (time) => ({date: DAY, clockIn: seoulIso(`${DAY} ${time}`), clockOut: null});
    assert.equal(isForgotten(open('09:00'), seoul('2027-02-11 00:30')), false);
    assert.equal(isForgotten(open('21:00'), seoul('2027-02-11 05:01')), true);
    assert.equal(isForgotten(open('01:00'), seoul('2027-02-11 01:01')), true);
    assert.equal(isForgotten({date: DAY, ...worked(DAY, '14:00', '16:00')}, NOW), false);
});

test('should fit the largest selection into one request', () => {
    const record = worked(DAY, '00:00', '23:59', {breakMinutes: 1000});
    const approval = approvalOf(Array.from({length: MOST_SELECTED}, () => ({...record, id: randomUUID()})));
    assert.equal(approval.ids.length, MOST_SELECTED);
    assert.ok(JSON.stringify(approval).length < LIMITS.jsonBytes);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {LIMITS} from '../limits.js';
import {FROM_THE_START} from '../members.js';
import {amountsOf, calculatedGross, calculateLine, editLine, withholding} from '../pay.js';
import {MINUTE} from '../time.js';

const holds = (...parts) => fc.assert(fc.property(...parts), {seed: 1, numRuns: 1000});

const won = fc.integer({min: 0, max: LIMITS.won});
const minutes = fc.integer({min: 0, max: 32 * 24 * 60});
const hourly = (payAmount, worked) => ({
    payType: 'hourly',
    payAmount,
    minutes: worked,
    adjustment: 0,
    typedDeductions: null,
    note: '',
});

test('should give the known amounts', () => {
    assert.equal(calculatedGross(hourly(15_000, 130)), 32_500);
    assert.equal(calculatedGross(hourly(10_030, 3)), 502);
    assert.equal(calculatedGross({payType: 'monthly', payAmount: 2_500_000, minutes: 0}), 2_500_000);
    assert.deepEqual([150_000, 303, 304, 0].map(withholding), [4950, 0, 10, 0]);
});

test('should be within half a won of the exact hourly pay', () =>
    holds(won, minutes, (rate, worked) => {
        const sixtieths = BigInt(calculatedGross(hourly(rate, worked))) * 60n - BigInt(rate) * BigInt(worked);
        return sixtieths > -30n && sixtieths <= 30n;
    }));

test('should withhold the largest multiple of 10 that is not over 3.3%', () =>
    holds(won, minutes, (rate, worked) => {
        const {gross, deductions, net} = amountsOf(hourly(rate, worked));
        const thousandths = BigInt(gross) * 33n - BigInt(deductions) * 1000n;
        return deductions % 10 === 0 && thousandths >= 0n && thousandths < 10_000n && net + deductions === gross;
    }));

test('should pay approved minutes the same however they are split into records', () => {
    const part = fc.record({length: fc.integer({min: 1, max: 600}), breakMinutes: fc.nat(120), approved: fc.boolean()});
    holds(won, fc.array(part), (payAmount, parts) => {
        const records = parts.map(({length, ...rest}) => ({
            clockIn: MINUTE,
            clockOut: (1 + length + rest.breakMinutes) * MINUTE,
            ...rest,
        }));
        const line = calculateLine('2027-02', records, [{fromMonth: FROM_THE_START, payType: 'hourly', payAmount}]);
        const total = parts.reduce((sum, {length, approved}) => sum + (approved ? length : 0), 0);
        assert.equal(calculatedGross(line), calculatedGross(hourly(payAmount, total)));
        assert.equal(line.excludedRecords, parts.filter(({approved}) => !approved).length);
    });
});

test('should move an edited gross by what the hours change, and never below zero', () =>
    holds(fc.nat(100_000), minutes, minutes, won, (rate, before, after, gross) => {
        const entered = editLine(hourly(rate, before), {gross});
        assert.equal(amountsOf({...hourly(rate, before), ...entered}).gross, gross);

        const later = amountsOf({...hourly(rate, after), ...entered});
        const change = calculatedGross(hourly(rate, after)) - calculatedGross(hourly(rate, before));
        assert.equal(later.gross, Math.max(0, gross + change));
        assert.equal(later.calculatedGross + later.adjustment, later.gross);
    }));

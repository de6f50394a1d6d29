import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {FROM_THE_START, hasAccountNumber, maskBankAccount, rateIn} from '../members.js';
import {addMonths} from '../time.js';

const SEEDED = {seed: 7};

test('should pick the latest rate that has begun, in whatever order they come', () => {
    const offset = fc.integer({min: -30, max: 30});
    const monthAt = (count) => addMonths('2027-03', count);
    fc.assert(
        fc.property(fc.uniqueArray(offset), offset, (starts, asked) => {
            const rates = starts.map((start) => ({fromMonth: monthAt(start), start}));
            const latest = Math.max(...starts.filter((start) => start <= asked));
            assert.equal(
                rateIn([...rates, {fromMonth: FROM_THE_START, start: -Infinity}], monthAt(asked)).start,
                latest,
            );
        }),
        SEEDED,
    );
    assert.equal(rateIn([{fromMonth: '2027-04'}], '2027-03'), undefined);
});

test('should leave only the last four digits of an account, however it is grouped', () => {
    const digit = fc.tuple(fc.nat(9), fc.constantFrom('', '', '-', ' ', '.'));
    fc.assert(
        fc.property(fc.array(digit, {minLength: 8, maxLength: 20}), (digits) => {
            const hidden = digits.map(([value, gap], index) => [index < digits.length - 4 ? '*' : value, gap]);
            assert.equal(maskBankAccount(`신한 ${digits.flat().join('')}`), `신한 ${hidden.flat().join('')}`);
        }),
        SEEDED,
    );
    assert.equal(maskBankAccount('１２３４５６７８９'), '*****6789');
});

test('should take the last digits from the account’s number, and not from a note beside it', () => {
    assert.equal(maskBankAccount('110-987-654321/2월부터'), '***-***-**4321/2월부터');
    for (const note of [
        '(2월부터)',
        '2월부터',
        '/ 2027년 2월 10일부터',
        '3/1부터',
        '2027.3.1부터',
        '2027.02~',
        '(2027-02-01부터)',
        '2번 계좌',
        '3.3% 공제',
        '(from 1 Feb)',
        '월급통장',
    ])
        for (const gap of ['-', ' ', ' – ', '\u202D']) {
            const typed = `신한 ${['110', '987', '654321'].join(gap)} ${note}`;
            assert.ok(hasAccountNumber(typed), typed);
            assert.equal(maskBankAccount(typed), `신한 ${['***', '***', '**4321'].join(gap)} ${note}`);
        }
    for (const typed of ['110-987-654321 (010-1234-5678)', '110-987-654321 010-1234-5678', '123-4567 (2월부터)'])
        assert.equal(hasAccountNumber(typed), false, typed);
});

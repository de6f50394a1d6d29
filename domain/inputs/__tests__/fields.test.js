import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import * as z from 'zod';
import {joinInput, memberInput, serverAddress} from '../accounts.js';
import {checkInput} from '../check.js';
import {clearable, date, email, filled, instant, month, text, timeOfDay, wholeNumber, won} from '../fields.js';
import {formatPhone, phone} from '../phone.js';
import {taskInput} from '../tasks.js';

const SEEDED = {seed: 7};
const {code, password} = joinInput.shape;

/** The clean value, or `!` and the code of the refusal. */
const read = (schema, value) => {
    try {
        return checkInput(z.object({value: schema}), {value}).value;
    } catch (error) {
        return `!${error.details.fields.value.code}`;
    }
};

const fullWidth = (value) => value.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
const copied = (value) => `\u202D${value}\u202C`;

/** By field: its schema, then each result followed by inputs that give it. */
const CASES = {
    'an e-mail address': [
        email(),
        [
            'kim@example.com',
            ' Kim@Example.COM\n',
            'kim @example. com',
            fullWidth('kim@example.com'),
            'kim@example.com\u200B',
        ],
        ['!bad_email', 'kim', 'kim@example', 'kim lee@example.com', 'a@example.com, b@example.com', '김@example.com'],
        ['!required', '', '  ', null, undefined],
    ],
    'a phone number': [
        phone(),
        ['+821012345678', '010-1234-5678', '01012345678', '+82 10 1234 5678', '+82 010-1234-5678', '010.1234.5678'],
        ['+821012345678', '(010) 1234–5678', fullWidth('010-1234-5678'), copied('010\u20111234\u20115678')],
        ['+8223456789', '02-345-6789'],
        ['!bad_phone', '010-1234', 'call 010-1234-5678', '010-1234-5678, 010-8765-4321'],
    ],
    'a code': [
        code,
        ['AB3D9K', 'ab3d9k', ' AB3 D9K ', 'ab3-d9k', 'AB3\u2011D9K', fullWidth('ab3d9k'), copied('AB3D9K')],
        ['!bad_code', 'AB3D9', 'AB3D9KK', 'ㅁㅠ3ㅇ9ㅏ'],
    ],
    'an amount': [
        won(),
        [15000, 15000, '15000', '15,000', '15,000원', ' 15,000 원 ', '₩15,000', '￦15,000', fullWidth('15,000')],
        ['!bad_amount', '15.000', '1,5000', '1.5만', 15000.5, '1e4'],
        ['!too_small', -1, '-1'],
        ['!too_big', 1_000_000_001],
        ['!required', '', null],
    ],
    'a whole number': [
        wholeNumber(0, 100),
        [30, 30, ' 30 ', '030', fullWidth('30')],
        ['!invalid', '0x1e', '3e1', '30.5', 30.5, 'thirty'],
        ['!required', ''],
    ],
    'a title': [
        filled(3),
        ['출석부', ' 출석부\n', '출석부'.normalize('NFD')],
        ['가\n나', '가\r\n나'],
        ['😀😀😀', '😀😀😀'],
        ['!too_long', '출석부들'],
        ['!required', '', ' \t', '\u3164\u200B'],
        ['!bad_character', 'a\0', 'a\uD83D'],
    ],
    'text that can be cleared': [clearable(text()), [null, '', ' \n', null], [undefined, undefined]],
    'a password': [password, [' Pass word ', ' Pass word '], ['!too_short', '1234567']],
    'a date': [
        date(),
        ['2028-02-29', ' 2028-02-29'],
        ['!bad_date', '2027-02-29', '01/02/2027', '1999-12-31', '2100-01-01'],
    ],
    'a month': [month(), ['2027-03', '2027-03 '], ['!bad_month', '2027-13', '2027-00', '0000-01']],
    'a time of day': [timeOfDay(), ['09:00', '9:00', fullWidth('09:00')], ['!bad_time', '24:00', '9:5', '900']],
    'an instant': [
        instant(),
        [
            '2027-02-28T15:00:00.000Z',
            '2027-03-01T00:00+09:00',
            '2027-02-28T15:00:00Z',
            '2027-02-28T10:00:00.000000-05:00',
        ],
        ['!bad_instant', '2027-03-01', '2027-03-01T00:00:00', '2027-02-30T00:00:00Z', '2027-03-01T24:00:00Z'],
    ],
    'a bank account': [
        memberInput.shape.bankAccount,
        ['국민 123-45-678', ' 국민 123-45-678 '],
        ['!bad_account', '1234567', '***-***-**6789'],
    ],
    'a server’s address': [
        serverAddress(),
        [
            'https://academy.example.com',
            'Academy.Example.com ',
            'HTTPS://academy.example.com/app/',
            'academy.example.com?a',
        ],
        ['http://academy.example.com:8080', 'http://academy.example.com:8080/app/tasks'],
        ['http://192.168.0.12:4000', '192.168.0.12:4000', fullWidth('192.168.0.12:4000')],
        ['http://office.local', 'office.local'],
        ['http://[::1]:4000', '[::1]:4000'],
        ['https://172.32.0.1', '172.32.0.1'],
        ['https://10.0.0.1.example.com', '10.0.0.1.example.com'],
        ['!bad_address', 'ftp://example.com', 'my academy', 'kim@example.com', 'example..com', 'example.com:65536'],
    ],
};

for (const [name, [schema, ...rows]] of Object.entries(CASES)) {
    test(`should read ${name} as people type it`, () => {
        for (const [expected, ...inputs] of rows)
            for (const input of inputs) assert.equal(read(schema, input), expected, JSON.stringify(input));
    });
}

test('should give any value a result or a refusal at its field, and take its own result unchanged', () => {
    const value = fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'}), fc.string({unit: 'grapheme'}));
    for (const [schema] of Object.values(CASES)) {
        fc.assert(
            fc.property(value, (given) => {
                const result = read(schema, given);
                if (!/^![a-z_]+$/.test(result)) assert.equal(read(schema, result), result);
            }),
            SEEDED,
        );
    }
});

test('should read any amount with or without its commas', () => {
    fc.assert(
        fc.property(fc.nat(1_000_000_000), fc.constantFrom('', '원', ' won'), (amount, unit) => {
            for (const typed of [String(amount), amount.toLocaleString('en-US')])
                assert.equal(read(won(), typed + unit), amount);
        }),
        SEEDED,
    );
});

test('should read any mobile number the same in each spelling, and show it the Korean way', () => {
    const group = fc.integer({min: 2000, max: 9999});
    fc.assert(
        fc.property(
            group,
            group,
            fc.constantFrom('010', '+82 10', '+8210'),
            fc.constantFrom('', '-', ' ', '.'),
            (a, b, start, gap) => {
                assert.equal(formatPhone(read(phone(), [start, a, b].join(gap))), `010-${a}-${b}`);
            },
        ),
        SEEDED,
    );
});

test('should refuse a huge run of accents without normalizing it', (t) => {
    const normalize = t.mock.method(String.prototype, 'normalize');
    for (const [schema] of Object.values(CASES)) assert.match(read(schema, `a${'\u0301\u0316'.repeat(60_000)}`), /^!/);
    assert.equal(normalize.mock.callCount(), 0);
});

test('should name each bad field once, by its path', () => {
    assert.throws(() => checkInput(taskInput, {assigneeId: 'lee', dueAt: 5, subItems: [{text: 'Fine'}, {text: ' '}]}), {
        status: 400,
        message:
            'Check the input. title: This is required. dueAt: This value is not valid. subItems.1.text: This is required.',
    });
});

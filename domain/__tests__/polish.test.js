import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {hasSameNumbers, tidyUp} from '../polish.js';

const check = (...property) => fc.assert(fc.property(...property), {seed: 1, numRuns: 3000});

const PIECES = [
    ...' \n\t\u3000,.!?:()-*•ㆍㅇ~₩@',
    ...[
        '  ',
        ' ',
        ' ',
        '강사',
        '합니다',
        '원',
        '원장',
        '만',
        '부터',
        ' won',
        'math',
        'a',
        'kr',
        '0',
        '7',
        '500',
        '15000',
    ],
];
const messy = fc.array(fc.constantFrom(...PIECES), {maxLength: 24, size: 'max'}).map((pieces) => pieces.join(''));

for (const [typed, tidy] of [
    ['  수학  강사를\t모집합니다 .많은 지원 바랍니다!!!  ', '수학 강사를 모집합니다. 많은 지원 바랍니다!'],
    ['대상 :중등,고등 ( 내신 )', '대상: 중등, 고등 (내신)'],
    ['•경력 우대\n* 주차 가능\n-식사 제공\nㅇ 4대 보험', '- 경력 우대\n- 주차 가능\n- 식사 제공\n- 4대 보험'],
    ['• 업무\n    - 수업\n\t\t* 중등\n• 자격', '- 업무\n  - 수업\n    - 중등\n- 자격'],
    ['1. 업무\n   - 수업\n2. 자격', '1. 업무\n  - 수업\n2. 자격'],
    ['  - 수업\n  - 상담', '- 수업\n- 상담'],
    ['월 2800000원이고 식대는 100000원씩, 5000 원은 별도', '월 2,800,000원이고 식대는 100,000원씩, 5,000 원은 별도'],
    ['하나\n \n\n\n둘', '하나\n\n둘'],
    ['월 2500000원, 시급 15000~20000원부터', '월 2,500,000원, 시급 15,000~20,000원부터'],
    ['Pay is 30000 won,or ₩2500000 a month !', 'Pay is 30,000 won, or ₩2,500,000 a month!'],
]) {
    test(`should tidy ${JSON.stringify(typed)}`, () => assert.equal(tidyUp(typed), tidy));
}

for (const text of [
    '국.영.수 전임',
    '-5도',
    '*경력 무관',
    '2027 원어민 강사',
    '2027원생 모집',
    '월 2500만원',
    '1,2학년',
    '-----',
    '0.12345원',
]) {
    test(`should leave ${text} as it is`, () => assert.equal(tidyUp(text), text));
}

test('should change nothing the second time', () => {
    check(messy, (text) => assert.equal(tidyUp(tidyUp(text)), tidyUp(text)));
});

test('should never change the value of a number', () => {
    const values = (text) => text.match(/-?\d+(,\d{3}(?!\d))*([.:]\d+)?/g)?.map((number) => number.replaceAll(',', ''));
    check(messy, (text) => assert.deepEqual(values(tidyUp(text)), values(text)));
});

test('should keep every letter, in order', () => {
    const letters = (text) => text.replace(/[^가-힣a-z]/g, '');
    check(messy, (text) => assert.equal(letters(tidyUp(text)), letters(text)));
});

test('should leave phone numbers, times and 주3회 alone', () => {
    const kept = fc.constantFrom('010-1234-5678', '01012345678', '02.555.0123', '1588-1234', '14:00~22:00', '주3회');
    check(messy, kept, messy, (before, word, after) => assert.ok(tidyUp(`${before} ${word} ${after}`).includes(word)));
});

test('should keep an address whole and apart from its neighbours', () => {
    const address = fc.oneof(
        fc.webUrl({withQueryParameters: true}),
        fc.emailAddress(),
        fc.constant('example.kr/채용,공고?급여=15000원'),
    );
    check(messy, address, messy, (before, word, after) =>
        assert.ok(tidyUp(`${before} 문의 ${word} ${after}`).split(/\s/).includes(word)),
    );
});

test('should tell a changed, dropped, added or swapped number from a regrouped one', () => {
    const original = '주3회, 월 250만원, 시급 15000원';
    assert.ok(hasSameNumbers(original, '주 3회이며 월 250만 원, 시급은 15,000원입니다.'));
    for (const changed of [
        '주3회, 월 250만원, 시급 16000원',
        '주3회, 월 250원, 시급 15000원',
        '주3회, 월 250만원',
        '주3회, 월 250만원, 시급 15000원, 2명',
        '주15000회, 월 250만원, 시급 3원',
    ])
        assert.equal(hasSameNumbers(original, changed), false, changed);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {composeReply, withoutQuote} from '../replies.js';

const ownWords = (body) => withoutQuote({direction: 'in', channel: 'email', body});

const QUOTES = [
    '2027년 3월 1일 (월) 오후 4:00, 학원 <a@example.com>님이 작성:\n\n> 안내\n> 끝',
    '2027년 3월 1일 (월) 오후 4:00, 샘플 학원 이서연 선생님 <\na@example.com>님이 작성:\n안내',
    '> 2027. 3. 1. 오후 4:00, 학원 <a@example.com> 작성:\n>\n> 안내',
    'On Mon, 1 Mar 2027 at 16:00, Academy <a@example.com> wrote:\n> Notice',
    '-----Original Message-----\nFrom: "학원"<a@example.com>\n안내',
    '--------- 원본 메일 ---------\n보낸사람: 학원\n안내',
    '________________________________\n보낸 사람: 학원\n보낸 날짜: 2027년 3월 1일\n\n안내',
];

for (const quote of QUOTES) {
    test(`should set apart the quote ${JSON.stringify(quote)}, and not the files`, () => {
        const body = composeReply({text: `2027년 3월 2일에 갑니다\n${quote}`, files: ['a.pdf']}, []);
        assert.equal(ownWords(body), '2027년 3월 2일에 갑니다\n[a.pdf]');
        assert.ok(body.endsWith(quote));
    });
}

test('should keep what is written between and below quoted lines', () => {
    assert.equal(ownWords(`${QUOTES[0]}\n네\n> 오나요?\n갑니다`), '네\n갑니다');
});

test('should leave whole what only quotes, what merely looks like a quote, and a text', () => {
    for (const body of [QUOTES[0], '숙제 작성:\n끝냈습니다', 'From: 도윤 엄마\n감사합니다'])
        assert.equal(ownWords(body), body);
    assert.equal(withoutQuote({direction: 'in', channel: 'sms', body: '감사해요\n>_<'}), '감사해요\n>_<');
});

test('should leave out a subject only where the text opens with its whole words', () => {
    const bodyOf = (text) => composeReply({subject: '네', text, files: []}, []);
    assert.equal(bodyOf('네이버 메일 앱에서 보냈습니다.'), '네\n네이버 메일 앱에서 보냈습니다.');
    assert.equal(bodyOf('네, 알겠습니다.'), '네, 알겠습니다.');
});

test('should lose no word of the subject, the text or the files', () => {
    const words = fc.array(fc.constantFrom('결석', '네', '>', ' ', '\n', ...QUOTES)).map((parts) => parts.join(' '));
    const reply = fc.record({subject: words, text: words, files: fc.subarray(['a.pdf', '사진.jpg'])});
    const keepsAll = ({subject, text, files}) =>
        [subject, text, ...files]
            .join(' ')
            .split(/\s/)
            .every((word) => composeReply({subject, text, files}, []).includes(word));
    fc.assert(fc.property(reply, keepsAll), {seed: 1});
});

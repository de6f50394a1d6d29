import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {splitLinks} from '../links.js';

const linksIn = (text) => splitLinks(text).flatMap((part) => (part.isLink ? part.text : []));

test('should find addresses as people write them into a sentence', () => {
    for (const [text, ...links] of [
        ['https://example.com/a1에서 신청해 주세요', 'https://example.com/a1'],
        ['양식은https://example.com입니다', 'https://example.com'],
        ['자료(https://example.com/a?b=1&c=%20#d)를 보세요', 'https://example.com/a?b=1&c=%20#d'],
        ['https://example.com/w/수능_(시험) 참고', 'https://example.com/w/수능_(시험)'],
        ['https://example.com/a(필독)', 'https://example.com/a'],
        ['See https://example.com/Set_(maths).', 'https://example.com/Set_(maths)'],
        [
            'HTTP://example.com:8080/, then\n"https://example.org/b"!',
            'HTTP://example.com:8080/',
            'https://example.org/b',
        ],
        [
            'javascript:alert(1) file:///etc ftp://example.com tel:010 xhttp://example.com https:// http:/x www.example.com',
        ],
    ])
        assert.deepEqual(linksIn(text), links, text);
});

test('should lose no character, and link nothing but http and https', () => {
    const piece = fc.oneof(
        fc.constantFrom('https://', 'http://a', 'javascript:', '가', '(', ')', ']', '.', '/', ' '),
        fc.string(),
    );
    fc.assert(
        fc.property(fc.array(piece), (pieces) => {
            const text = pieces.join('');
            assert.equal(
                splitLinks(text)
                    .map((part) => part.text)
                    .join(''),
                text,
            );
            for (const link of linksIn(text)) assert.match(link, /^https?:\/\/[^\s"<>]+$/i);
        }),
        {seed: 13, numRuns: 1000},
    );
});

import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {describeError, ERRORS} from '@/domain/errors';
import en from '../en';
import ko from '../ko';

const ROOT = path.join(__dirname, '../..');

const flatten = (tree, prefix = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );

const valuesIn = (text) => [...new Set(text.match(/{\w+/g))].sort();
const shapeOf = (entries) => Object.fromEntries(entries.map(([key, text]) => [key, valuesIn(text)]));

const english = flatten(en)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_other$/, ''), text]);

it('should have each text in both languages, with the same values, and no plural suffix in Korean', () => {
    expect(shapeOf(flatten(ko))).toEqual(shapeOf(english));
});

it('should give each error a Korean text that needs no value that the English one lacks', () => {
    const wrong = Object.entries(ERRORS).filter(
        ([, [, inEnglish, inKorean]]) =>
            !/[가-힣]/.test(inKorean) || valuesIn(inKorean).some((name) => !inEnglish.includes(name)),
    );
    expect(wrong).toEqual([]);
});

it('should have a text for every key that the app names', () => {
    const sources = ['app', 'components', 'helpers', 'services', 'stores'].flatMap((folder) =>
        readdirSync(path.join(ROOT, folder), {recursive: true})
            .filter((file) => /\.jsx?$/.test(file))
            .map((file) => readFileSync(path.join(ROOT, folder, file), 'utf8')),
    );
    const named = sources.flatMap((source) => [...source.matchAll(/\bt\('([\w.]+)'/g)].map(([, key]) => key));
    expect(named.length).toBeGreaterThan(100);
    expect(named.filter((key) => !english.some(([known]) => known === key || known.startsWith(`${key}.`)))).toEqual([]);
});

const KOREAN_TEXTS = [...flatten(ko), ...Object.entries(ERRORS).map(([code, [, , text]]) => [code, text])];
const ENGLISH_TEXTS = [...flatten(en), ...Object.entries(ERRORS).map(([code, [, text]]) => [code, text])];
const matching = (texts, pattern) => texts.filter(([, text]) => pattern.test(text));

it.each([
    ['a particle with both its forms', /\(으\)로|\(이\)|[은는이가을를과와][(/][은는이가을를과와](\)|\s)/],
    // `who` always ends in 님, and `amount` in 원.
    ['a particle that depends on how a value ends', /(?<!who}|amount})}[’”]?(으?로|[은는이가을를과와])(\s|[.,]|$)/],
    ['another range sign than "~", or spaces around it', /[–∼～]| ~|~ /],
    ['another word for 업무 보낼 시간', /도착 시[간각]/],
    ['another word for 미보고, 지연 보고 or 기한 내 보고', /놓침|늦게 보고|제때 보고/],
    ['another word for 오늘 진행 현황', /오늘의 진행/],
    ['another word for 밀린 업무 or its 삭제', /지난 날짜 미완료|밀림|밀린 업무\S* 정리/],
    ['another word for 입사일, 초대 중 or 퇴직', /합류|초대함|퇴사/],
    ['another word for 업무, 보완 요청 or 학부모', /작업|태스크|반려|재작업|보호자/],
])('should have no Korean text with %s', (_fault, pattern) => expect(matching(KOREAN_TEXTS, pattern)).toEqual([]));

it('should write each English range with "–" and no spaces', () =>
    expect(matching(ENGLISH_TEXTS, /~| –|– /)).toEqual([]));

it('should write an amount with separators, and a year without', () => {
    expect(describeError('too_big', {max: 5000})).toContain('5,000');
    expect(describeError('bad_date', {first: 2000, last: 2099})).toContain('from 2000 to 2099');
});

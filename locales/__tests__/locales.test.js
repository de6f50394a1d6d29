import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ERRORS} from '@/domain/errors';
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

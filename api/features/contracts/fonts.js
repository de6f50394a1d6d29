/** The fonts of the backend's PDF, and which of them prints what. */
import {createRequire} from 'node:module';
import {openSync} from 'fontkit';

const noto = (family, weight = '400Regular') =>
    `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`;

/** In the order in which they are tried. DejaVu has the other alphabets, and most signs. */
export const REGULAR = [
    noto('Noto Sans KR'),
    noto('Noto Emoji'),
    'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    noto('Noto Sans Thai'),
    noto('Noto Sans SC'),
];

/** Only the document's own wording is bold. */
export const BOLD = [noto('Noto Sans KR', '700Bold')];

const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}](?: ?[\p{sc=Arabic}\p{sc=Hebrew}\p{M}])*/u;
// A right-to-left phrase, a word, or any other character with its marks.
const WORDS = new RegExp(String.raw`${RIGHT_TO_LEFT.source}|[\p{L}\p{M}]+|.\p{M}*`, 'gu');

export const pathOf = (font) => createRequire(import.meta.url).resolve(font);

const opened = {};
const open = (font) => (opened[font] ??= openSync(pathOf(font)));

const fontFor = (text, fonts) =>
    fonts.find((font) => [...text].every((character) => open(font).hasGlyphForCodePoint(character.codePointAt(0))));

/** A line as `{font, text, isRightToLeft}` runs. A word stays in one font where any has all of it. */
export const runsOf = (line, fonts) => {
    const runs = [];
    const pieces = (line.match(WORDS) ?? []).flatMap((word) => (fontFor(word, fonts) ? [word] : [...word]));
    for (const text of pieces) {
        const run = {font: fontFor(text, fonts), text, isRightToLeft: RIGHT_TO_LEFT.test(text)};
        const last = runs.at(-1);
        if (last?.font === run.font && last.isRightToLeft === run.isRightToLeft) last.text += text;
        else runs.push(run);
    }
    return runs;
};

/** At a size of one point, before kerning. */
export const widthOf = (text, fonts) =>
    runsOf(text, fonts).reduce((sum, run) => {
        const font = open(run.font);
        const units = font.glyphsForString(run.text).reduce((total, glyph) => total + glyph.advanceWidth, 0);
        return sum + units / font.unitsPerEm;
    }, 0);

/** Every code point that a regular font has, as a hexadecimal range a line. */
export const describeCoverage = () => {
    const listed = new Set(REGULAR.flatMap((font) => open(font).characterSet));
    const points = [...listed].filter((point) => fontFor(String.fromCodePoint(point), REGULAR)).sort((a, b) => a - b);
    const starts = points.filter((point, index) => points[index - 1] !== point - 1);
    const ends = points.filter((point, index) => points[index + 1] !== point + 1);
    return starts.map((start, index) => `${start.toString(16)}-${ends[index].toString(16)}\n`).join('');
};

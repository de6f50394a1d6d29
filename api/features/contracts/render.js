import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import {CONTRACT_PAGE} from '../../../domain/contracts.js';

const {width, height, margin} = CONTRACT_PAGE;
const LEADING = 1.6;
const LABEL_WIDTH = 100;
const ROOM_FOR_CLAUSE = 60;
const ROOM_FOR_PARTIES = 140;

const STYLES = {
    title: {weight: 'bold', size: 22, isCentred: true},
    heading: {weight: 'bold', size: 11.5},
    label: {weight: 'bold', size: 10.5},
    body: {weight: 'regular', size: 10.5},
};

const readFont = (weight) =>
    readFile(
        createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans-kr/${weight}/NotoSansKR_${weight}.ttf`),
    );

let loading;
const loadTools = () => (loading ??= Promise.all([import('pdfkit'), readFont('400Regular'), readFont('700Bold')]));

/** A visible character that the font lacks is spelled as its code point, so that nothing is silently lost. */
const printable = (text, font) =>
    text
        .replace(/[\v\f\u0085\u2028\u2029]/g, '\n')
        .replace(/[^\S\n]/g, ' ')
        .replace(/[^\n]/gu, (character) => {
            if (/[\p{Default_Ignorable_Code_Point}\p{Cc}]/u.test(character)) return '';
            const point = character.codePointAt(0);
            return font.hasGlyphForCodePoint(point)
                ? character
                : `[U+${point.toString(16).toUpperCase().padStart(4, '0')}]`;
        });

/**
 * Breaks between words, and inside one that is wider than a line. pdfkit's own wrapping takes
 * seconds over a few thousand letters without a space.
 */
const wrap = (paragraph, room, widthOf) => {
    const lines = [''];
    let used = 0;
    const add = (piece) => {
        if (used && used + widthOf(piece.trimEnd()) > room) {
            lines.push('');
            used = 0;
        }
        lines[lines.length - 1] += piece;
        used += widthOf(piece);
    };
    for (const word of paragraph.split(/(?<= )/)) (widthOf(word) > room ? [...word] : [word]).forEach(add);
    return lines.map((line) => line.trimEnd());
};

const draw = (pdf, {title, opening, clauses, closing, parties}) => {
    let top = margin;
    const skip = (points, roomNeeded = 0) => {
        top += points;
        if (top + roomNeeded <= height - margin) return;
        pdf.addPage();
        top = margin;
    };
    const write = (style, text, left = margin) => {
        const {weight, size, isCentred} = STYLES[style];
        // pdfkit has no public way to a font's glyphs.
        const {font} = pdf.font(weight, size)._font;
        const widthOf = (piece) =>
            (font.glyphsForString(piece).reduce((sum, glyph) => sum + glyph.advanceWidth, 0) * size) / font.unitsPerEm;
        const paragraphs = printable(text, font).split('\n');
        for (const line of paragraphs.flatMap((paragraph) => wrap(paragraph, width - margin - left, widthOf))) {
            skip(0, size * LEADING);
            pdf.text(line, isCentred ? (width - widthOf(line)) / 2 : left, top, {lineBreak: false});
            top += size * LEADING;
        }
    };

    write('title', title);
    skip(20);
    write('body', opening);
    for (const {heading, body} of clauses) {
        skip(14, ROOM_FOR_CLAUSE);
        write('heading', heading);
        write('body', body);
    }
    skip(20, ROOM_FOR_PARTIES);
    write('body', closing);
    skip(14);
    pdf.moveTo(margin, top)
        .lineTo(width - margin, top)
        .lineWidth(0.5)
        .stroke();
    skip(8);
    for (const {label, name} of parties) {
        skip(4, 20);
        const rowTop = top;
        write('label', label);
        top = rowTop;
        write('body', name, margin + LABEL_WIDTH);
    }
};

const numberPages = (pdf) => {
    const {count} = pdf.bufferedPageRange();
    for (let index = 0; index < count; index += 1) {
        const label = `${index + 1} / ${count}`;
        pdf.switchToPage(index);
        pdf.font('regular', 9);
        pdf.text(label, (width - pdf.widthOfString(label)) / 2, height - margin * 0.7, {lineBreak: false});
    }
};

/** The bytes of a PDF of a contract's description. */
export const renderContract = async (content) => {
    const [{PDFDocument}, regular, bold] = await loadTools();
    const pdf = new PDFDocument({
        size: [width, height],
        font: null,
        bufferPages: true,
        lang: content.language,
        info: {Title: content.title},
    });
    pdf.registerFont('regular', regular).registerFont('bold', bold);
    draw(pdf, content);
    numberPages(pdf);
    pdf.end();
    return buffer(pdf);
};

import {buffer} from 'node:stream/consumers';
import {PDFDocument} from 'pdfkit';
import {CONTRACT_PAGE, describeContract} from '../../../domain/contracts.js';
import {BOLD, pathOf, REGULAR, runsOf, widthOf} from './fonts.js';
import {plainText} from './printable.js';

const {width, height, margin} = CONTRACT_PAGE;
const LEADING = 1.6;
const BASELINE = 1.16;
const LABEL_WIDTH = 100;
const ROOM_FOR_CLAUSE = 60;
const ROOM_FOR_PARTIES = 140;

const STYLES = {
    title: {fonts: BOLD, size: 22, isCentred: true},
    heading: {fonts: BOLD, size: 11.5},
    label: {fonts: BOLD, size: 10.5},
    body: {fonts: REGULAR, size: 10.5},
};

/**
 * Breaks between words, and inside one that is wider than a line. pdfkit's own wrapping takes
 * seconds over a few thousand letters without a space.
 */
const wrap = (paragraph, room, measure) => {
    const lines = [''];
    let used = 0;
    const add = (piece) => {
        if (used && used + measure(piece.trimEnd()) > room) {
            lines.push('');
            used = 0;
        }
        lines[lines.length - 1] += piece;
        used += measure(piece);
    };
    for (const word of paragraph.split(/(?<= )/)) (measure(word) > room ? [...word] : [word]).forEach(add);
    return lines.map((line) => line.trimEnd());
};

const drawLine = (pdf, {fonts, size}, line, left, top) => {
    let x = left;
    for (const {font, text, isRightToLeft} of runsOf(line, fonts)) {
        // With `features`, pdfkit lays a run out whole. Word by word, it would put the words left to right.
        const options = {lineBreak: false, baseline: 'alphabetic', features: isRightToLeft ? [] : undefined};
        pdf.font(font, size).text(text, x, top + size * BASELINE, options);
        x += pdf.widthOfString(text, options);
    }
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
        const {fonts, size, isCentred} = STYLES[style];
        const measure = (piece) => widthOf(piece, fonts) * size;
        const paragraphs = plainText(text).split('\n');
        for (const line of paragraphs.flatMap((paragraph) => wrap(paragraph, width - margin - left, measure))) {
            skip(0, size * LEADING);
            drawLine(pdf, STYLES[style], line, isCentred ? (width - measure(line)) / 2 : left, top);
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
        pdf.font(REGULAR[0], 9);
        pdf.text(label, (width - pdf.widthOfString(label)) / 2, height - margin * 0.7, {lineBreak: false});
    }
};

/** The bytes of a PDF of a contract's description. */
export const renderContent = (content) => {
    const pdf = new PDFDocument({
        size: [width, height],
        font: null,
        bufferPages: true,
        lang: content.language,
        info: {Title: content.title},
    });
    for (const font of [...REGULAR, ...BOLD]) pdf.registerFont(font, pathOf(font));
    draw(pdf, content);
    numberPages(pdf);
    pdf.end();
    return buffer(pdf);
};

/** It can take a second, so it runs in a side process. */
const renderContract = (contract) => renderContent(describeContract(contract));

export default renderContract;

import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {originOf} from './mailOrigin.js';

/** Our mail's Message-ID is its delivery's id at the sender's domain. */
const OWN_ID = /<([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})@/g;
const MOST_REFERENCES = 50;
const PIECE_BYTES = 64 * 1024;
// Names of CP949 that mailparser does not know, in a Content-Type or an encoded word.
const OTHER_CP949 = /(charset="?|=\?)(?:x-windows-949|uhc)\b/gi;

const line = {leadingLineBreaks: 1, trailingLineBreaks: 1};
const HTML_AS_TEXT = {
    wordwrap: false,
    // Not only <body>: a mail's parts are joined one after another.
    baseElements: {selectors: []},
    limits: {maxInputLength: 4_000_000, maxDepth: 200},
    selectors: [
        {selector: 'a', options: {hideLinkHrefIfSameAsText: true}},
        {selector: 'img', format: 'skip'},
        {selector: 'img[src^="data:"]', format: 'inlineString', options: {string: '[image]'}},
        {selector: 'title', format: 'skip'},
        {selector: 'style', format: 'skip'},
        ...['p', 'td', 'th', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
            selector,
            format: 'block',
            options: line,
        })),
    ],
};

const idsIn = (...texts) => [...texts.flat().join(' ').matchAll(OWN_ID)].map((match) => match[1]);

/** Whole lines, a turn of the event loop at a time, so that a large mail holds up no request. */
async function* piecesOf(source) {
    for (let start = 0, end; start < source.length; start = end) {
        end = source.indexOf('\n', start + PIECE_BYTES) + 1 || source.length;
        yield Buffer.from(source.toString('latin1', start, end).replace(OTHER_CP949, '$1cp949'), 'latin1');
        await nextTurn();
    }
}

/** mailparser's `html` also holds the plain parts that have no HTML twin, while its `text` can lack the HTML ones. */
const parse = async (source) => {
    const [{simpleParser}, {convert}] = await Promise.all([import('mailparser'), import('html-to-text')]);
    const options = {keepDeliveryStatus: true, keepCidLinks: true, skipTextLinks: true, skipHtmlToText: true};
    const mail = await simpleParser(Readable.from(piecesOf(source)), options);
    const html = (mail.html || '').replace(/;base64,[^"'>]*/g, '');
    return {...mail, text: convert(html, HTML_AS_TEXT).trim() || (mail.text ?? '')};
};

/**
 * A raw mail as an inbox item: a reply `{key, from, subject, text, files, answers}`, where `answers` are the
 * deliveries that it names, nearest first; a bounce `{key, bounced}`; or null for whatever else no person wrote.
 */
export const readMail = async (source, {isCut = false} = {}) => {
    const mail = await parse(source);
    const from = mail.from?.value[0]?.address?.toLowerCase();
    const key = mail.messageId ? `${from} ${mail.messageId}` : source;
    const {origin, report} = originOf(mail, source);

    if (origin !== 'person') {
        const [bounced] = origin === 'bounce' ? idsIn(mail.inReplyTo, mail.references, report) : [];
        return bounced ? {key, bounced} : null;
    }
    return {
        key,
        from,
        subject: mail.subject,
        text: mail.text,
        files: [...mail.attachments.map((part) => part.filename ?? part.contentType), ...(isCut ? ['…'] : [])],
        answers: idsIn(mail.references, mail.inReplyTo).reverse().slice(0, MOST_REFERENCES),
    };
};

/** How a parent's reply is put together, and where it quotes what it answers. */

// "On …, X wrote:" or "2027년 …, X님이 작성:", which a mail program may have wrapped.
const WROTE = String.raw`(?:On |\d{4}[년.]).{0,60}\d:\d\d.{0,300}(?:\n(?!On |\d{4}|> ).{0,300})?(?:wrote|작성):[ \t]*$`;
/** Lines marked with ">", which words of the parent's own may follow. */
const MARKED_QUOTE = new RegExp(String.raw`^(?:${WROTE}\s{1,10})?(?:>.*\n?)+`, 'gm');
/** The heading of a quote that runs to the end. */
const QUOTE_HEADING = new RegExp(
    String.raw`^(?:${WROTE}|-{3,20} ?(?:Original Message|원본 ?(?:이?메일|메시지)) ?-{3}|(?:[_-]{10,80}\s{1,10})?(?:From|보낸 ?사람) ?:.*\n(?:Sent|Date|To|보낸 ?날짜|날짜|받는 ?사람) ?:)`,
    'im',
);
const ANSWER_PREFIX = /^(?:\[?(?:re|fwd?|답장|회신|전달)(?:\[\d+\])? ?[:\]] ?)+/i;

/** A message's body without what it quotes, or all of one that only quotes. Only mail that comes in has quotes. */
export const withoutQuote = ({direction, channel, body}) =>
    (direction === 'in' && channel === 'email' && body.replace(MARKED_QUOTE, '').split(QUOTE_HEADING, 1)[0].trim()) ||
    body;

const oneLine = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

const opensWith = (text, words) => text.startsWith(words) && !/^[\p{L}\p{N}]/u.test(text.slice(words.length));

/** The subject, unless it is one of `ourSubjects`; the words; the files' names; and last the quote. */
export const composeReply = ({subject = '', text, files}, ourSubjects) => {
    const topic = oneLine(subject).replace(ANSWER_PREFIX, '');
    const isNews = !ourSubjects.map(oneLine).includes(topic) && !opensWith(oneLine(text), topic);
    const starts = [MARKED_QUOTE, QUOTE_HEADING].map((quote) => text.search(quote)).filter((start) => start >= 0);
    const end = Math.min(text.length, ...starts);
    const own = [isNews && topic, text.slice(0, end).trim(), ...files.map((name) => `[${name}]`)];
    return `${own.filter(Boolean).join('\n')}\n\n${text.slice(end)}`.trim() || subject;
};

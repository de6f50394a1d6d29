/** The basic tidy-up: spacing, punctuation, bullets and won amounts. It rewords nothing. */

/** A word that holds a web or e-mail address, with the spaces that set it apart. */
const ADDRESS = /( ?(?<!\S)(?=\S*(?:@|:\/\/|\w\.[a-z]{2}))\S+ ?)/i;

// A hyphen before a digit may be a minus, and a star before a word marks a footnote.
const BULLET = /^(?:[•·ㆍ◦▪●] ?|[-*ㅇ] |-(?=[가-힣A-Za-z]))(?=[가-힣A-Za-z\d([])/;

// 원 also starts words, such as 원장 and 원어민. After a space, only a particle tells that it does not.
const PARTICLE = '[이입인은을에의씩]|[과도](?![가-힣])|으로|부터|까지|정도';
const WON = `(?:원(?!장|어민|생|서|격)| 원(?![가-힣])| 원(?=${PARTICLE})| won\\b)`;
const AMOUNT = new RegExp(`(?<![\\w.,:-])[1-9]\\d{3,}(?=(?: ?~ ?[\\d,]+)?${WON})|(?<=₩)[1-9]\\d{3,}(?![\\d,])`, 'g');

const RULES = [
    [/\( /g, '('],
    [/ \)/g, ')'],
    [/(?<=[가-힣A-Za-z)]) (?=[,.!?]+(?:[ )가-힣]|$))/g, ''],
    [/(?<=[가-힣A-Za-z)])([,!?])\1+/g, '$1'],
    [/(?<=[가-힣)][,!?])(?=[가-힣A-Za-z])|(?<=[A-Za-z][,!?])(?=[가-힣])|(?<=[A-Za-z],)(?=[A-Za-z])/g, ' '],
    // Only at a sentence's end, since 국.영.수 is a list.
    [/(?<=[가-힣][다요]\.)(?=[가-힣])/g, ' '],
    [/(?<=[가-힣]) ?: ?(?=[가-힣A-Za-z\d₩])/g, ': '],
    [AMOUNT, (digits) => digits.replace(/\B(?=(?:\d{3})+$)/g, ',')],
];

const tidyWords = (words) => RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), words);

const tidyLine = (line) =>
    line
        .replace(/\s+/g, ' ')
        .trim()
        .replace(BULLET, '- ')
        .split(ADDRESS)
        .map((part, index) => (index % 2 ? part : tidyWords(part)))
        .join('');

const LIST_ITEM = /^(?:[-*•·ㆍ◦▪●○■□▶※①-⑳]|(?:\d{1,2}|[a-z가나다라마바사])[.)] )/;

const indentOf = (line) => /^\s*/.exec(line)[0].replaceAll('\t', '    ').length;

/** A list keeps its levels, at two spaces each. */
export const tidyUp = (text) => {
    const lines = text.split('\n').map((line) => ({indent: indentOf(line), words: tidyLine(line)}));
    const isItem = ({words}) => LIST_ITEM.test(words);
    const levels = [...new Set(lines.filter(isItem).map(({indent}) => indent))].sort((a, b) => a - b);
    return lines
        .map((line) => (isItem(line) ? '  '.repeat(levels.indexOf(line.indent)) : '') + line.words)
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .replace(/^\n+|\n+$/g, '');
};

const NUMBER = /\d+(?:,\d{3}(?!\d))*(?:\.\d+)?(?:[^\S\n]*[십백천만억]+)?/g;

const numbersIn = (text) => (text.normalize('NFKC').match(NUMBER) ?? []).map((number) => number.replace(/[,\s]/g, ''));

/** Whether two texts have the same numbers in the same order. `15000` is `15,000`, but `250` is not `250만`. */
export const hasSameNumbers = (a, b) => numbersIn(a).join(' ') === numbersIn(b).join(' ');

// Korean joins a particle to an address without a space, so Hangul belongs to it only where a new part begins.
const PIECE = /[/=#_+-][가-힣]+|_\([가-힣]+\)|[\w!#-'*-/:;=?@~]/.source;
// Brackets belong to it only in pairs.
const ADDRESS = new RegExp(`\\bhttps?:/(?=/[\\w가-힣])(?:${PIECE}|\\([\\w%.,-]*\\)|\\[\\w*\\])+`, 'gi');
const SENTENCE_MARKS = ".,;:!?'~";

const withoutPunctuation = (match) => {
    let end = match.length;
    while (SENTENCE_MARKS.includes(match[end - 1])) end -= 1;
    return match.slice(0, end);
};

/** A text in parts, each `{text, isLink}`. Only http and https addresses are links. */
export const splitLinks = (text) => {
    const parts = [];
    let start = 0;
    for (const {0: match, index} of text.matchAll(ADDRESS)) {
        const address = withoutPunctuation(match);
        parts.push({text: text.slice(start, index), isLink: false}, {text: address, isLink: true});
        start = index + address.length;
    }
    return [...parts, {text: text.slice(start), isLink: false}].filter((part) => part.text);
};

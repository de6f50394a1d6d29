// Korean joins a particle to an address without a space, so Hangul belongs to it only where a new part begins.
const ADDRESS = /\bhttps?:\/(?=\/[\w가-힣])(?:[/=#_+-][가-힣]+|[\w!#-/:;=?@[\]~])+/gi;
const SENTENCE_MARKS = ".,;:!?'";
const OPENERS = {')': '(', ']': '['};

/** Cuts at a bracket that was opened before the address, and then drops the marks that end a sentence. */
const withoutPunctuation = (match) => {
    const open = {'(': 0, '[': 0};
    let end = 0;
    for (; end < match.length; end += 1) {
        if (match[end] in open) open[match[end]] += 1;
        else if (match[end] in OPENERS && (open[OPENERS[match[end]]] -= 1) < 0) break;
    }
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

// A file name holds 255 bytes, and a character takes up to four.
const MOST_STEM_LENGTH = 60;

/** A name that every device can store, with its extension kept. */
export const storableName = (name) => {
    const [, stem, extension = ''] = name.replace(/[/\\]/g, '_').match(/^(.*?)(\.\w{1,8})?$/s);
    return [...stem].slice(0, MOST_STEM_LENGTH).join('') + extension;
};

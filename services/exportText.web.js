import {offer} from './remoteFiles';

// A file name holds 255 bytes, and a Hangul syllable takes three.
const MOST_NAME_LENGTH = 60;

/** A browser saves the text as a file, and replaces the characters that a file name cannot hold. */
export const exportText = (text, name) =>
    offer(
        `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
        `${[...name].slice(0, MOST_NAME_LENGTH).join('')}.txt`,
    );

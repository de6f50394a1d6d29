import {offer} from './remoteFiles';

/** A browser saves the text as a file. */
export const exportText = (text, name) =>
    offer(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, `${name}.txt`);

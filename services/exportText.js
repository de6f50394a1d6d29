import {shareText} from './share';

/** A phone hands the text to another app. */
export const exportText = (text, _name) => shareText(text);

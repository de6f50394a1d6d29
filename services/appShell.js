/** A phone has its code on board, and no page to label. */
export const keepAppOffline = () => {};

export const declareLanguage = () => {};

export const isOpenedByAddress = () => false;

export const IS_IN_KAKAOTALK = false;

export const openInRealBrowser = () => {};

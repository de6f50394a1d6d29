/** A phone has its code on board, and no page to label. */
export const keepAppOffline = () => {};

export const declareLanguage = () => {};

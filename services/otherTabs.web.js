/** A browser's tabs share their storage. `handler(key)` hears of each value that another tab saves or removes. */
export const onStoredByOtherTab = (handler) => window.addEventListener('storage', ({key}) => key && handler(key));

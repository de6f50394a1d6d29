/** The `fromMonth` of an instructor's first pay, which holds from the start. */
export const FROM_THE_START = '0000-01';

/** The rate that holds in a month, or undefined. */
export const rateIn = (rates, month) =>
    rates.reduce(
        (best, rate) => (rate.fromMonth <= month && rate.fromMonth > (best?.fromMonth ?? '') ? rate : best),
        undefined,
    );

/** Hides all but the last four digits, and keeps a bank's name. */
export const maskBankAccount = (account) => account.normalize('NFKC').replace(/\d(?=(?:\D*\d){4})/g, '*');

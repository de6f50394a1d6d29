export const PAY_TYPES = ['hourly', 'monthly'];

/** The `fromMonth` of an instructor's first pay, which holds from the start. */
export const FROM_THE_START = '0000-01';

/** The rate that holds in a month, or undefined. */
export const rateIn = (rates, month) =>
    rates.reduce(
        (best, rate) => (rate.fromMonth <= month && rate.fromMonth > (best?.fromMonth ?? '') ? rate : best),
        undefined,
    );

const ACCOUNT_DIGITS = {least: 8, most: 20};

// Groups of digits with marks or spaces between them. A date that follows, such as 2월 or 3/1부터, is no such group.
const NUMBER = /\d+(?:(?:[\p{Pd}\p{Cf}−./_·]+|[\p{Pd}\p{Cf}−./_·\s]+(?![\d.-]*(?:[년월일/]|부터|까지)))\d+)*/gu;

const digitsIn = (number) => number.replace(/\D/g, '').length;
const isLong = (number) => digitsIn(number) >= ACCOUNT_DIGITS.least;

/** Beside a second long number, such as a phone's, it would be a guess which one is the account. */
export const hasAccountNumber = (text) => {
    const numbers = (text.normalize('NFKC').match(NUMBER) ?? []).filter(isLong);
    return numbers.length === 1 && digitsIn(numbers[0]) <= ACCOUNT_DIGITS.most;
};

/** Hides all but the last four digits of the account's number, and keeps the words around it. */
export const maskBankAccount = (text) =>
    text
        .normalize('NFKC')
        .replace(NUMBER, (number) => (isLong(number) ? number.replace(/\d(?=(?:\D*\d){4})/g, '*') : number));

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

const DATE = String.raw`20\d\d(?:[-./]\d\d?){1,2}(?![-./]?\d)`;
// Digits that begin a note, such as 2027.02, 2월, 3/1부터, 2번 or 3.3%.
const NOTE = String.raw`${DATE}|[\d.-]*(?:[년월일/%]|부터|까지)|\d번`;
const MARK = String.raw`\p{Pd}\p{Cf}−./_·`;
/** Groups of digits with marks or spaces between them, up to a note. */
const NUMBER = new RegExp(String.raw`\d+(?:(?:[${MARK}]+(?!\d\d?월)|[${MARK}\s]+(?!${NOTE}))\d+)*`, 'gu');
const ONLY_DATE = new RegExp(`^${DATE}$`);

const digitsIn = (number) => number.replace(/\D/g, '').length;
const isLong = (number) => digitsIn(number) >= ACCOUNT_DIGITS.least && !ONLY_DATE.test(number);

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

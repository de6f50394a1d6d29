import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {failWith, typed} from './fields.js';

const parse = (value) => parsePhoneNumberFromString(value, {defaultCountry: 'KR', extract: false});

/** The number in E.164, or null. A number without a country code is Korean. */
export const toE164 = (value) => {
    const number = parse(value);
    return number?.isValid() ? number.number : null;
};

export const formatPhone = (e164) => {
    const number = parse(e164);
    return number.country === 'KR' ? number.formatNational() : number.formatInternational();
};

// The library still allows the seven digits that the older mobile prefixes had.
const SHORT_010 = /^\+8210(?!\d{8}$)/;

const isComplete = (e164) => e164 && !SHORT_010.test(e164);

export const phone = () =>
    typed()
        .refine((value) => isComplete(toE164(value)), failWith('bad_phone'))
        .transform(toE164);

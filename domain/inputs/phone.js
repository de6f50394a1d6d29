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

export const phone = () => typed().refine(toE164, failWith('bad_phone')).transform(toE164);

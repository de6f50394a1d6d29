/** Korea's public holidays, as far as the official gazette has announced them. Later years have none. */
import * as years from '@hyunbinseo/holidays-kr/all';
import {mergeRanges} from './dateRanges.js';

// The gazette's names, where people say something else.
const EVERYDAY_NAMES = {'1월 1일': '신정', '3ㆍ1절': '삼일절', 기독탄신일: '성탄절'};

const everyday = (name) => EVERYDAY_NAMES[name] ?? name.replace(/( 전날| 다음 날|\(.*\))$/, '');

const HOLIDAYS = new Map(
    Object.values(years)
        .flatMap(Object.entries)
        .map(([date, [name]]) => [date, everyday(name)]),
);

const ENGLISH_NAMES = {
    신정: 'New Year’s Day',
    설날: 'Seollal',
    삼일절: 'March 1st Day',
    노동절: 'Labour Day',
    어린이날: 'Children’s Day',
    '부처님 오신 날': 'Buddha’s Birthday',
    현충일: 'Memorial Day',
    제헌절: 'Constitution Day',
    광복절: 'Liberation Day',
    추석: 'Chuseok',
    개천절: 'National Foundation Day',
    한글날: 'Hangul Day',
    성탄절: 'Christmas',
    대체공휴일: 'Substitute holiday',
};

/** The name of the holiday on this date, or undefined. */
export const holidayOn = (date, language = 'ko') => {
    const name = HOLIDAYS.get(date);
    return name && (language === 'ko' ? name : (ENGLISH_NAMES[name] ?? 'Public holiday'));
};

/** The holidays from this date on, as ranges `{from, to}` of days in a row. */
export const holidaysFrom = (first) =>
    mergeRanges([...HOLIDAYS.keys()].filter((date) => date >= first).map((date) => ({from: date, to: date})));

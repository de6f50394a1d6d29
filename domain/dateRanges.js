/** Ranges of dates, `{from, to}`, with both ends included. */
import {addDays, daysBetween} from './time.js';

export const covers = ({from, to}, date) => from <= date && date <= to;
export const isWithin = (ranges, date) => ranges.some((range) => covers(range, date));
export const countDays = ({from, to}) => daysBetween(from, to) + 1;

/** The same days as the fewest ranges, earliest first. */
export const mergeRanges = (ranges) => {
    const merged = [];
    for (const {from, to} of [...ranges].sort((a, b) => daysBetween(b.from, a.from))) {
        const last = merged.at(-1);
        if (!last || from > addDays(last.to, 1)) merged.push({from, to});
        else if (to > last.to) last.to = to;
    }
    return merged;
};

/** What is left of a range without one of its dates. */
export const withoutDate = ({from, to}, date) =>
    [
        {from, to: addDays(date, -1)},
        {from: addDays(date, 1), to},
    ].filter((part) => part.from <= part.to);

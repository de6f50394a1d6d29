/**
 * Seoul's calendar. An instant is milliseconds or an ISO string, a date is `YYYY-MM-DD`, a time
 * is `HH:mm`. Seoul has no daylight saving, so a fixed offset is exact.
 */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const SEOUL_OFFSET_MINUTES = 540;
export const WEEKDAYS_MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const OFFSET = SEOUL_OFFSET_MINUTES * MINUTE;

export const toMillis = (instant) => (typeof instant === 'string' ? Date.parse(instant) : instant);
export const toIso = (instant) => new Date(instant).toISOString();

const wallClock = (instant) => toIso(toMillis(instant) + OFFSET);

export const dateOf = (instant) => wallClock(instant).slice(0, 10);
export const timeOf = (instant) => wallClock(instant).slice(11, 16);
export const monthOf = (instant) => wallClock(instant).slice(0, 7);

export const instantAt = (date, time) => toIso(Date.parse(`${date}T${time}:00Z`) - OFFSET);
export const startOfDay = (date) => toIso(Date.parse(date) - OFFSET);
export const endOfDay = (date) => toIso(Date.parse(date) - OFFSET + DAY - 1);

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();
export const mondayOf = (date) => addDays(date, -((weekdayOf(date) + 6) % 7));
export const datesFrom = (date, count) => Array.from({length: count}, (_, i) => addDays(date, i));

export const addMonths = (month, count) => {
    const [year, number] = month.split('-').map(Number);
    return toIso(Date.UTC(year, number - 1 + count)).slice(0, 7);
};

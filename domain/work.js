import {refusalAt} from './errors/index.js';
import {addDays, dateOf, HOUR, instantAt, MINUTE, timeOf, toIso, toMillis} from './time.js';

export const LONGEST_RECORD_HOURS = 24;
const NIGHT_ENDS = '05:00';

/** Times count as they are shown, without their seconds. */
const shown = (instant) => Math.floor(toMillis(instant) / MINUTE) * MINUTE;

const minutesBetween = ({clockIn, clockOut}) => (shown(clockOut) - shown(clockIn)) / MINUTE;

const isBreakTooLong = (record) => record.breakMinutes > 0 && record.breakMinutes >= minutesBetween(record);

/** Whole minutes, less the break. A record without a clock-out has none yet. */
export const workedMinutes = (record) => (record.clockOut ? minutesBetween(record) - record.breakMinutes : 0);

export const requireSoundRecord = (record, now) => {
    const ahead = ['clockIn', 'clockOut'].find((field) => record[field] && shown(record[field]) > shown(now));
    if (ahead) throw refusalAt(ahead, 'record_in_future');
    if (!record.clockOut) {
        if (record.approved) throw refusalAt('clockOut', 'record_open');
        return;
    }
    if (toMillis(record.clockOut) <= toMillis(record.clockIn)) throw refusalAt('clockOut', 'clock_out_too_early');
    if (minutesBetween(record) > LONGEST_RECORD_HOURS * 60)
        throw refusalAt('clockOut', 'record_too_long', {max: LONGEST_RECORD_HOURS});
    if (isBreakTooLong(record)) throw refusalAt('breakMinutes', 'break_too_long');
};

/** The `{clockOut, breakMinutes}` that end a running record now, or as near to now as a sound record can. */
export const cutShort = (record, now) => {
    const start = toMillis(record.clockIn);
    const clockOut = toIso(Math.min(Math.max(toMillis(now), start + 1), start + LONGEST_RECORD_HOURS * HOUR));
    return {clockOut, breakMinutes: isBreakTooLong({...record, clockOut}) ? 0 : record.breakMinutes};
};

/** The first of `others` that shares time with `span`. Back-to-back spans share none. */
const findOverlap = (span, others) => others.find(({start, end}) => start < span.end && span.start < end);

/** A record without a clock-out lasts until now, and holds at least its first minute. */
const spanOf = ({clockIn, clockOut}, now) => ({
    start: shown(clockIn),
    end: clockOut ? shown(clockOut) : Math.max(shown(now), shown(clockIn) + MINUTE),
    isOpen: !clockOut,
});

export const requireFreeTime = (record, others, now) => {
    const span = spanOf(record, now);
    const taken = findOverlap(
        span,
        others.map((other) => spanOf(other, now)),
    );
    if (!taken) return;
    const field = taken.start > span.start && !span.isOpen ? 'clockOut' : 'clockIn';
    const from = `${dateOf(taken.start)} ${timeOf(taken.start)}`;
    if (taken.isOpen) throw refusalAt(field, 'overlaps_open_record', {from});
    throw refusalAt(field, 'record_overlaps', {from, to: timeOf(taken.end)});
};

/** No record with a clock-out that began by this instant can reach `clockIn`. */
export const earliestNeighbour = (clockIn) => toIso(toMillis(clockIn) - LONGEST_RECORD_HOURS * HOUR);

/** Still clocked in after the night is over, or for longer than a record can last. */
export const isForgotten = ({date, clockIn, clockOut}, now) =>
    !clockOut &&
    toMillis(now) >
        Math.min(toMillis(instantAt(addDays(date, 1), NIGHT_ENDS)), toMillis(clockIn) + LONGEST_RECORD_HOURS * HOUR);

const MIDNIGHT = {shown: '00:00', stored: '24:00'};

/** A shift that ends at midnight is stored with 24:00, so that its times stay in order. */
export const storedEnd = (end) => (end === MIDNIGHT.shown ? MIDNIGHT.stored : end);
export const shownEnd = (end) => (end === MIDNIGHT.stored ? MIDNIGHT.shown : end);

/** For shifts as they are stored. */
export const requireSoundShift = (shift, others) => {
    if (shift.end <= shift.start) throw refusalAt('end', 'end_before_start');
    const taken = findOverlap(shift, others);
    if (taken)
        throw refusalAt(taken.start > shift.start ? 'end' : 'start', 'shift_overlaps', {
            from: taken.start,
            to: shownEnd(taken.end),
        });
};

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const plannedMinutes = (shifts) =>
    shifts.reduce((sum, {start, end}) => sum + minuteOfDay(storedEnd(end)) - minuteOfDay(start), 0);

/** What an approval applies to. */
export const figuresOf = ({clockIn, clockOut, breakMinutes}) => ({clockIn, clockOut, breakMinutes});

/** The request that approves records with the figures that they are given with, or none. */
export const approvalOf = (records) => ({
    ids: records.map((record) => record.id),
    expected: Object.fromEntries(records.map((record) => [record.id, figuresOf(record)])),
});

import {refusalAt} from './errors/index.js';
import {addDays, dateOf, HOUR, instantAt, MINUTE, timeOf, toIso, toMillis} from './time.js';

export const LONGEST_RECORD_HOURS = 24;
const NIGHT_ENDS = '05:00';

const lengthOf = ({clockIn, clockOut}) => toMillis(clockOut) - toMillis(clockIn);

/** Whole minutes, less the break. A record without a clock-out has none yet. */
export const workedMinutes = (record) =>
    record.clockOut ? Math.floor(lengthOf(record) / MINUTE) - record.breakMinutes : 0;

export const requireSoundRecord = (record) => {
    if (!record.clockOut) {
        if (record.approved) throw refusalAt('clockOut', 'record_open');
        return;
    }
    const length = lengthOf(record);
    if (length <= 0) throw refusalAt('clockOut', 'clock_out_too_early');
    if (length > LONGEST_RECORD_HOURS * HOUR)
        throw refusalAt('clockOut', 'record_too_long', {max: LONGEST_RECORD_HOURS});
    if (record.breakMinutes * MINUTE >= length) throw refusalAt('breakMinutes', 'break_too_long');
};

/** The first of `others` that shares time with `span`. Back-to-back spans share none. */
export const findOverlap = (span, others) => others.find(({start, end}) => start < span.end && span.start < end);

/** A record without a clock-out lasts until now, and holds at least its first instant. */
const spanOf = ({clockIn, clockOut}, now) => ({
    start: toMillis(clockIn),
    end: clockOut ? toMillis(clockOut) : Math.max(toMillis(now), toMillis(clockIn) + 1),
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
    // Rounded up, so that the message names a minute that is free.
    throw refusalAt(field, 'record_overlaps', {from, to: timeOf(Math.ceil(taken.end / MINUTE) * MINUTE)});
};

/** No record with a clock-out that began by this instant can reach `clockIn`. */
export const earliestNeighbour = (clockIn) => toIso(toMillis(clockIn) - LONGEST_RECORD_HOURS * HOUR);

/** Still clocked in after the night is over, or for longer than a record can last. */
export const isForgotten = ({date, clockIn, clockOut}, now) =>
    !clockOut &&
    toMillis(now) >
        Math.min(toMillis(instantAt(addDays(date, 1), NIGHT_ENDS)), toMillis(clockIn) + LONGEST_RECORD_HOURS * HOUR);

export const requireSoundShift = (shift, others) => {
    if (shift.end <= shift.start) throw refusalAt('end', 'end_before_start');
    const taken = findOverlap(shift, others);
    if (taken)
        throw refusalAt(taken.start > shift.start ? 'end' : 'start', 'shift_overlaps', {
            from: taken.start,
            to: taken.end,
        });
};

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const plannedMinutes = (shifts) =>
    shifts.reduce((sum, {start, end}) => sum + minuteOfDay(end) - minuteOfDay(start), 0);

/** What an approval applies to. */
export const figuresOf = ({clockIn, clockOut, breakMinutes}) => ({clockIn, clockOut, breakMinutes});

/** Where events go on a day. A slot is `{event, from, to}`, in minutes since that day's midnight. */
import {DAY, MINUTE, startOfDay, toMillis} from './time.js';

export const DAY_MINUTES = DAY / MINUTE;

/** The part of each event that falls on `date`, earliest first. One that ends at midnight is not on the next day. */
export const slotsOn = (events, date) => {
    const midnight = toMillis(startOfDay(date));
    const minutesAt = (instant) => Math.min(Math.max((toMillis(instant) - midnight) / MINUTE, 0), DAY_MINUTES);
    return events
        .map((event) => ({event, from: minutesAt(event.start), to: minutesAt(event.end)}))
        .filter(({from, to}) => from < to)
        .sort((a, b) => a.from - b.from || b.to - a.to);
};

export const isAllDay = ({from, to}) => to - from === DAY_MINUTES;

/** Stretches a short slot to `least` minutes, inside the day, so that it can be read and pressed. */
const stretch = (slot, least) => {
    const from = Math.min(slot.from, DAY_MINUTES - least);
    return {...slot, from, to: Math.max(slot.to, from + least)};
};

/**
 * Puts a day's slots side by side. Gives groups `{from, to, lanes, slots}` that do not overlap one
 * another; each slot has a `lane` below its group's `lanes`, which is as small as it can be.
 */
export const arrange = (slots, leastMinutes = 0) => {
    const groups = [];
    let laneEnds = [];
    for (const slot of slots.map((short) => stretch(short, leastMinutes))) {
        if (!groups.length || slot.from >= groups.at(-1).to) {
            groups.push({from: slot.from, to: slot.to, lanes: 0, slots: []});
            laneEnds = [];
        }
        const group = groups.at(-1);
        const free = laneEnds.findIndex((end) => end <= slot.from);
        const lane = free < 0 ? laneEnds.length : free;
        laneEnds[lane] = slot.to;
        group.slots.push({...slot, lane});
        group.to = Math.max(group.to, slot.to);
        group.lanes = laneEnds.length;
    }
    return groups;
};

/** The hours of the day, in order, that any of the spans touches. A gap of one hour is kept too. */
export const busyHours = (spans) => {
    const isBusy = (hour) => spans.some(({from, to}) => from < (hour + 1) * 60 && to > hour * 60);
    return Array.from({length: 24}, (_, hour) => hour).filter(
        (hour) => isBusy(hour) || (isBusy(hour - 1) && isBusy(hour + 1)),
    );
};

const LEAST_BOX_MINUTES = 30;

const isLong = ({event}) => toMillis(event.end) - toMillis(event.start) >= DAY;

const planColumn = ({date, slots}, mostLanes) => {
    const groups = arrange(
        slots.filter((slot) => !isLong(slot)),
        LEAST_BOX_MINUTES,
    );
    const placed = groups.flatMap((group) =>
        group.slots.map((slot) => ({...slot, lanes: Math.min(group.lanes, mostLanes)})),
    );
    return {date, boxes: placed.filter(({lane}) => lane < mostLanes)};
};

/**
 * A timetable for days of `{date, slots}`. A column draws `mostLanes` side by side, and the rest count as `hidden`.
 * Events of a day or more would fill the grid, so they are listed once, in `long`, by their first slot.
 */
export const planTimetable = (days, mostLanes) => {
    const columns = days.map((day) => planColumn(day, mostLanes));
    const boxes = columns.flatMap((column) => column.boxes);
    const slots = days.flatMap((day) => day.slots);
    const long = slots.filter(isLong);
    return {
        columns,
        hours: busyHours(boxes),
        lanes: Math.max(0, ...boxes.map(({lanes}) => lanes)),
        hidden: slots.length - long.length - boxes.length,
        shortest: Math.min(DAY_MINUTES, ...boxes.map(({from, to}) => to - from)),
        long: long.filter((slot) => long.find(({event}) => event.id === slot.event.id) === slot),
    };
};

/** A plan's columns as rows `{hour, cells}`, one for each hour in which something starts. */
export const stackByHour = (columns) =>
    Array.from({length: 24}, (_, hour) => ({
        hour,
        cells: columns.map(({date, boxes}) => ({
            date,
            boxes: boxes.filter(({from}) => Math.floor(from / 60) === hour),
        })),
    })).filter(({cells}) => cells.some(({boxes}) => boxes.length));

/** A title as `[name, ending]`. Parallel classes differ only in the ending: the last word, or "A반" without a space. */
export const splitTitle = (title) =>
    /^(.+?)(?:\s+|(?<=[가-힣])(?=\(?\w+반?\)?$))(\S+)$/s.exec(title)?.slice(1) ?? [title];

import {dateOf, timeOf, toMillis} from '@/domain/time';
import {formatDate, formatRange} from '@/helpers/format';

/** Seven columns on a small phone hold three Korean letters each at this size. */
export const FINE_PRINT = {fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.3};

/** How the events that are no class are marked. */
export const LOOKS = {
    meeting: {tone: 'success', icon: 'people-outline'},
    exam: {tone: 'warning', icon: 'document-text-outline'},
    other: {tone: 'muted', icon: 'flag-outline'},
};

export const crossesMidnight = ({start, end}) => dateOf(start) !== dateOf(toMillis(end) - 1);

/** The end of a day reads 24:00. */
const formatEnd = (end) => timeOf(end).replace('00:00', '24:00');

export const formatTimes = ({start, end}) => formatRange(timeOf(start), formatEnd(end));

/** "Mon 1 Mar 16:00–17:30", with the last date too where that is another. */
export const formatSpan = (event) => {
    const lastDate = crossesMidnight(event) ? `${formatDate(dateOf(toMillis(event.end) - 1))} ` : '';
    return formatRange(`${formatDate(dateOf(event.start))} ${timeOf(event.start)}`, lastDate + formatEnd(event.end));
};

export const formatInstructors = ({instructorIds}, nameOf) => instructorIds.map(nameOf).filter(Boolean).join(', ');

/** The room, then who teaches. */
export const formatFacts = (event, nameOf) =>
    [event.room, formatInstructors(event, nameOf)].filter(Boolean).join(' · ');

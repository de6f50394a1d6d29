import {dateOf, timeOf, toMillis} from '@/domain/time';
import {formatDate} from '@/helpers/format';

/** Each type has an icon as well as a colour. */
export const LOOKS = {
    class: {tone: 'accent', icon: 'book-outline'},
    meeting: {tone: 'success', icon: 'people-outline'},
    exam: {tone: 'warning', icon: 'document-text-outline'},
    other: {tone: 'muted', icon: 'flag-outline'},
};

export const crossesMidnight = ({start, end}) => dateOf(start) !== dateOf(toMillis(end) - 1);

/** The end of a day reads 24:00. */
const formatEnd = (end) => timeOf(end).replace('00:00', '24:00');

/** "Mon 1 Mar 16:00 – 17:30", with the last date too where that is another. */
export const formatSpan = (event) => {
    const lastDate = crossesMidnight(event) ? `${formatDate(dateOf(toMillis(event.end) - 1))} ` : '';
    return `${formatDate(dateOf(event.start))} ${timeOf(event.start)} – ${lastDate}${formatEnd(event.end)}`;
};

export const formatInstructors = ({instructorIds}, nameOf) => instructorIds.map(nameOf).filter(Boolean).join(', ');

/** The room, then who teaches. */
export const formatFacts = (event, nameOf) =>
    [event.room, formatInstructors(event, nameOf)].filter(Boolean).join(' · ');

import {create} from 'zustand';
import {addDays} from '@/domain/time';
import * as schedule from '@/services/schedule';
import {deleting, useRead, writing} from './queries';
import {useRemembered} from './remembered';

const FIRST_VIEW = {span: 'day', layout: 'list', showsAll: false};

/** A whole week at a time, so that each day of a cached week opens without a connection. */
export const useWeek = (monday) => useRead(['events', monday], () => schedule.fetchEvents(monday, addDays(monday, 6)));

const detailKey = (id) => ['events', 'detail', id];

export const useEvent = (id) => useRead(detailKey(id), () => schedule.fetchEvent(id), {gcTime: 0});

/** What Home's schedule shows. With null, `date` follows today and `userId` is everyone. */
export const useShown = create(() => ({date: null, userId: null}));
export const showInSchedule = (changes) => useShown.setState(changes);

/** Returns `[{span, layout, showsAll}, change]`. */
export const useScheduleView = () => {
    const [saved, save] = useRemembered('scheduleView');
    return [saved ?? FIRST_VIEW, (changes) => save((latest) => ({...FIRST_VIEW, ...latest, ...changes}))];
};

export const createEvent = writing('events', schedule.create);
/** `scope` is 'one', or 'following' for the rest of the event's series too. */
export const updateEvent = writing('events', schedule.update);
export const deleteEvent = (scope) =>
    deleting('events', (id, submission) => schedule.remove(id, scope, submission), detailKey);

import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {covers} from '@/domain/dateRanges';
import {holidayOn} from '@/domain/holidays';
import {datesFrom} from '@/domain/time';
import {slotsOn} from '@/domain/timetable';
import {useToday} from '@/stores/clock';
import {useClosures} from '@/stores/rules';

const isClass = ({event}) => event.type === 'class';

/**
 * A week's days, each `{date, holiday, isClosed, slots, others}`, where `others` are the slots that are no class.
 * With `userId`, they hold what that instructor sees. A slot says whether it `isPast`, and a class whether it `isClosed`.
 */
export const useDays = (events, monday, {showsAll, userId}) => {
    const {language} = useTranslation().i18n;
    const today = useToday();
    const closures = useClosures().data;

    return useMemo(() => {
        const shown = events?.filter(
            ({instructorIds}) => !userId || !instructorIds.length || instructorIds.includes(userId),
        );
        return datesFrom(monday, 7).map((date) => {
            const isClosed = Boolean(closures?.some((closure) => covers(closure, date)));
            const slots = slotsOn(shown ?? [], date).map((slot) => ({
                ...slot,
                isPast: date < today,
                isClosed: isClosed && isClass(slot),
            }));
            return {
                date,
                holiday: holidayOn(date, language),
                isClosed,
                slots: showsAll ? slots : slots.filter(isClass),
                others: slots.filter((slot) => !isClass(slot)),
            };
        });
    }, [events, monday, showsAll, userId, closures, today, language]);
};

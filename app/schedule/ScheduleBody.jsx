import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import EventRows from './EventRows';
import EventSheet from './EventSheet';
import Timetable from './Timetable';

const FIRST_ROWS = {day: 10, week: 5};

/** One day or a week, each `{date, slots}`, as a list or a timetable. */
const ScheduleBody = ({days, layout, showsAll, onOpenDay}) => {
    const {t} = useTranslation();
    const today = useToday();
    const [openId, setOpenId] = useState(null);
    const span = days.length > 1 ? 'week' : 'day';
    const busyDays = days.filter(({slots}) => slots.length);
    const opened = days.flatMap(({slots}) => slots).find(({event}) => event.id === openId)?.event;

    if (!busyDays.length)
        return (
            <EmptyState
                icon="calendar-clear-outline"
                message={t(`schedule.${showsAll ? 'noEvents' : 'noClasses'}.${span}`)}
            />
        );

    const drawDay = ({date, slots}) => (
        <Column key={date} role="group" aria-label={formatDate(date)}>
            {span === 'week' && (
                <AppText role="heading" aria-level={3} variant="label" tone={date === today ? 'accent' : 'text'}>
                    {date === today ? `${formatDate(date)} · ${t('common.today')}` : formatDate(date)}
                </AppText>
            )}
            <EventRows slots={slots} first={FIRST_ROWS[span]} onOpen={setOpenId} />
        </Column>
    );

    return (
        <>
            {layout === 'list' ? (
                busyDays.map(drawDay)
            ) : (
                <Timetable days={days} onOpen={setOpenId} onOpenDay={onOpenDay} />
            )}
            {opened && <EventSheet event={opened} onClose={() => setOpenId(null)} />}
        </>
    );
};

ScheduleBody.propTypes = {
    days: PropTypes.array.isRequired,
    layout: PropTypes.oneOf(['list', 'timetable']).isRequired,
    showsAll: PropTypes.bool.isRequired,
    onOpenDay: PropTypes.func.isRequired,
};

export default ScheduleBody;

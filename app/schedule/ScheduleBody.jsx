import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import Row from '@/components/Row';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import DayBadges from './DayBadges';
import EventRows from './EventRows';
import EventSheet from './EventSheet';
import Timetable from './Timetable';

const FIRST_ROWS = {day: 10, week: 5};

/** One day or a week of `useDays`, as a list or a timetable. */
const ScheduleBody = ({days, layout, showsAll, onOpenDay, onShowList}) => {
    const {t} = useTranslation();
    const today = useToday();
    const [openId, setOpenId] = useState(null);
    const span = days.length > 1 ? 'week' : 'day';
    const allSlots = days.flatMap(({slots}) => slots);
    const opened = allSlots.find(({event}) => event.id === openId)?.event;

    if (!allSlots.length)
        return (
            <EmptyState
                icon="calendar-clear-outline"
                message={t(`schedule.${showsAll ? 'noEvents' : 'noClasses'}.${span}`)}
            />
        );

    const drawDay = ({date, slots, ...marks}) => (
        <Column key={date} role="group" aria-label={formatDate(date)}>
            {span === 'week' && (
                <Row wraps>
                    <AppText role="heading" aria-level={3} variant="label" tone={date === today ? 'accent' : 'text'}>
                        {date === today ? `${formatDate(date)} · ${t('common.today')}` : formatDate(date)}
                    </AppText>
                    <DayBadges day={marks} />
                </Row>
            )}
            <EventRows slots={slots} first={FIRST_ROWS[span]} onOpen={setOpenId} />
        </Column>
    );

    return (
        <>
            {layout === 'list' ? (
                days.filter(({slots, isClosed, holiday}) => slots.length || isClosed || holiday).map(drawDay)
            ) : (
                <Timetable days={days} onOpen={setOpenId} onOpenDay={onOpenDay} onShowList={onShowList} />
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
    onShowList: PropTypes.func.isRequired,
};

export default ScheduleBody;

import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import TimedRow from '@/components/TimedRow';
import {timeOf} from '@/domain/time';
import {DAY_MINUTES, isAllDay} from '@/domain/timetable';
import SomeOf from '../home/SomeOf';
import {crossesMidnight, formatFacts, formatSpan, LOOKS} from './describe';
import {useInstructors} from './useInstructors';

/** The first few of a day's slots, each with the times that it has on that day. */
const EventRows = ({slots, first, onOpen}) => {
    const {t} = useTranslation();
    const {nameOf, colorOfSlot, isUnstaffed} = useInstructors();

    const timesOf = (slot) =>
        isAllDay(slot)
            ? {time: t('schedule.allDay')}
            : {
                  time: slot.from ? timeOf(slot.event.start) : '00:00',
                  note: slot.to < DAY_MINUTES ? timeOf(slot.event.end) : '24:00',
              };

    const drawSlot = (slot) => {
        const {event} = slot;
        const badges = [
            event.type !== 'class' && {...LOOKS[event.type], label: t(`schedule.types.${event.type}`)},
            slot.isClosed && {label: t('schedule.closed')},
            isUnstaffed(slot) && {tone: 'warning', icon: 'alert-circle', label: t('schedule.unstaffed')},
        ].filter(Boolean);
        const lines = [formatFacts(event, nameOf), crossesMidnight(event) && formatSpan(event)].filter(Boolean);
        return (
            <TimedRow key={event.id} tone="text" {...timesOf(slot)}>
                <Card stripe={colorOfSlot(slot).ink} onPress={() => onOpen(event.id)}>
                    <Column gap="tiny">
                        <AppText variant="strong" numberOfLines={2}>
                            {event.title}
                        </AppText>
                        {lines.map((line) => (
                            <AppText key={line} variant="small" tone="muted" numberOfLines={2}>
                                {line}
                            </AppText>
                        ))}
                    </Column>
                    {badges.length > 0 && (
                        <Row wraps>
                            {badges.map((badge) => (
                                <Badge key={badge.label} {...badge} />
                            ))}
                        </Row>
                    )}
                </Card>
            </TimedRow>
        );
    };

    return (
        <SomeOf first={first} items={slots}>
            {drawSlot}
        </SomeOf>
    );
};

EventRows.propTypes = {
    slots: PropTypes.array.isRequired,
    first: PropTypes.number.isRequired,
    onOpen: PropTypes.func.isRequired,
};

export default EventRows;

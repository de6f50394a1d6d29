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
import {useNames} from '@/stores/members';
import SomeOf from '../home/SomeOf';
import {crossesMidnight, formatFacts, formatSpan, LOOKS} from './describe';

/** The first few of a day's slots, each with the times that it has on that day. */
const EventRows = ({slots, first, onOpen}) => {
    const {t} = useTranslation();
    const nameOf = useNames();

    const timesOf = (slot) =>
        isAllDay(slot)
            ? {time: t('schedule.allDay')}
            : {
                  time: slot.from ? timeOf(slot.event.start) : '00:00',
                  note: slot.to < DAY_MINUTES ? timeOf(slot.event.end) : '24:00',
              };

    const drawSlot = (slot) => {
        const {event} = slot;
        const {tone, icon} = LOOKS[event.type];
        const lines = [formatFacts(event, nameOf), crossesMidnight(event) && formatSpan(event)].filter(Boolean);
        return (
            <TimedRow key={event.id} tone={tone} {...timesOf(slot)}>
                <Card stripe={tone} onPress={() => onOpen(event.id)}>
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
                    {event.type !== 'class' && (
                        <Row>
                            <Badge tone={tone} icon={icon} label={t(`schedule.types.${event.type}`)} />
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

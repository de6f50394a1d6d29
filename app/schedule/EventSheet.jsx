import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Fact from '@/components/Fact';
import Sheet from '@/components/Sheet';
import {useIsDirector} from '@/stores/session';
import {formatInstructors, formatSpan} from './describe';
import {useInstructors} from './useInstructors';

/** All of an event, from the cached week. */
const EventSheet = ({event, onClose}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isDirector = useIsDirector();
    const {nameOf} = useInstructors();

    const handleEdit = () => {
        onClose();
        navigation.navigate('ScheduleEditor', {eventId: event.id});
    };

    return (
        <Sheet
            title={event.title}
            onClose={onClose}
            footer={isDirector && <Button icon="create-outline" label={t('common.edit')} onPress={handleEdit} />}
        >
            <Fact label={t('schedule.type')} value={t(`schedule.types.${event.type}`)} />
            <Fact label={t('schedule.when')} value={formatSpan(event)} />
            <Fact
                label={t('schedule.instructors')}
                value={event.instructorIds.length ? formatInstructors(event, nameOf) : t('schedule.everyone')}
            />
            {Boolean(event.room) && <Fact label={t('schedule.room')} value={event.room} />}
        </Sheet>
    );
};

EventSheet.propTypes = {event: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default EventSheet;

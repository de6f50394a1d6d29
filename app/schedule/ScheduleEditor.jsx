import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceField from '@/components/ChoiceField';
import DeleteButton from '@/components/DeleteButton';
import FormField from '@/components/FormField';
import Loaded from '@/components/Loaded';
import LoadingScreen from '@/components/LoadingScreen';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import SubmitButton from '@/components/SubmitButton';
import {eventInput, eventPatchInput} from '@/domain/inputs/schedule';
import {EVENT_TYPES} from '@/domain/schedule';
import {dateOf} from '@/domain/time';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {useToday} from '@/stores/clock';
import {ask, showBanner} from '@/stores/feedback';
import {useMembers} from '@/stores/members';
import {
    createEvent,
    deleteEvent,
    showInSchedule,
    updateEvent,
    useEvent,
    useScheduleView,
    useShown,
} from '@/stores/schedule';
import {formatSpan} from './describe';
import {blankEvent, fieldOf, inputOf, valuesOf} from './eventForm';
import {useInstructors} from './useInstructors';
import WeeklyFields from './WeeklyFields';
import WhenFields from './WhenFields';

const EventForm = ({event}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const shownDate = useShown().date ?? today;
    const members = useMembers();
    const [, changeView] = useScheduleView();
    const {nameOf} = useInstructors();
    // Chosen once, so that a retry reaches the same events. A correction reaches all of a new series.
    const scope = useRef(event ? undefined : 'following');

    // Home then shows what was saved, whatever its date and type.
    const showSaved = ({type, start, copies}) => {
        showInSchedule({date: dateOf(start) === today ? null : dateOf(start), userId: null});
        if (type !== 'class') changeView({showsAll: true});
        showBanner({title: copies ? t('schedule.savedSeries', {total: copies + 1}) : t('common.saved')});
        navigation.goBack();
    };
    const form = useRecordForm({
        record: event,
        blank: valuesOf(blankEvent(shownDate)),
        valuesOf,
        schema: eventInput,
        editSchema: eventPatchInput,
        toInput: inputOf,
        fieldOf,
        create: createEvent,
        update: (id, changes, submission) => updateEvent(id, scope.current ?? 'one', changes, submission),
        // Another first date would make another series.
        canCorrect: ({copies, start}) => !copies || dateOf(start) === dateOf(inputOf(form.getValues()).start),
        describe: {type: (type) => t(`schedule.types.${type}`)},
        onDone: showSaved,
    });
    useLeaveGuard(form);

    const scopes = event?.following
        ? [
              {value: 'one', label: t('schedule.scopes.one'), variant: 'secondary'},
              {
                  value: 'following',
                  label: t('schedule.scopes.following', {total: event.following + 1}),
                  variant: 'secondary',
              },
          ]
        : undefined;
    const handleSave = async () => {
        if (scopes && form.isDirty) {
            scope.current ??= await ask({title: t('schedule.changeWhich'), choices: scopes});
            if (!scope.current) return;
        }
        form.submit();
    };

    // The director may teach too, and someone who has left stays until they are taken off.
    const optionsOf = (list) =>
        list
            .filter(({status, userId}) => status === 'active' || event?.instructorIds.includes(userId))
            .map(({userId}) => ({value: userId, label: nameOf(userId)}));

    return (
        <Screen
            title={t(event ? 'schedule.edit' : 'schedule.new')}
            actions={
                event && (
                    <DeleteButton
                        form={form}
                        title={t('schedule.delete')}
                        message={`${event.title}\n${formatSpan(event)}`}
                        id={event.id}
                        onDelete={deleteEvent('one')}
                        choices={scopes?.map(({value, label}) => ({label, onDelete: deleteEvent(value)}))}
                    />
                )
            }
            footer={<SubmitButton form={form} onPress={handleSave} />}
        >
            <FormField
                form={form}
                name="type"
                as={Segmented}
                label={t('schedule.type')}
                options={EVENT_TYPES.map((value) => ({value, label: t(`schedule.types.${value}`)}))}
            />
            <FormField form={form} name="title" label={t('editor.title')} placeholder={t('schedule.titleExample')} />
            <WhenFields form={form} />
            {!event && <WeeklyFields form={form} />}
            <Loaded query={members}>
                {(list) => (
                    <FormField
                        form={form}
                        name="instructorIds"
                        as={ChoiceField}
                        label={t('schedule.instructors')}
                        hint={t('schedule.instructorsHint')}
                        options={optionsOf(list)}
                    />
                )}
            </Loaded>
            <FormField form={form} name="room" label={t('schedule.room')} placeholder={t('schedule.roomExample')} />
        </Screen>
    );
};

EventForm.propTypes = {event: PropTypes.object};

const StoredEvent = ({id}) => {
    const {t} = useTranslation();
    return (
        <LoadingScreen isEditor title={t('schedule.edit')} query={useEvent(id)}>
            {(event) => <EventForm event={event} />}
        </LoadingScreen>
    );
};

StoredEvent.propTypes = {id: PropTypes.string.isRequired};

/** Edits `eventId`, or creates an event on the date that Home shows. */
const ScheduleEditor = ({route}) => {
    const id = route.params?.eventId;
    return id ? <StoredEvent key={id} id={id} /> : <EventForm />;
};

ScheduleEditor.propTypes = {route: PropTypes.object.isRequired};

export default ScheduleEditor;

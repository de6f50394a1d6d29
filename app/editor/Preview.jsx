import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Checkbox from '@/components/Checkbox';
import Column from '@/components/Column';
import FormField from '@/components/FormField';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import {scheduleInput} from '@/domain/inputs/rules';
import {bringsTask} from '@/domain/recurrenceAhead';
import {previewSave} from '@/domain/recurrencePreview';
import {toIso} from '@/domain/time';
import {useNow, useToday} from '@/stores/clock';
import {useDaysOff} from '@/stores/rules';
import {describeRange, describeSchedule, useEntriesText} from '../rules/describe';
import {toPeople, toSchedule} from './editorValues';

/** What saving a recurring task will do: a sentence, and the next dates with whose they are. */
const Preview = ({form, group}) => {
    const {t} = useTranslation();
    const now = toIso(useNow());
    const today = useToday();
    const textOf = useEntriesText();
    const daysOff = useDaysOff().data;
    const values = useWatch({control: form.control});
    const {data: schedule} = scheduleInput.safeParse(toSchedule(values));
    if (!schedule) return null;

    const input = {...schedule, ...toPeople(values), startToday: values.startToday};
    const {coming, canStartToday} = previewSave(input, {group, daysOff, now});
    const dueNote = input.dueTime || input.dueInDays ? undefined : t('editor.dueThatDay');

    const drawDay = (day) => (
        <Row key={day.date} role="listitem" style={styles.day}>
            <AppText variant="small" tone={bringsTask(day) ? 'text' : 'muted'} style={styles.date}>
                {describeRange({from: day.date, to: day.to ?? day.date}, today)}
            </AppText>
            <AppText variant="small" tone="muted" style={styles.people}>
                {textOf(day.entries)}
            </AppText>
        </Row>
    );

    return (
        <>
            {canStartToday && <FormField form={form} name="startToday" as={Checkbox} label={t('editor.startToday')} />}
            <Notice
                tone={coming.length ? 'accent' : 'warning'}
                icon="calendar-outline"
                title={describeSchedule(t, input, today)}
                message={coming.length ? dueNote : t(group?.active === false ? 'rules.paused' : 'editor.noDates')}
            >
                {coming.length > 0 && (
                    <Column role="list" aria-label={t('editor.nextDates')} gap="tiny">
                        {coming.map(drawDay)}
                    </Column>
                )}
            </Notice>
        </>
    );
};

Preview.propTypes = {form: PropTypes.object.isRequired, group: PropTypes.object};

const styles = StyleSheet.create({day: {alignItems: 'flex-start'}, date: {flex: 2}, people: {flex: 3}});

export default Preview;

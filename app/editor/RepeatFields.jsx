import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Checkbox from '@/components/Checkbox';
import FormField from '@/components/FormField';
import Notice from '@/components/Notice';
import PickerField from '@/components/PickerField';
import {hasWeekdays} from '@/domain/inputs/rules';
import {canStartToday, previewDates} from '@/domain/recurrence';
import {formatDay} from '@/helpers/format';
import {useNow, useToday} from '@/stores/clock';
import {useClosures} from '@/stores/rules';
import WeekdayField from '../rules/WeekdayField';

/** Weekdays and time, with the dates that they give. `rule` is the stored one, when it is being edited. */
const RepeatFields = ({form, rule}) => {
    const {t} = useTranslation();
    const now = useNow();
    const today = useToday();
    const closures = useClosures().data ?? [];
    const [frequency, weekdays, timeOfDay, startToday, assigneeIds] = useWatch({
        control: form.control,
        name: ['repeat', 'weekdays', 'timeOfDay', 'startToday', 'assigneeIds'],
    });

    const schedule = {frequency, weekdays, timeOfDay};
    const isComplete = hasWeekdays(schedule) && timeOfDay !== '';
    const stored =
        rule?.needsReassignment && assigneeIds[0] !== rule.assigneeId
            ? {...rule, needsReassignment: false, active: !rule.paused}
            : rule;
    const dates = isComplete ? previewDates({schedule, stored, startToday, closures}, now) : [];

    return (
        <>
            {frequency === 'weekly' && (
                <FormField form={form} name="weekdays" as={WeekdayField} label={t('editor.weekdays')} />
            )}
            <FormField
                form={form}
                name="timeOfDay"
                as={PickerField}
                mode="time"
                label={t('editor.timeOfDay')}
                hint={t('editor.timeHint')}
            />
            {isComplete && !rule && canStartToday(schedule, closures, now) && (
                <FormField form={form} name="startToday" as={Checkbox} label={t('editor.startToday')} />
            )}
            {dates.length > 0 && (
                <Notice
                    tone="accent"
                    icon="calendar-outline"
                    title={t('editor.nextDates')}
                    message={dates.map((date) => formatDay(date, today)).join(' · ')}
                />
            )}
        </>
    );
};

RepeatFields.propTypes = {form: PropTypes.object.isRequired, rule: PropTypes.object};

export default RepeatFields;

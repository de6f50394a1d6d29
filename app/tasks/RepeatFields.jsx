import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Checkbox from '@/components/Checkbox';
import ChoiceField from '@/components/ChoiceField';
import FormField from '@/components/FormField';
import Notice from '@/components/Notice';
import PickerField from '@/components/PickerField';
import {hasWeekdays} from '@/domain/inputs/rules';
import {canStartToday, previewDates} from '@/domain/recurrence';
import {WEEKDAYS_MONDAY_FIRST} from '@/domain/time';
import {formatDay, formatWeekday} from '@/helpers/format';
import {useNow, useToday} from '@/stores/clock';
import {useClosures} from '@/stores/rules';

/** Weekdays and time, with the dates that they give. `rule` is the stored one, when it is being edited. */
const RepeatFields = ({form, rule}) => {
    const {t} = useTranslation();
    const now = useNow();
    const today = useToday();
    const closures = useClosures().data ?? [];
    const [frequency, weekdays, timeOfDay, startToday] = useWatch({
        control: form.control,
        name: ['repeat', 'weekdays', 'timeOfDay', 'startToday'],
    });

    const schedule = {frequency, weekdays, timeOfDay};
    const isComplete = hasWeekdays(schedule) && timeOfDay !== '';
    const dates = isComplete ? previewDates({schedule, stored: rule, startToday, closures}, now) : [];
    const options = WEEKDAYS_MONDAY_FIRST.map((value) => ({value, label: formatWeekday(value)}));

    return (
        <>
            {frequency === 'weekly' && (
                <FormField
                    form={form}
                    name="weekdays"
                    as={ChoiceField}
                    label={t('editor.weekdays')}
                    options={options}
                />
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

import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Segmented from '@/components/Segmented';
import {MONTH_WEEKS} from '@/domain/inputs/rules';
import WeekdayField from '../rules/WeekdayField';

/** The days and the time of a recurring task. */
const RepeatFields = ({form}) => {
    const {t} = useTranslation();
    const [repeat, isByWeekday] = useWatch({control: form.control, name: ['repeat', 'isByWeekday']});
    const field = (name) => ({form, name, label: t(`editor.${name}`)});
    const ways = [
        {value: false, label: t('editor.byDate')},
        {value: true, label: t('editor.byWeekday')},
    ];
    const weeks = MONTH_WEEKS.map((value) => ({value, label: t(`editor.monthWeeks.${value}`)}));

    return (
        <>
            {repeat === 'weekly' && <FormField {...field('weekdays')} as={WeekdayField} />}
            {repeat === 'monthly' && (
                <FormField {...field('isByWeekday')} as={Segmented} isLabelHidden options={ways} />
            )}
            {repeat === 'monthly' && !isByWeekday && (
                <FormField
                    {...field('monthDay')}
                    kind="number"
                    placeholder={t('editor.examples.monthDay')}
                    hint={t('editor.monthDayHint')}
                />
            )}
            {repeat === 'monthly' && isByWeekday && (
                <>
                    <FormField {...field('monthWeek')} as={Segmented} options={weeks} />
                    <FormField {...field('monthWeekday')} as={WeekdayField} />
                </>
            )}
            <FormField {...field('timeOfDay')} as={PickerField} mode="time" />
        </>
    );
};

RepeatFields.propTypes = {form: PropTypes.object.isRequired};

export default RepeatFields;

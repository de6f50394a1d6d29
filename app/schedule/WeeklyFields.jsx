import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import {MOST_REPEAT_WEEKS} from '@/domain/schedule';
import {weekdayOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import WeekdayField from '../rules/WeekdayField';
import {datesOf} from './eventForm';

/** A new event's weekly repeat. Its weekdays show once it has an end, and begin as the start's. */
const WeeklyFields = ({form}) => {
    const {t} = useTranslation();
    const [startDate, repeatUntil, weekdays] = useWatch({
        control: form.control,
        name: ['startDate', 'repeatUntil', 'weekdays'],
    });
    const dates = datesOf({startDate, repeatUntil, weekdays});
    const hint =
        dates.length > 1
            ? t('schedule.repeatPreview', {
                  total: dates.length,
                  first: formatDate(dates[0]),
                  last: formatDate(dates.at(-1), 'fullDate'),
              })
            : t('schedule.repeatHint', {max: MOST_REPEAT_WEEKS});

    return (
        <>
            <FormField
                form={form}
                name="repeatUntil"
                as={PickerField}
                isClearable
                label={t('schedule.repeatUntil')}
                hint={hint}
            />
            {Boolean(repeatUntil) && (
                <FormField
                    form={form}
                    name="weekdays"
                    as={WeekdayField}
                    label={t('schedule.weekdays')}
                    value={weekdays.length ? weekdays : [weekdayOf(startDate)]}
                />
            )}
        </>
    );
};

WeeklyFields.propTypes = {form: PropTypes.object.isRequired};

export default WeeklyFields;

import PropTypes from 'prop-types';
import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import {countWeeks, MOST_REPEAT_WEEKS} from '@/domain/schedule';
import {addDays, daysBetween} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import {isDate} from './eventForm';

/** Start, end and, for a new event, the weekly repeat. The end date moves with the start date. */
const WhenFields = ({form, canRepeat}) => {
    const {t} = useTranslation();
    const {control, getValues, setValue} = form;
    const [startDate, repeatUntil] = useWatch({control, name: ['startDate', 'repeatUntil']});

    const lastStartDate = useRef(startDate);
    useEffect(() => {
        if (!isDate(startDate) || startDate === lastStartDate.current) return;
        const endDate = getValues('endDate');
        setValue(
            'endDate',
            isDate(endDate) ? addDays(endDate, daysBetween(lastStartDate.current, startDate)) : startDate,
        );
        lastStartDate.current = startDate;
    }, [startDate, getValues, setValue]);

    const count = isDate(startDate) && isDate(repeatUntil) ? countWeeks(startDate, repeatUntil) : 0;
    const repeatHint =
        count > 1 && count <= MOST_REPEAT_WEEKS
            ? t('schedule.repeatPreview', {
                  weeks: count,
                  last: formatDate(addDays(startDate, 7 * (count - 1)), 'fullDate'),
              })
            : t('schedule.repeatHint', {max: MOST_REPEAT_WEEKS});

    return (
        <>
            {['start', 'end'].map((edge) => (
                <FieldPair key={edge}>
                    <FormField form={form} name={`${edge}Date`} as={PickerField} label={t(`schedule.${edge}Date`)} />
                    <FormField
                        form={form}
                        name={`${edge}Time`}
                        as={PickerField}
                        mode="time"
                        label={t(`schedule.${edge}Time`)}
                    />
                </FieldPair>
            ))}
            {canRepeat && (
                <FormField
                    form={form}
                    name="repeatUntil"
                    as={PickerField}
                    isClearable
                    label={t('schedule.repeatUntil')}
                    hint={repeatHint}
                />
            )}
        </>
    );
};

WhenFields.propTypes = {form: PropTypes.object.isRequired, canRepeat: PropTypes.bool.isRequired};

export default WhenFields;

import PropTypes from 'prop-types';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import {dateOf, HOUR, timeOf} from '@/domain/time';
import {millisAt} from './eventForm';

/** Start and end. The end moves with the start, so that the event keeps its length. */
const WhenFields = ({form}) => {
    const {t} = useTranslation();
    // Remembered, since a start that is being typed is no time for a while.
    const length = useRef(HOUR);

    const handleStart = (name, value) => {
        const values = form.getValues();
        const before = millisAt('end', values) - millisAt('start', values);
        if (before > 0) length.current = before;
        const end = millisAt('start', {...values, [name]: value}) + length.current;
        const changes = {[name]: value, ...(end && {endDate: dateOf(end), endTime: timeOf(end)})};
        for (const [field, changed] of Object.entries(changes)) form.setValue(field, changed, {shouldDirty: true});
        form.clearErrors([...Object.keys(changes), 'root']);
    };

    const drawField = (name, mode) => (
        <FormField
            form={form}
            name={name}
            as={PickerField}
            mode={mode}
            label={t(`schedule.${name}`)}
            {...(name.startsWith('start') && {onChange: (value) => handleStart(name, value)})}
        />
    );

    return ['start', 'end'].map((edge) => (
        <FieldPair key={edge}>
            {drawField(`${edge}Date`, 'date')}
            {drawField(`${edge}Time`, 'time')}
        </FieldPair>
    ));
};

WhenFields.propTypes = {form: PropTypes.object.isRequired};

export default WhenFields;

import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';

/** Left for the schema to check, so that a missing date or time gets a message. */
export const deadlineOf = ({dueDate, dueTime}) => `${dueDate}T${dueTime}+09:00`;

/** The form's `dueDate` and `dueTime`. */
const DeadlineFields = ({form}) => {
    const {t} = useTranslation();
    return (
        <FieldPair>
            <FormField form={form} name="dueDate" as={PickerField} label={t('editor.dueDate')} />
            <FormField form={form} name="dueTime" as={PickerField} mode="time" label={t('editor.dueTime')} />
        </FieldPair>
    );
};

DeadlineFields.propTypes = {form: PropTypes.object.isRequired};

export default DeadlineFields;

import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Column from '@/components/Column';
import FormField from '@/components/FormField';
import SubmitButton from '@/components/SubmitButton';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {showBanner} from '@/stores/feedback';

/** One name with its own Save, on a screen that stays open afterwards. */
const NameForm = ({name, label, record, schema, onSubmit}) => {
    const {t} = useTranslation();
    const handleDone = () => {
        form.reset(form.getValues());
        showBanner({title: t('common.saved')});
    };
    const form = useRecordForm({
        record,
        valuesOf: (seen) => ({[name]: seen[name]}),
        editSchema: schema,
        update: (_id, changes, submission) => onSubmit(changes, submission),
        onDone: handleDone,
    });
    useLeaveGuard(form);
    return (
        <Column>
            <FormField form={form} name={name} label={label} onSubmitEditing={form.submit} />
            <SubmitButton form={form} isCompact isDisabled={!form.isDirty} />
        </Column>
    );
};

NameForm.propTypes = {
    name: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    record: PropTypes.object.isRequired,
    schema: PropTypes.object.isRequired,
    onSubmit: PropTypes.func.isRequired,
};

export default NameForm;

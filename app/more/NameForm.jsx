import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Column from '@/components/Column';
import FormField from '@/components/FormField';
import SubmitButton from '@/components/SubmitButton';
import {useAppForm} from '@/helpers/useAppForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {showBanner} from '@/stores/feedback';

/** One name with its own Save, on a screen that stays open afterwards. */
const NameForm = ({name, label, value, schema, onSubmit}) => {
    const {t} = useTranslation();
    const handleDone = () => {
        form.reset(form.getValues());
        showBanner({title: t('common.saved')});
    };
    const form = useAppForm({
        defaults: {[name]: value},
        schema,
        onSubmit: (input) => onSubmit(input),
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
    value: PropTypes.string.isRequired,
    schema: PropTypes.object.isRequired,
    onSubmit: PropTypes.func.isRequired,
};

export default NameForm;

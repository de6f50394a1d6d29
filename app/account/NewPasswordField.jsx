import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import {LIMITS} from '@/domain/limits';

const NewPasswordField = ({form, ...rest}) => {
    const {t} = useTranslation();
    const hint = t('account.passwordHint', {min: LIMITS.passwordMin});
    return <FormField form={form} kind="newPassword" hint={hint} onSubmitEditing={form.submit} {...rest} />;
};

NewPasswordField.propTypes = {form: PropTypes.object.isRequired};

export default NewPasswordField;

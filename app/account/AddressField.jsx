import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import {IS_ADDRESS_EDITABLE} from '@/stores/session';

const AddressField = ({form}) => {
    const {t} = useTranslation();
    return IS_ADDRESS_EDITABLE ? (
        <FormField form={form} name="address" kind="url" label={t('account.address')} hint={t('account.addressHint')} />
    ) : null;
};

AddressField.propTypes = {form: PropTypes.object.isRequired};

export default AddressField;

import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';

const PhoneField = (props) => {
    const {t} = useTranslation();
    return (
        <FormField
            name="phone"
            kind="phone"
            label={t('common.phone')}
            placeholder={t('roster.phoneExample')}
            {...props}
        />
    );
};

export default PhoneField;

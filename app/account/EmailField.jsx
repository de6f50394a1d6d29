import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';

const EmailField = (props) => {
    const {t} = useTranslation();
    return <FormField name="email" kind="email" label={t('common.email')} placeholder="name@example.com" {...props} />;
};

export default EmailField;

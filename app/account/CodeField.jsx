import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';

const CodeField = (props) => {
    const {t} = useTranslation();
    return (
        <FormField
            name="code"
            kind="code"
            label={t('account.code')}
            hint={t('account.codeHint')}
            placeholder={t('account.examples.code')}
            {...props}
        />
    );
};

export default CodeField;

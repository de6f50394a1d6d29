import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import SubmitButton from '@/components/SubmitButton';
import {passwordInput} from '@/domain/inputs/accounts';
import {useAppForm} from '@/helpers/useAppForm';
import {showBanner} from '@/stores/feedback';
import {changePassword} from '@/stores/session';
import NewPasswordField from '../account/NewPasswordField';

const Password = ({navigation}) => {
    const {t} = useTranslation();
    const handleDone = () => {
        navigation.goBack();
        showBanner({title: t('more.passwordChanged')});
    };
    const form = useAppForm({
        defaults: {currentPassword: '', newPassword: ''},
        schema: passwordInput,
        onSubmit: changePassword,
        onDone: handleDone,
    });
    return (
        <Screen title={t('more.password')} footer={<SubmitButton form={form} />}>
            <FormField form={form} name="currentPassword" kind="password" label={t('more.currentPassword')} />
            <NewPasswordField form={form} name="newPassword" label={t('more.newPassword')} />
            <Notice message={t('more.passwordNote')} />
        </Screen>
    );
};

Password.propTypes = {navigation: PropTypes.object.isRequired};

export default Password;

import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import SubmitButton from '@/components/SubmitButton';
import {joinInput, signupInput} from '@/domain/inputs/accounts';
import {join, signUp} from '@/stores/signIn';
import AddressField from './AddressField';
import CodeField from './CodeField';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';
import {useAccountForm} from './useAccountForm';

const SignUp = ({route}) => {
    const {t} = useTranslation();
    const form = useAccountForm({
        defaults: {mode: route.params?.mode === 'join' ? 'join' : 'create', displayName: '', academyName: '', code: ''},
        address: route.params?.address,
        schemaOf: ({mode}) => (mode === 'join' ? joinInput : signupInput),
        onSubmit: (input, _submission, {mode}) => (mode === 'join' ? join : signUp)(input),
    });
    const mode = useWatch({control: form.control, name: 'mode'});
    const modes = ['create', 'join'].map((value) => ({value, label: t(`account.${value}`)}));

    return (
        <Screen title={t('account.signUp')} footer={<SubmitButton form={form} label={t(`account.${mode}`)} />}>
            <FormField
                form={form}
                name="mode"
                as={Segmented}
                isLabelHidden
                label={t('account.signUp')}
                options={modes}
            />
            {mode === 'join' ? (
                <CodeField form={form} hint={t('account.codeHintForNew')} />
            ) : (
                <FormField
                    form={form}
                    name="academyName"
                    label={t('account.academyName')}
                    placeholder={t('account.examples.academy')}
                />
            )}
            <FormField
                form={form}
                name="displayName"
                autoComplete="name"
                label={t('account.yourName')}
                placeholder={t('account.examples.name')}
            />
            <EmailField form={form} />
            <NewPasswordField form={form} name="password" label={t('account.password')} />
            <AddressField form={form} />
        </Screen>
    );
};

SignUp.propTypes = {route: PropTypes.object.isRequired};

export default SignUp;

import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import Column from '@/components/Column';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import Screen from '@/components/Screen';
import SubmitButton from '@/components/SubmitButton';
import {loginInput} from '@/domain/inputs/accounts';
import {setPreferences} from '@/stores/preferences';
import {logIn} from '@/stores/session';
import AddressField from './AddressField';
import {useAccountForm} from './useAccountForm';

const SignIn = ({navigation}) => {
    const {t, i18n} = useTranslation();
    const form = useAccountForm({
        schemaOf: () => loginInput,
        onSubmit: (input) => logIn(input, t('account.whichAcademy')),
    });
    const otherLanguage = i18n.language === 'ko' ? 'en' : 'ko';
    const openSignUp = (mode) =>
        navigation.navigate('SignUp', {
            mode,
            ...(form.getFieldState('address').isDirty && {address: form.getValues('address')}),
        });

    return (
        <Screen
            isRoot
            title={t('common.appName')}
            actions={
                <Chip
                    icon="globe-outline"
                    label={t(`more.languages.${otherLanguage}`)}
                    onPress={() => setPreferences({language: otherLanguage})}
                />
            }
        >
            <AppText variant="heading" tone="accent">
                {t('account.tagline')}
            </AppText>
            <FormField form={form} name="email" kind="email" label={t('common.email')} />
            <FormField
                form={form}
                name="password"
                kind="password"
                label={t('account.password')}
                onSubmitEditing={form.submit}
            />
            <AddressField form={form} />
            <SubmitButton form={form} label={t('account.signIn')} />
            <Column gap="small">
                <AppText variant="label">{t('account.newHere')}</AppText>
                <FieldPair>
                    <Button variant="secondary" label={t('account.create')} onPress={() => openSignUp('create')} />
                    <Button variant="secondary" label={t('account.join')} onPress={() => openSignUp('join')} />
                </FieldPair>
            </Column>
            <AppText variant="small" tone="muted">
                {t('account.forgot')}
            </AppText>
        </Screen>
    );
};

SignIn.propTypes = {navigation: PropTypes.object.isRequired};

export default SignIn;

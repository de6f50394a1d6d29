import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import Column from '@/components/Column';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import Logo from '@/components/Logo';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import SubmitButton from '@/components/SubmitButton';
import {loginInput, TOKEN_IDLE_DAYS} from '@/domain/inputs/accounts';
import {setPreferences} from '@/stores/preferences';
import {useSession} from '@/stores/session';
import {logIn} from '@/stores/signIn';
import AddressField from './AddressField';
import EmailField from './EmailField';
import ResetSheet from './ResetSheet';
import {useAccountForm} from './useAccountForm';

const SignIn = ({navigation, route}) => {
    const {t, i18n} = useTranslation();
    const departure = useSession((state) => state.departure);
    const [isResetting, setIsResetting] = useState(false);
    const form = useAccountForm({schemaOf: () => loginInput, onSubmit: logIn});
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
            <Row gap="card">
                <Logo />
                <Column fills>
                    <AppText variant="heading">{t('account.tagline')}</AppText>
                </Column>
            </Row>
            {Boolean(departure) && (
                <Notice tone="warning" message={t(`account.signedOut.${departure}`, {days: TOKEN_IDLE_DAYS})} />
            )}
            {Boolean(route.params?.taskId) && <Notice message={t('account.taskAhead')} />}
            <EmailField form={form} />
            <FormField
                form={form}
                name="password"
                kind="password"
                label={t('account.password')}
                onSubmitEditing={form.submit}
            />
            <AddressField form={form} />
            <Column gap="tiny">
                <SubmitButton form={form} label={t('account.signIn')} />
                <Button variant="plain" label={t('account.forgot')} onPress={() => setIsResetting(true)} />
            </Column>
            <Column gap="small">
                <AppText variant="label">{t('account.newHere')}</AppText>
                <FieldPair>
                    <Button variant="secondary" label={t('account.create')} onPress={() => openSignUp('create')} />
                    <Button variant="secondary" label={t('account.join')} onPress={() => openSignUp('join')} />
                </FieldPair>
            </Column>
            {isResetting && (
                <ResetSheet
                    email={form.getValues('email')}
                    address={form.getValues('address')}
                    onClose={() => setIsResetting(false)}
                />
            )}
        </Screen>
    );
};

SignIn.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default SignIn;

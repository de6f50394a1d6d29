import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {RESET_CODE_MINUTES, resetInput, resetRequestInput} from '@/domain/inputs/accounts';
import {requestResetCode, resetPassword} from '@/stores/signIn';
import AddressField from './AddressField';
import CodeField from './CodeField';
import EmailField from './EmailField';
import NewPasswordField from './NewPasswordField';
import {useAccountForm} from './useAccountForm';

/** Asks for a code by e-mail, and then signs in with it and a new password. */
const ResetSheet = ({email, address, onClose}) => {
    const {t} = useTranslation();
    const [reply, setReply] = useState(null);
    const isSent = Boolean(reply?.isMailSetUp);
    const form = useAccountForm({
        defaults: {email, code: ''},
        address,
        schemaOf: () => (isSent ? resetInput : resetRequestInput),
        onSubmit: async (input) => (isSent ? resetPassword(input) : setReply(await requestResetCode(input))),
    });
    const footer = <SubmitButton form={form} label={t(isSent ? 'account.reset.save' : 'account.reset.send')} />;

    return (
        <Sheet title={t('account.reset.title')} onClose={onClose} footer={footer}>
            {isSent ? (
                <>
                    <AppText>
                        {t('account.reset.sent', {email: form.getValues('email').trim(), minutes: RESET_CODE_MINUTES})}
                    </AppText>
                    <CodeField form={form} label={t('account.reset.code')} hint={t('account.reset.noCode')} />
                    <NewPasswordField form={form} name="password" label={t('more.newPassword')} />
                    <Button variant="plain" label={t('account.reset.again')} onPress={() => setReply(null)} />
                </>
            ) : (
                <>
                    <EmailField form={form} hint={t('account.reset.hint')} onSubmitEditing={form.submit} />
                    <AddressField form={form} />
                    {reply && <Notice tone="warning" message={t('account.reset.noMail')} />}
                </>
            )}
        </Sheet>
    );
};

ResetSheet.propTypes = {
    email: PropTypes.string.isRequired,
    address: PropTypes.string.isRequired,
    onClose: PropTypes.func.isRequired,
};

export default ResetSheet;

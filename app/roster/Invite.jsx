import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import FormField from '@/components/FormField';
import InviteCode from '@/components/InviteCode';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import SubmitButton from '@/components/SubmitButton';
import {inviteInput} from '@/domain/inputs/accounts';
import {useAppForm} from '@/helpers/useAppForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {inviteMember} from '@/stores/members';
import {useChannelsSetUp} from '@/stores/session';
import EmailField from '../account/EmailField';
import InviteDeliveries from './InviteDeliveries';
import PhoneField from './PhoneField';

const Invite = ({navigation}) => {
    const {t, i18n} = useTranslation();
    const channels = useChannelsSetUp();
    const [invite, setInvite] = useState(null);
    const handleDone = (result) => {
        setInvite(result);
        form.reset();
    };
    const form = useAppForm({
        defaults: {name: '', phone: '', email: ''},
        schema: inviteInput,
        onSubmit: (input, submission) => inviteMember({...input, language: i18n.language}, submission),
        onDone: handleDone,
    });
    useLeaveGuard(form);

    if (invite) {
        return (
            <Screen title={t('roster.invite')} footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
                <AppText>{t('roster.codeReady', {name: invite.membership.displayName})}</AppText>
                <Card>
                    <InviteCode code={invite.code} />
                </Card>
                <InviteDeliveries membershipId={invite.membership.id} onRenewed={setInvite} />
            </Screen>
        );
    }
    return (
        <Screen title={t('roster.invite')} footer={<SubmitButton form={form} label={t('roster.sendCode')} />}>
            <FormField form={form} name="name" label={t('common.name')} placeholder={t('account.examples.name')} />
            <PhoneField form={form} />
            <EmailField form={form} autoComplete="off" />
            <Notice message={t(`roster.sentBy.${channels.length > 1 ? 'both' : (channels[0] ?? 'none')}`)} />
        </Screen>
    );
};

Invite.propTypes = {navigation: PropTypes.object.isRequired};

export default Invite;

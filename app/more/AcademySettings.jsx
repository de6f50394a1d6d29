import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import InviteCode from '@/components/InviteCode';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import {academyInput} from '@/domain/inputs/accounts';
import {useAction} from '@/helpers/useAction';
import {confirm} from '@/stores/feedback';
import {renewAcademyCode, updateAcademy, useAccount} from '@/stores/session';
import FallbackSwitch from '../alerts/FallbackSwitch';
import ChannelStatus from '../parents/ChannelStatus';
import NameForm from './NameForm';

const AcademySettings = () => {
    const {t} = useTranslation();
    const {academy} = useAccount();
    const [renew, isRenewing] = useAction(renewAcademyCode);
    const handleRenew = async () => {
        if (await confirm({title: t('more.renewCode'), message: t('more.renewNote'), label: t('more.renewCode')}))
            await renew();
    };

    return (
        <Screen title={t('more.academy')}>
            <NameForm
                name="name"
                label={t('account.academyName')}
                record={academy}
                schema={academyInput}
                onSubmit={updateAcademy}
            />
            <FallbackSwitch />
            <Section title={t('more.academyCode')}>
                <AppText variant="small" tone="muted">
                    {t('more.academyCodeNote')}
                </AppText>
                <Card>
                    <InviteCode code={academy.inviteCode} />
                    <Button
                        variant="plain"
                        isCompact
                        label={t('more.renewCode')}
                        isBusy={isRenewing}
                        onPress={handleRenew}
                    />
                </Card>
            </Section>
            <ChannelStatus academyId={academy.id} />
        </Screen>
    );
};

export default AcademySettings;

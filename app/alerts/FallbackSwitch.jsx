import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Notice from '@/components/Notice';
import SettingRow from '@/components/SettingRow';
import {FALLBACK_MINUTES, NIGHT} from '@/domain/alerts';
import {formatRange} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {updateAcademy, useAccount, useChannelsSetUp} from '@/stores/session';

/** The messages go out in the language in which the director switches them on. */
const FallbackSwitch = () => {
    const {t, i18n} = useTranslation();
    const {academy} = useAccount();
    const canSend = useChannelsSetUp().length > 0;
    const [change] = useAction((isOn, submission) =>
        updateAcademy({fallbackLanguage: isOn ? i18n.language : null}, submission),
    );

    if (!canSend) return <Notice icon="mail-unread-outline" message={t('alerts.fallback.needsChannel')} />;
    return (
        <Column gap="small">
            <SettingRow
                icon="mail-unread-outline"
                label={t('alerts.fallback.label')}
                value={Boolean(academy.fallbackLanguage)}
                onChange={change}
            />
            <AppText variant="small" tone="muted">
                {t('alerts.fallback.note', {minutes: FALLBACK_MINUTES, night: formatRange(NIGHT.from, NIGHT.to)})}
            </AppText>
        </Column>
    );
};

export default FallbackSwitch;

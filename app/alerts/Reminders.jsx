import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import {FALLBACK_MINUTES} from '@/domain/alerts';
import {useAction} from '@/helpers/useAction';
import {fixReminders} from '@/stores/reminders';
import {useRinger} from '@/stores/ringer';
import {useAccount, useIsDirector} from '@/stores/session';
import ComingReminders from './ComingReminders';

const TONES = {on: 'success', inexact: 'warning', off: 'warning', failed: 'error', unavailable: 'muted'};

/** What reaches this device while the app is closed. */
const Reminders = () => {
    const {t} = useTranslation();
    const {state, canWake} = useRinger();
    const {academy} = useAccount();
    const isDirector = useIsDirector();
    const [fix, isFixing] = useAction(fixReminders);

    return (
        <Screen title={t('reminders.title')}>
            {state && (
                <Notice tone={TONES[state]} message={t(`reminders.states.${state}`)}>
                    {state !== 'on' && state !== 'unavailable' && (
                        <Button isCompact label={t(`reminders.fixes.${state}`)} isBusy={isFixing} onPress={fix} />
                    )}
                </Notice>
            )}
            {(state === 'on' || state === 'inexact') && (
                <Notice message={t(canWake ? 'reminders.wakes' : 'reminders.neverWakes')} />
            )}
            {Boolean(academy.fallbackLanguage) && academy.channels.length > 0 && (
                <Notice icon="mail-unread-outline" message={t('reminders.fallback', {minutes: FALLBACK_MINUTES})} />
            )}
            {!isDirector && <ComingReminders />}
        </Screen>
    );
};

export default Reminders;

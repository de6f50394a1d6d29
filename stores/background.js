/** What a phone does when its system wakes the closed app. */
import {defineBackgroundWork} from '@/services/background';
import {fetchNewAlerts} from './notifications';
import {sendQueued} from './outboxSender';
import {renewReminders} from './reminders';
import {whenRung} from './ringer';
import {refreshAccount, restoreSession, useSession} from './session';

const catchUp = async () => {
    await restoreSession();
    if (useSession.getState().account) await refreshAccount();
    if (useSession.getState().account?.membership.status !== 'active') return;
    // The system may end the app as soon as this settles, so a failure waits for the other parts.
    const parts = [sendQueued(), renewReminders(), fetchNewAlerts()];
    await Promise.allSettled(parts);
    await Promise.all(parts);
};

defineBackgroundWork(() => catchUp().finally(whenRung));

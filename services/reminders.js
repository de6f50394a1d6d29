/** Notifications that the phone itself rings at set times, also while the app is closed. */
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

const CHANNEL = 'recurring-tasks';

export const CAN_REMIND = true;

/** Android shows its permission prompt only to an app that has a channel. */
export const nameChannel = async (name) => {
    if (Platform.OS === 'android')
        await Notifications.setNotificationChannelAsync(CHANNEL, {
            name,
            // eslint-disable-next-line import/namespace -- the rule cannot follow this re-export
            importance: Notifications.AndroidImportance.HIGH,
        });
};

/** `isExact` is false where Android may hold a reminder back to save power. */
export const readAccess = async () => {
    const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
    const exact = await Notifications.getExactAlarmPermissionsAsync();
    return {isAllowed: granted, canAsk: !granted && canAskAgain, isExact: exact.granted || !exact.canAskAgain};
};

export const askToNotify = () => Notifications.requestPermissionsAsync();
export const askForExactTimes = () => Notifications.requestExactAlarmPermissionsAsync();

/**
 * Makes these, each `{id, title, body, time}`, the only pending ones. One with a known id is
 * replaced in place, so an app that is closed halfway loses none.
 */
export const replaceAll = async (reminders) => {
    for (const {identifier} of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!reminders.some(({id}) => id === identifier))
            await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const {id, title, body, time} of reminders) {
        // iOS rounds a time down to the second, and refuses one that has passed.
        if (time <= Date.now() + 1000) continue;
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {title, body, sound: true},
            trigger: {type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL},
        });
    }
};

/** Removes the pending ones, and those that are showing. */
export const removeAll = () =>
    Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]);

/** `isShown()` decides on a reminder that comes due while the app is in the foreground. */
export const decideInForeground = (isShown) =>
    Notifications.setNotificationHandler({
        async handleNotification() {
            const shows = isShown();
            return {shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false};
        },
    });

/** Returns the function that stops listening. */
export const onTap = (handler) => {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => handler());
    return () => subscription.remove();
};

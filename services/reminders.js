/** Notifications that the phone itself shows, at once or at set times, also while the app is closed. */
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

// Android keeps what its user has chosen for a channel under the id.
const CHANNELS = {reminders: 'recurring-tasks', alerts: 'alerts'};
const SAME_TIME_MS = 5000;

export const CAN_REMIND = true;

/** Android shows its permission prompt only to an app that has a channel. `nameOf` gets `reminders` or `alerts`. */
export const nameChannels = async (nameOf) => {
    if (Platform.OS !== 'android') return;
    for (const [kind, id] of Object.entries(CHANNELS)) {
        // eslint-disable-next-line import/namespace -- the rule cannot follow this re-export
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(id, {name: nameOf(kind), importance});
    }
};

/** `isExact` is false where Android may hold a reminder back to save power. */
export const readAccess = async () => {
    const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
    const exact = await Notifications.getExactAlarmPermissionsAsync();
    return {isAllowed: granted, canAsk: !granted && canAskAgain, isExact: exact.granted || !exact.canAskAgain};
};

export const askToNotify = () => Notifications.requestPermissionsAsync();
export const askForExactTimes = () => Notifications.requestExactAlarmPermissionsAsync();

/** A note is `{id, title, body, subject}`. One with a known id takes its place. `subject` comes back with a tap. */
const put = ({id, title, body, subject}, trigger) =>
    Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {title, body, sound: true, data: {subject: JSON.stringify(subject)}},
        trigger,
    });

const subjectOf = ({request}) => JSON.parse(request.content.data?.subject ?? '{}');

export const show = (note) => put(note, {channelId: CHANNELS.alerts});

/** Takes those of the `ids` that are showing off the screen. */
export const dismiss = async (ids) => {
    for (const {request} of await Notifications.getPresentedNotificationsAsync())
        if (ids.includes(request.identifier)) await Notifications.dismissNotificationAsync(request.identifier);
};

export const pendingIds = async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({identifier}) => identifier);

// What this run of the app has set. A new run sets all again, since a forced stop ends Android's alarms.
const lastSet = new Map();

/** Makes these notes, each with a `time`, the only pending ones. An app that is closed halfway loses none. */
export const replaceAll = async (notes, isExact) => {
    const pending = await pendingIds();
    const isUnwanted = (id) => !notes.some((note) => note.id === id);
    [...lastSet.keys()].filter(isUnwanted).forEach((id) => lastSet.delete(id));
    for (const id of pending.filter(isUnwanted)) await Notifications.cancelScheduledNotificationAsync(id);

    for (const {time, ...note} of notes) {
        const form = JSON.stringify([note, isExact]);
        const last = pending.includes(note.id) && lastSet.get(note.id);
        if (last?.form === form && Math.abs(last.time - time) < SAME_TIME_MS) continue;
        // iOS rounds a time down to the second, and refuses one that has passed.
        if (time <= Date.now() + 1000) continue;
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        await put(note, {type, date: time, channelId: CHANNELS.reminders});
        lastSet.set(note.id, {form, time});
    }
};

/** Removes the pending ones, and those that are showing. */
export const removeAll = () =>
    Promise.all([Notifications.cancelAllScheduledNotificationsAsync(), Notifications.dismissAllNotificationsAsync()]);

/** `isShown(subject)` decides on a reminder that comes due while the app is in the foreground. */
export const decideInForeground = (isShown) =>
    Notifications.setNotificationHandler({
        async handleNotification(notification) {
            const shows = isShown(subjectOf(notification));
            return {shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false};
        },
    });

/** `handler(subject)` hears each tap once, also the one that started the app. Returns the function that stops that. */
export const onTap = (handler) => {
    const take = (response) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(subjectOf(response.notification));
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
};

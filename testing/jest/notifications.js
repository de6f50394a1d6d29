/** Stands in for expo-notifications. `phone` is what the device holds, for tests to read and set. */
const IOS_LIMIT = 64;
const ALLOWED = {granted: true, canAskAgain: true};

export const phone = {
    reset: () =>
        Object.assign(phone, {
            pending: new Map(),
            permission: ALLOWED,
            exactAlarms: ALLOWED,
            answer: ALLOWED,
            prompts: 0,
            beforeSchedule: async () => {},
        }),
    tapListeners: new Set(),
};
phone.reset();

export const AndroidImportance = {HIGH: 6};
export const SchedulableTriggerInputTypes = {DATE: 'date'};

export const setNotificationChannelAsync = async () => {};
export const setNotificationHandler = (handler) => (phone.handler = handler);
export const dismissAllNotificationsAsync = async () => {};

export const getPermissionsAsync = async () => phone.permission;
export const requestPermissionsAsync = async () => {
    phone.prompts += 1;
    return (phone.permission = phone.answer);
};
export const getExactAlarmPermissionsAsync = async () => phone.exactAlarms;
export const requestExactAlarmPermissionsAsync = async () => (phone.exactAlarms = phone.answer);

export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()];
export const cancelScheduledNotificationAsync = async (identifier) => phone.pending.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => phone.pending.clear();
export const scheduleNotificationAsync = async (request) => {
    await phone.beforeSchedule();
    if (phone.pending.has(request.identifier) || phone.pending.size < IOS_LIMIT)
        phone.pending.set(request.identifier, request);
};

export const addNotificationResponseReceivedListener = (listener) => {
    phone.tapListeners.add(listener);
    return {remove: () => phone.tapListeners.delete(listener)};
};

/** Stands in for expo-notifications. `phone` is what the device holds, for tests to read and set. */
const IOS_LIMIT = 64;
const ALLOWED = {granted: true, canAskAgain: true};

const tapListeners = new Set();

const present = (request) => {
    phone.pending.delete(request.identifier);
    phone.showing.set(request.identifier, request);
    phone.rung.push(request.content);
};

export const phone = {
    reset: () =>
        Object.assign(phone, {
            pending: new Map(),
            showing: new Map(),
            rung: [],
            lastTap: null,
            permission: ALLOWED,
            exactAlarms: ALLOWED,
            answer: ALLOWED,
            prompts: 0,
            beforeSchedule: async () => {},
        }),
    /** A pending notification's time comes. */
    ring: (identifier) => present(phone.pending.get(identifier)),
    tap(identifier) {
        phone.lastTap = {notification: {request: phone.showing.get(identifier)}};
        phone.showing.delete(identifier);
        tapListeners.forEach((listener) => listener(phone.lastTap));
    },
};
phone.reset();

export const AndroidImportance = {HIGH: 6};
export const SchedulableTriggerInputTypes = {DATE: 'date'};

export const setNotificationChannelAsync = async () => {};
export const setNotificationHandler = (handler) => (phone.handler = handler);

export const getPresentedNotificationsAsync = async () => [...phone.showing.values()].map((request) => ({request}));
export const dismissNotificationAsync = async (identifier) => phone.showing.delete(identifier);
export const dismissAllNotificationsAsync = async () => phone.showing.clear();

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
    const {identifier, trigger} = request;
    if (trigger !== null && !trigger?.type && !trigger?.channelId) throw new TypeError('The trigger is invalid.');
    await phone.beforeSchedule();
    if (!trigger?.type) present(request);
    else if (phone.pending.has(identifier) || phone.pending.size < IOS_LIMIT) phone.pending.set(identifier, request);
};

export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => void (phone.lastTap = null);
export const addNotificationResponseReceivedListener = (listener) => {
    tapListeners.add(listener);
    return {remove: () => tapListeners.delete(listener)};
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import {Failure} from './failure';

/** A damaged record can never be read again, so it counts as none, and holds up no other. */
const parse = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

export const load = async (key) => parse(await AsyncStorage.getItem(key));

/** For what the app can do without. */
export const loadIfReadable = (key) => load(key).catch(() => null);

export const loadAll = async (prefix) => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([, value]) => parse(value)).filter(Boolean);
};

export const save = (key, value) =>
    AsyncStorage.setItem(key, JSON.stringify(value)).catch((cause) =>
        Promise.reject(new Failure('device_full', {cause})),
    );

export const remove = (key) => AsyncStorage.removeItem(key);

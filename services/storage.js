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

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const loadAll = async (prefix) =>
    (await AsyncStorage.multiGet(await keysUnder(prefix))).map(([, value]) => parse(value)).filter(Boolean);

export const save = (key, value) =>
    AsyncStorage.setItem(key, JSON.stringify(value)).catch((cause) =>
        Promise.reject(new Failure('device_full', {cause})),
    );

export const remove = (key) => AsyncStorage.removeItem(key);

export const removeAll = async (prefix, {except} = {}) =>
    Promise.all((await keysUnder(prefix)).filter((key) => !except || !key.startsWith(except)).map(remove));

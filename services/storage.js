import AsyncStorage from '@react-native-async-storage/async-storage';
import {Failure} from './failure';

export const load = async (key) => JSON.parse(await AsyncStorage.getItem(key));

export const loadAll = async (prefix) => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([, value]) => JSON.parse(value)).filter(Boolean);
};

export const save = (key, value) =>
    AsyncStorage.setItem(key, JSON.stringify(value)).catch((cause) =>
        Promise.reject(new Failure('device_full', {cause})),
    );

export const remove = (key) => AsyncStorage.removeItem(key);

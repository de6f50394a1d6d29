import AsyncStorage from '@react-native-async-storage/async-storage';

/** What the device holds under a prefix, as `[key, text]` pairs. */
export const storedUnder = async (prefix = '') =>
    AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));

export const storedText = async (prefix) => (await storedUnder(prefix)).flat().join('\n');

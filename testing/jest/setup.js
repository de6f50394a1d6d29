/** Stand-ins for native modules, and Node's network in place of the phone's. */
import {setMaxListeners} from 'node:events';
import {readFileSync} from 'node:fs';
import timers from 'node:timers';
import {runInThisContext} from 'node:vm';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {Image} from 'react-native';
import WebSocket from 'ws';
import {pathOf} from './fileSystem';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
// Android's dialogs are looked up at import.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`, () => ({
        open: jest.fn(async () => ({action: 'dismissedAction'})),
        dismiss: jest.fn(async () => true),
    }));
}
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));
jest.mock('expo', () => ({...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {})}));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-task-manager', () => require('./backgroundTasks').taskManager);
jest.mock('expo-background-task', () => require('./backgroundTasks').backgroundTask);
jest.mock('expo-crypto', () => ({getRandomBytes: require('node:crypto').randomBytes}));
jest.mock('expo-localization', () => ({getLocales: jest.fn(() => [{languageCode: 'en'}])}));
jest.mock('expo-image-picker', () => ({
    getPendingResultAsync: jest.fn(async () => null),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: {manipulate: jest.fn()},
    SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
}));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));
jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn(async () => true)}));

Image.getSizeWithHeaders = jest.fn(async () => ({width: 320, height: 240}));

const node = runInThisContext('({fetch, Blob, FormData})');

/** React Native's FormData takes a file as `{uri, name, type}`. */
class PhoneFormData extends node.FormData {
    append(name, value, ...rest) {
        if (value.uri) super.append(name, new node.Blob([readFileSync(pathOf(value))], {type: value.type}), value.name);
        else super.append(name, value, ...rest);
    }
}

/** A phone's socket reports a failure only by closing. */
class PhoneSocket extends WebSocket {
    constructor(url) {
        super(url);
        this.on('error', () => {});
    }
}

for (const [name, value] of Object.entries({...node, FormData: PhoneFormData, WebSocket: PhoneSocket})) {
    Object.defineProperty(globalThis, name, {value, configurable: true, writable: true});
}

// A session's requests share one abort signal, which only Node warns of.
setMaxListeners(0);

// A cached query's lifetime must not keep the test process alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, ms) => timers.setTimeout(callback, ms).unref(),
    clearTimeout: timers.clearTimeout,
    setInterval: timers.setInterval,
    clearInterval: timers.clearInterval,
});

configure({asyncUtilTimeout: 30_000});

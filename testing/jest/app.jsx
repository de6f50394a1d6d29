/** Drives the whole app against the real backend. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, cleanup, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import App from '@/app/App';
// Compiled here, so that no test waits for it.
import '@/app/onDemandScreens';
import {navigationRef} from '@/app/RootNavigator';
import PickerInput from '@/components/PickerInput';
import {startHttpSession} from '@/services/http';
import {closeCache} from '@/stores/cache';
import {closeOutbox} from '@/stores/outbox';
import {whenStored} from '@/stores/outboxStore';
import {signOut, useSession} from '@/stores/session';
import {createAcademy} from '../academy.js';
import {startBackendProcess} from './backend';

// Replies and live events arrive when they do, outside any act().
const NOT_IN_ACT = /not wrapped in act|not configured to support act/;

/** Gives a test file a backend, and each test a fresh academy and device. Any console error fails the test. */
export const setUpApp = (backendOptions) => {
    const world = {};
    let errors;
    beforeAll(async () => {
        world.backend = await startBackendProcess(backendOptions);
    });
    beforeEach(async () => {
        errors = jest.spyOn(console, 'error').mockImplementation(() => {});
        Object.assign(world, await createAcademy(world.backend.url));
    });
    afterEach(async () => {
        cleanup();
        if (useSession.getState().account) await signOut();
        useSession.setState({isReady: false});
        await AsyncStorage.clear();
        const logged = errors.mock.calls.filter(([message]) => !NOT_IN_ACT.test(message));
        errors.mockRestore();
        expect(logged).toEqual([]);
    });
    afterAll(() => world.backend.close());
    return world;
};

export const goTo = (name, params) => act(async () => navigationRef.navigate(name, params));

/** Starts the app, signed in as the API client `account` when that has a token. */
export const launch = async ({url, token, user, academy, membership}) => {
    await AsyncStorage.setItem('address', JSON.stringify(url));
    if (token) await AsyncStorage.setItem('session', JSON.stringify({token, user, academy, membership}));
    render(<App />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
};

/** Starts the app again with nothing but what it stored. */
export const killAndReopen = async (account) => {
    await whenStored();
    cleanup();
    closeOutbox();
    startHttpSession('');
    closeCache();
    useSession.setState({isReady: false, account: null});
    await launch(account);
};

/** Waits for a control to show and be enabled, and presses it. */
export const press = async (name, role = 'button') => {
    fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
};

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Stands in for the system's picker. */
export const pick = async (label, value) => {
    await screen.findByLabelText(label);
    const input = screen.UNSAFE_getAllByType(PickerInput).find(({props}) => props.label === label);
    await act(async () => fireEvent(input, 'change', value));
};

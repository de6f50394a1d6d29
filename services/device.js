import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking} from 'react-native';

// By default netinfo probes a Google address. The app asks its own server instead.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Each returns the function that stops listening. */
export const onNetworkChange = (handler) => NetInfo.addEventListener(({isConnected}) => handler(isConnected !== false));

export const onForeground = (handler) => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && handler());
    return () => subscription.remove();
};

export const isInBackground = () => AppState.currentState === 'background';

export const openDeviceSettings = () => Linking.openSettings();

import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import App from '@/app/App';
import '@/stores/background';

// react-native-web throws and catches as it starts. At the bundle's top level, with developer tools attached,
// that makes a browser parse the whole bundle a second time.
if (Platform.OS === 'web') queueMicrotask(() => registerRootComponent(App));
else registerRootComponent(App);

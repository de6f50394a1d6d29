import {registerRootComponent} from 'expo';
import App from '@/app/App';
import '@/stores/background';

registerRootComponent(App);

import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import Dialog from '@/components/Dialog';
import {PaletteContext, paletteFor} from '@/context/theme';
import i18n from '@/locales';
import {usePreferences} from '@/stores/preferences';
import {queryClient} from '@/stores/queries';
import CrashGuard from './CrashGuard';
import RootNavigator from './RootNavigator';
import Startup from './Startup';

const App = () => {
    const {isDark, isColourBlind} = usePreferences();
    const isDeviceDark = useColorScheme() === 'dark';
    const colors = paletteFor({isDark: isDark ?? isDeviceDark, isColourBlind});

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{backgroundColor: colors.page}}>
            <PaletteContext value={colors}>
                <QueryClientProvider client={queryClient}>
                    <I18nextProvider i18n={i18n}>
                        <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
                        <CrashGuard>
                            <Startup>
                                <RootNavigator />
                            </Startup>
                        </CrashGuard>
                        <Dialog />
                    </I18nextProvider>
                </QueryClientProvider>
            </PaletteContext>
        </SafeAreaProvider>
    );
};

export default App;

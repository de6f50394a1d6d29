import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import {StyleSheet, useColorScheme, View} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import FeedbackHost from '@/components/FeedbackHost';
import {SIZE} from '@/constants/tokens';
import {PaletteContext, paletteFor} from '@/context/theme';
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
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{backgroundColor: colors.well}}>
            <PaletteContext value={colors}>
                <QueryClientProvider client={queryClient}>
                    <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
                    <View style={[styles.column, {backgroundColor: colors.page}]}>
                        <CrashGuard>
                            <Startup>
                                <RootNavigator />
                            </Startup>
                        </CrashGuard>
                        <FeedbackHost />
                    </View>
                </QueryClientProvider>
            </PaletteContext>
        </SafeAreaProvider>
    );
};

const styles = StyleSheet.create({column: {flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center'}});

export default App;

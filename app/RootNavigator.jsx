import {createNavigationContainerRef, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useColors} from '@/context/theme';
import {resumeAttaching} from '@/stores/drafts';
import {showFailure} from '@/stores/feedback';
import {onAlert} from '@/stores/notifications';
import {startRevoking} from '@/stores/revocations';
import {onPhoneTap} from '@/stores/ringer';
import {useAccount, useSession} from '@/stores/session';
import {startSync} from '@/stores/sync';
import {announceAlert, openAlert} from './alerts/alerts';
import {roleOf, screensFor} from './screens';
import TabNavigator from './TabNavigator';
import {DRAFT_SCREENS} from './tasks/UnsentItem';

const Stack = createNativeStackNavigator();

export const navigationRef = createNavigationContainerRef();

const pathsOf = (screens) => Object.fromEntries(screens.map(({name, path}) => [name, path]));

/** A page opened by its address sits on the tabs, so that Back has somewhere to go. */
const linkingFor = ({tabs, stack}) => ({
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
        path: 'app',
        initialRouteName: tabs.length ? 'Tabs' : stack[0].name,
        screens: {...(tabs.length && {Tabs: {screens: pathsOf(tabs)}}), ...pathsOf(stack)},
    },
});

const resumeDraft = () =>
    resumeAttaching((taskId, type) => navigationRef.navigate(DRAFT_SCREENS[type], {taskId})).catch(showFailure);

const RootNavigator = () => {
    const {t} = useTranslation();
    const colors = useColors();
    const account = useAccount();
    const role = roleOf(account);
    const {id: membershipId, status} = account?.membership ?? {};
    const hasSwitched = useSession(({departure}) => departure === 'switch');
    const key = `${membershipId} ${role}`;
    const [readyKey, setReadyKey] = useState(null);
    const takesTaps = readyKey === key && status === 'active';
    const screens = useMemo(() => screensFor(role), [role]);
    const linking = useMemo(() => linkingFor(screens), [screens]);
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            dark: colors.scheme === 'dark',
            colors: {...DefaultTheme.colors, background: colors.page},
        }),
        [colors],
    );

    useEffect(() => startRevoking(), []);
    useEffect(() => (membershipId ? startSync(status) : undefined), [membershipId, status]);
    useEffect(() => onAlert((alert) => announceAlert(navigationRef, alert)), []);
    useEffect(() => (takesTaps ? onPhoneTap((alert) => openAlert(navigationRef, alert)) : undefined), [takesTaps]);

    const handleReady = () => {
        setReadyKey(key);
        resumeDraft();
    };

    if (hasSwitched && !account) return null;
    return (
        <NavigationContainer
            key={key}
            ref={navigationRef}
            linking={linking}
            // A browser's address still names a page of the academy that was left.
            initialState={hasSwitched ? {routes: [{name: linking.config.initialRouteName}]} : undefined}
            theme={theme}
            onReady={handleReady}
            documentTitle={{formatter: () => t('common.appName')}}
        >
            <Stack.Navigator screenOptions={{headerShown: false}}>
                {screens.tabs.length > 0 && (
                    <Stack.Screen name="Tabs">
                        {() => <TabNavigator tabs={screens.tabs} menu={screens.menu} />}
                    </Stack.Screen>
                )}
                {screens.stack.map(({name, component}) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default RootNavigator;

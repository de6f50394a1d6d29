import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/**
 * Turns the tabs behind this screen to Parents, however it was opened. Then every way back leads
 * there: the header's button, Android's, and the swipe on iOS.
 */
export const useParentsBehind = () => {
    const navigation = useNavigation();
    useEffect(() => {
        const [tabs] = navigation.getState().routes;
        if (tabs.state?.routes[tabs.state.index]?.name !== 'Parents')
            navigation.dispatch({...CommonActions.setParams({screen: 'Parents'}), source: tabs.key});
    }, [navigation]);
};

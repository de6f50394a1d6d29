import {useNavigationState} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';

// A query, because React's `lazy` never tries again once a load has failed.
const CODE = {
    queryKey: ['code'],
    queryFn: () => import('./onDemandScreens').catch((cause) => Promise.reject({code: 'offline', cause})),
    staleTime: Infinity,
    gcTime: Infinity,
};

/** A screen of ./onDemandScreens, which a browser loads when the first of them opens. */
export const onDemand = (name) => {
    const OnDemand = (props) => {
        const {t} = useTranslation();
        const isTab = useNavigationState(({type}) => type === 'tab');
        const code = useQuery(CODE);
        const Component = code.data?.[name];
        if (Component) return <Component {...props} />;
        return (
            <Screen isRoot={isTab} title={t('common.appName')}>
                <Loaded query={code}>{() => null}</Loaded>
            </Screen>
        );
    };
    return OnDemand;
};

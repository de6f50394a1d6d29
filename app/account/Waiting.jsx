import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import {signOut, useAccount} from '@/stores/session';

const Waiting = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {academy, membership} = useAccount();
    const isDeclined = membership.status === 'inactive';
    return (
        <Screen isRoot title={academy.name}>
            <EmptyState
                icon={isDeclined ? 'close-circle-outline' : 'hourglass-outline'}
                message={t(isDeclined ? 'account.declined' : 'account.waiting')}
            />
            <Button
                variant="secondary"
                label={t('more.academies.title')}
                onPress={() => navigation.navigate('Academies')}
            />
            <Button variant="plain" label={t('more.signOut')} onPress={signOut} />
        </Screen>
    );
};

export default Waiting;

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '@/components/IconButton';
import {useNotifications, useUnreadCount} from '@/stores/notifications';

const AlertBell = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    // Fetched ahead, so that the list opens without a connection.
    useNotifications();
    return (
        <IconButton
            icon="notifications-outline"
            label={t('alerts.title')}
            count={useUnreadCount()}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
};

export default AlertBell;

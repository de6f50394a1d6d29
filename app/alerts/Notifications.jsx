import PropTypes from 'prop-types';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import {LIMITS} from '@/domain/limits';
import {useAction} from '@/helpers/useAction';
import {readAlerts, readAllAlerts, useNotifications, useUnreadCount} from '@/stores/notifications';
import AlertRow from './AlertRow';
import {screenOf} from './alerts';

const renderAlert = (alert) => <AlertRow alert={alert} />;

const Notifications = ({navigation}) => {
    const {t} = useTranslation();
    const alerts = useNotifications();
    const unread = useUnreadCount();
    const [readAll, isBusy] = useAction(readAllAlerts);

    // An alert with no subject to open has said all that it has once this list was seen.
    useEffect(
        () =>
            navigation.addListener('beforeRemove', () => {
                const seen = alerts.data?.filter((alert) => !alert.readAt && !screenOf(alert)) ?? [];
                if (seen.length) readAlerts({ids: seen.slice(0, LIMITS.pageSize).map(({id}) => id)});
            }),
        [navigation, alerts.data],
    );

    return (
        <Screen
            title={t('alerts.title')}
            isScrolling={false}
            actions={
                unread > 0 && (
                    <Button variant="plain" isCompact label={t('alerts.readAll')} isBusy={isBusy} onPress={readAll} />
                )
            }
        >
            <PagedList
                query={alerts}
                renderItem={renderAlert}
                empty={<EmptyState icon="notifications-outline" message={t('alerts.empty')} />}
            />
        </Screen>
    );
};

Notifications.propTypes = {navigation: PropTypes.object.isRequired};

export default Notifications;

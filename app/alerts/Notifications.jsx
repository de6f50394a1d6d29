import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import {formatInstant} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {markNotificationsRead, useNotifications} from '@/stores/notifications';
import {describeAlert, openAlert} from './alerts';

const Notifications = ({navigation}) => {
    const {t} = useTranslation();
    const today = useToday();
    const alerts = useNotifications();
    const [readAll, isBusy] = useAction(() => markNotificationsRead());

    const renderAlert = (alert) => {
        const {title, message} = describeAlert(alert);
        return (
            <Card stripe={alert.readAt ? undefined : 'accent'} onPress={() => openAlert(navigation, alert)}>
                <Row wraps isSpread>
                    <AppText variant="strong">{title}</AppText>
                    {!alert.readAt && <Badge tone="accent" label={t('alerts.unread')} />}
                </Row>
                {Boolean(message) && <AppText numberOfLines={2}>{message}</AppText>}
                <AppText variant="small" tone="muted">
                    {formatInstant(alert.createdAt, today)}
                </AppText>
            </Card>
        );
    };

    return (
        <Screen
            title={t('alerts.title')}
            isScrolling={false}
            actions={
                alerts.data?.some((alert) => !alert.readAt) && (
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

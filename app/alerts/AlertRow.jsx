import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {describeAlert} from '@/helpers/describeAlert';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {openAlert} from './alerts';

const AlertRow = ({alert}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const {title, subject, note} = describeAlert(alert);
    const isUnread = !alert.readAt;
    return (
        <Card stripe={isUnread ? 'accent' : undefined} onPress={() => openAlert(navigation, alert)}>
            <Column gap="tiny">
                {Boolean(subject) && (
                    <AppText variant="small" tone={isUnread ? 'text' : 'muted'}>
                        {title}
                    </AppText>
                )}
                <AppText variant={isUnread ? 'strong' : 'body'} numberOfLines={3}>
                    {subject ?? title}
                </AppText>
                {Boolean(note) && (
                    <AppText variant="small" numberOfLines={2}>
                        {note}
                    </AppText>
                )}
                <Row wraps isSpread>
                    <AppText variant="small" tone="muted">
                        {formatInstant(alert.createdAt, today)}
                    </AppText>
                    {isUnread && <Badge tone="accent" label={t('alerts.unread')} />}
                </Row>
            </Column>
        </Card>
    );
};

AlertRow.propTypes = {alert: PropTypes.object.isRequired};

export default AlertRow;

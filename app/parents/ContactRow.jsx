import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {dateOf, timeOf} from '@/domain/time';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {addressesOf} from './addresses';
import DeliveryBadge from './DeliveryBadge';

const formatWhen = (instant, today) =>
    dateOf(instant) === today ? timeOf(instant) : formatDay(dateOf(instant), today, 'shortDate');

const ContactRow = ({contact, onPress}) => {
    const {t} = useTranslation();
    const today = useToday();
    const {name, studentName, lastMessage: last} = contact;
    const {phone, email} = addressesOf(contact);

    return (
        <Card onPress={onPress}>
            <Row gap="gap">
                <Avatar name={name} />
                <Column fills gap="none">
                    <Row>
                        <AppText variant="strong" numberOfLines={1} style={styles.fills}>
                            {name}
                        </AppText>
                        {last && (
                            <AppText variant="caption" tone="muted">
                                {formatWhen(last.createdAt, today)}
                            </AppText>
                        )}
                    </Row>
                    <AppText variant="small" numberOfLines={1}>
                        {t('parents.parentOf', {student: studentName})}
                    </AppText>
                    <Row>
                        <AppText variant="small" tone="muted" numberOfLines={1} style={styles.fills}>
                            {last ? last.body.replace(/\s+/g, ' ') : phone || email}
                        </AppText>
                        {last?.status === 'received' && <Badge tone="accent" label={t('parents.replied')} />}
                        {contact.hasFailure && <DeliveryBadge status="failed" />}
                    </Row>
                </Column>
            </Row>
        </Card>
    );
};

ContactRow.propTypes = {contact: PropTypes.object.isRequired, onPress: PropTypes.func.isRequired};

const styles = StyleSheet.create({fills: {flex: 1}});

export default ContactRow;

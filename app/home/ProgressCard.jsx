import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import ProgressBar from '@/components/ProgressBar';
import Row from '@/components/Row';

const ProgressCard = ({userId, name, done, total, overdue}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <Card onPress={() => navigation.navigate('Tasks', {assigneeId: userId})}>
            <Row gap="gap">
                <Avatar name={name} />
                <Column fills gap="small">
                    <Row>
                        <Column fills>
                            <AppText variant="strong" numberOfLines={1}>
                                {name}
                            </AppText>
                        </Column>
                        <AppText variant="label" tone="muted">
                            {total ? `${done}/${total}` : t('home.noneToday')}
                        </AppText>
                    </Row>
                    <ProgressBar label={t('home.progressOf', {name})} fraction={total && done / total} />
                    {overdue > 0 && (
                        <Row>
                            <Badge
                                tone="error"
                                icon="alert-circle"
                                label={t('home.overdueEarlier', {count: overdue})}
                            />
                        </Row>
                    )}
                </Column>
            </Row>
        </Card>
    );
};

ProgressCard.propTypes = {
    userId: PropTypes.string.isRequired,
    name: PropTypes.string.isRequired,
    done: PropTypes.number.isRequired,
    total: PropTypes.number.isRequired,
    overdue: PropTypes.number.isRequired,
};

export default memo(ProgressCard);

import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import ProgressBar from '@/components/ProgressBar';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {SIZE, SPACE, TYPE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';

/** One instructor's day. The card opens today's tasks, and the count at its side those of earlier days. */
const ProgressCard = ({userId, name, done, total, overdue, later}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles(makeStyles);
    const open = (when) => () => navigation.navigate('TasksOf', {assigneeId: userId, when});

    return (
        <Card role="group" aria-label={name} style={styles.card}>
            <Tap onPress={open('today')} style={styles.today}>
                <AppText variant="label" numberOfLines={1} style={styles.name}>
                    {name}
                </AppText>
                <ProgressBar label={t('home.progressOf', {name})} fraction={total && done / total} />
                <Row wraps style={styles.counts}>
                    {total > 0 && <AppText variant="caption">{`${done}/${total}`}</AppText>}
                    {(later > 0 || !total) && (
                        <AppText variant="caption" tone="muted" style={styles.note}>
                            {later ? t('home.laterCount', {count: later}) : t('home.noneToday')}
                        </AppText>
                    )}
                </Row>
            </Tap>
            {overdue > 0 && (
                <Tap
                    aria-label={t('home.overdueEarlier', {count: overdue})}
                    onPress={open('behind')}
                    style={styles.behind}
                >
                    <Row style={styles.figure}>
                        <Icon name="alert-circle" size={14} tone="error" />
                        <AppText variant="strong" tone="error">
                            {overdue}
                        </AppText>
                    </Row>
                    <AppText variant="caption" tone="error" style={styles.note}>
                        {t('home.behind')}
                    </AppText>
                </Tap>
            )}
        </Card>
    );
};

ProgressCard.propTypes = {
    userId: PropTypes.string.isRequired,
    name: PropTypes.string.isRequired,
    done: PropTypes.number.isRequired,
    total: PropTypes.number.isRequired,
    overdue: PropTypes.number.isRequired,
    later: PropTypes.number.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        card: {flexGrow: 1, flexDirection: 'row', gap: 0, padding: 0},
        today: {flex: 1, gap: SPACE.tiny, paddingHorizontal: SPACE.gap, paddingVertical: SPACE.small},
        // The roster may arrive after Home, and must not move the cards.
        name: {minHeight: TYPE.label.lineHeight},
        counts: {rowGap: 0},
        note: {fontWeight: '400'},
        behind: {
            alignItems: 'center',
            justifyContent: 'center',
            minWidth: SIZE.button + SPACE.tiny,
            paddingHorizontal: SPACE.tiny,
            borderLeftWidth: 1,
            borderColor: colors.border,
        },
        figure: {gap: 2},
    });

export default memo(ProgressCard);

import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {timeOf} from '@/domain/time';

/** The recurring tasks that are still to arrive. They cannot be worked on yet, so they are no cards. */
const LaterToday = ({items}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    return (
        items.length > 0 && (
            <Column role="region" aria-label={t('home.later')} gap="small" style={styles.box}>
                <AppText role="heading" aria-level={2} variant="label" tone="muted">
                    {t('home.later')}
                </AppText>
                {items.map(({ruleId, title, at}) => (
                    <Row key={ruleId} gap="gap" style={styles.row}>
                        <AppText variant="label" tone="muted" style={styles.time}>
                            {timeOf(at)}
                        </AppText>
                        <AppText variant="small" numberOfLines={2} style={styles.title}>
                            {title}
                        </AppText>
                    </Row>
                ))}
            </Column>
        )
    );
};

LaterToday.propTypes = {items: PropTypes.array.isRequired};

const makeStyles = (colors) =>
    StyleSheet.create({
        box: {
            paddingHorizontal: SPACE.card,
            paddingVertical: SPACE.gap,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderStyle: 'dashed',
            borderColor: colors.quiet,
        },
        row: {alignItems: 'flex-start'},
        time: {fontVariant: ['tabular-nums']},
        title: {flex: 1},
    });

export default LaterToday;

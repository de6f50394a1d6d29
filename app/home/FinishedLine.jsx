import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';

/** Stands for today's finished tasks, and says how many of them wait for the director. */
const FinishedLine = ({tasks, isAll, isUnfolded, onPress}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const submitted = tasks.filter((task) => task.status === 'submitted').length;
    return (
        <Tap aria-expanded={isUnfolded} onPress={onPress} style={styles.line}>
            <Icon name="checkmark-circle" size={20} tone="success" />
            <Row wraps isSpread style={styles.words}>
                <AppText variant="label" tone="success">
                    {t(isAll ? 'home.allFinished' : 'home.finished', {count: tasks.length})}
                </AppText>
                {submitted > 0 && !isUnfolded && (
                    <Row gap="tiny">
                        <AppText variant="small" tone="success">
                            {t('status.submitted')}
                        </AppText>
                        <AppText variant="label" tone="success">
                            {submitted}
                        </AppText>
                    </Row>
                )}
            </Row>
            <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="success" />
        </Tap>
    );
};

FinishedLine.propTypes = {
    tasks: PropTypes.array.isRequired,
    isAll: PropTypes.bool.isRequired,
    isUnfolded: PropTypes.bool.isRequired,
    onPress: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        line: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.small,
            paddingHorizontal: SPACE.card,
            paddingVertical: SPACE.small,
            borderRadius: RADIUS.card,
            backgroundColor: colors.successSoft,
        },
        words: {flex: 1, rowGap: 0},
    });

export default FinishedLine;

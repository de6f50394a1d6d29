import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import ProgressBar from '@/components/ProgressBar';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {FIGURES, onTimeShare} from '@/domain/summary';
import {useNames} from '@/stores/members';

const TONES = {onTime: 'text', late: 'warning', missed: 'error', open: 'text', redone: 'text'};
const WIDTH = {person: 100, figure: 47, share: 34};

export const MonthHead = () => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    return (
        <View aria-hidden style={[styles.row, styles.head]}>
            <AppText variant="caption" tone="muted" style={styles.person}>
                {t('summary.share')}
            </AppText>
            <View style={styles.figures}>
                {FIGURES.map((figure) => (
                    <AppText key={figure} variant="caption" tone="muted" style={styles.title}>
                        {t(`summary.figures.${figure}`)}
                    </AppText>
                ))}
            </View>
        </View>
    );
};

/** One instructor's month. On a narrow phone the figures go below the name. */
const MonthRow = ({row, onOpen}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const name = useNames()(row.userId);
    const share = onTimeShare(row);

    return (
        <View role="group" aria-label={name} style={[styles.row, styles.ruled]}>
            <View style={styles.person}>
                <AppText variant="label" numberOfLines={2}>
                    {name}
                </AppText>
                <Row gap="tiny">
                    <View style={styles.bar}>
                        <ProgressBar label={t('summary.share')} fraction={share ?? 0} />
                    </View>
                    <AppText variant="caption" tone="muted" style={styles.share}>
                        {share === null ? '–' : `${Math.round(share * 100)}%`}
                    </AppText>
                </Row>
            </View>
            <View style={styles.figures}>
                {FIGURES.map((figure) => (
                    <Tap
                        key={figure}
                        aria-label={`${t(`summary.figures.${figure}`)}: ${row[figure]}`}
                        disabled={!row[figure]}
                        onPress={() => onOpen(figure)}
                        style={styles.figure}
                    >
                        <AppText variant={row[figure] ? 'strong' : 'body'} tone={row[figure] ? TONES[figure] : 'muted'}>
                            {row[figure]}
                        </AppText>
                    </Tap>
                ))}
            </View>
        </View>
    );
};

MonthRow.propTypes = {row: PropTypes.object.isRequired, onOpen: PropTypes.func.isRequired};

const makeStyles = (colors) =>
    StyleSheet.create({
        row: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            paddingVertical: SPACE.small,
            paddingHorizontal: SPACE.tiny,
        },
        head: {backgroundColor: colors.well},
        ruled: {borderTopWidth: 1, borderColor: colors.border},
        person: {flexGrow: 1, flexBasis: WIDTH.person, paddingLeft: SPACE.small},
        bar: {flex: 1},
        share: {minWidth: WIDTH.share, marginRight: SPACE.tiny},
        figures: {flexGrow: 1, flexBasis: WIDTH.figure * FIGURES.length, flexDirection: 'row', alignItems: 'center'},
        title: {flex: 1, paddingHorizontal: 1, textAlign: 'center', fontWeight: '400'},
        figure: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    });

export default MonthRow;

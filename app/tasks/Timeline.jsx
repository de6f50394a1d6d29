import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Icon from '@/components/Icon';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import {STATUS_LOOK} from '@/components/TaskBadges';
import {SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {timelineOf} from '@/domain/tasks';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import ReportContent from './ReportContent';

/** Every change of status, with each round's report and decision in its place. */
const Timeline = ({task, shownAbove}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const today = useToday();
    const nameOf = useNames();
    const entries = timelineOf(task);

    return (
        <Section title={t('timeline.title')}>
            <View role="list">
                {entries.map(({status, actorId, at, report, comment}, index) => (
                    <View key={index} role="listitem" style={styles.entry}>
                        <View style={styles.rail}>
                            <Icon name={STATUS_LOOK[status].icon} size={20} tone={STATUS_LOOK[status].tone} />
                            {index < entries.length - 1 && <View style={styles.line} />}
                        </View>
                        <Column fills gap="tiny" style={styles.body}>
                            <AppText variant="label">{t(index ? `timeline.${status}` : 'timeline.created')}</AppText>
                            <AppText
                                variant="small"
                                tone="muted"
                            >{`${nameOf(actorId)} · ${formatInstant(at, today)}`}</AppText>
                            {report && report.id !== shownAbove && <ReportContent report={report} />}
                            {Boolean(comment) && (
                                <Notice tone={STATUS_LOOK[status].tone} icon="chatbubble-ellipses" message={comment} />
                            )}
                        </Column>
                    </View>
                ))}
            </View>
        </Section>
    );
};

Timeline.propTypes = {task: PropTypes.object.isRequired, shownAbove: PropTypes.string};

const makeStyles = (colors) =>
    StyleSheet.create({
        entry: {flexDirection: 'row', gap: SPACE.gap},
        rail: {alignItems: 'center', gap: SPACE.tiny, paddingBottom: SPACE.tiny},
        line: {flex: 1, width: 2, backgroundColor: colors.border},
        body: {paddingBottom: SPACE.card},
    });

export default Timeline;

import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Checkbox from '@/components/Checkbox';
import Column from '@/components/Column';
import Icon from '@/components/Icon';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import TaskRowTitle from '@/components/TaskRowTitle';
import Thumbnail from '@/components/Thumbnail';
import {RADIUS, SIZE, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {concernsOf} from '@/domain/home';
import {describeOccurrence, joinFacts} from '@/helpers/describeTask';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {formatMade} from '../tasks/formatMade';
import {useAccept} from './useAccept';
import {useIsCramped} from './useIsCramped';

const CONCERN_ICONS = {late: 'time-outline', unchecked: 'checkbox-outline', redone: 'refresh'};

const AcceptButton = ({reportId, subject}) => {
    const {t} = useTranslation();
    const [accept, isBusy] = useAccept();
    return (
        <Button
            isCompact
            variant="secondary"
            label={t('review.accept')}
            spokenLabel={t('reviews.acceptNamed', {subject})}
            isDisabled={isBusy}
            onPress={() => accept([reportId])}
        />
    );
};

AcceptButton.propTypes = {reportId: PropTypes.string.isRequired, subject: PropTypes.string.isRequired};

/** A waiting report, with Accept or, given `onSelect(reportId, isSelected)`, a checkbox. */
const ReviewCard = ({entry, isSelected = false, onSelect}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles(makeStyles);
    const today = useToday();
    const isCramped = useIsCramped();
    const {task, report, checks, attachmentCount} = entry;
    const author = useNames()(report.authorId);
    const day = describeOccurrence(task, today);
    const subject = joinFacts(task.title, day, author);
    const concerns = concernsOf(entry);

    return (
        <Card role="group" aria-label={subject} stripe={concerns.length ? 'warning' : 'quiet'} style={styles.card}>
            {onSelect && (
                <Checkbox
                    isLabelHidden
                    label={subject}
                    value={isSelected}
                    onChange={(value) => onSelect(report.id, value)}
                />
            )}
            <Tap onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})} style={styles.opener}>
                <Column fills gap="none">
                    <TaskRowTitle title={task.title} day={day} lines={1} />
                    <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.origin}>
                        {joinFacts(author, formatMade(report.madeAt, report.submittedAt, today))}
                    </AppText>
                    <Row wraps style={styles.remarks}>
                        {concerns.map((concern) => (
                            <Row key={concern} style={styles.concern}>
                                <Icon name={CONCERN_ICONS[concern]} size={14} tone="warning" />
                                <AppText variant="label" tone="warning">
                                    {t(`reviews.concerns.${concern}`, checks)}
                                </AppText>
                            </Row>
                        ))}
                        {Boolean(report.memo) && (
                            <AppText variant="small" numberOfLines={1} style={styles.memo}>
                                {report.memo}
                            </AppText>
                        )}
                    </Row>
                </Column>
                {attachmentCount > 0 && !isCramped && (
                    <View>
                        <Thumbnail file={report.attachments[0]} size={SIZE.touch} />
                        {attachmentCount > 1 && (
                            <AppText variant="caption" tone="onStage" style={styles.moreFiles}>
                                {`+${attachmentCount - 1}`}
                            </AppText>
                        )}
                    </View>
                )}
            </Tap>
            {!onSelect && <AcceptButton reportId={report.id} subject={subject} />}
        </Card>
    );
};

ReviewCard.propTypes = {entry: PropTypes.object.isRequired, isSelected: PropTypes.bool, onSelect: PropTypes.func};

const makeStyles = (colors) =>
    StyleSheet.create({
        card: {flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 0, paddingRight: SPACE.small},
        opener: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.small,
            paddingVertical: SPACE.small,
            paddingRight: SPACE.small,
        },
        origin: {fontWeight: '400'},
        remarks: {rowGap: 0},
        concern: {gap: 2},
        memo: {flex: 1},
        moreFiles: {
            position: 'absolute',
            right: 0,
            bottom: 0,
            paddingHorizontal: SPACE.tiny,
            borderRadius: RADIUS.small,
            overflow: 'hidden',
            backgroundColor: colors.stage,
        },
    });

export default memo(ReviewCard);

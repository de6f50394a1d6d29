import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import Icon from '@/components/Icon';
import Row from '@/components/Row';
import Section from '@/components/Section';
import {STATUS_LOOK} from '@/components/TaskBadges';
import {SPACE} from '@/constants/tokens';
import {timelineOf} from '@/domain/taskTimeline';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {useHold} from '@/stores/outbox';
import CommentBubble from './CommentBubble';
import {formatMade} from './formatMade';
import ReportCard from './ReportCard';
import UnsentItem from './UnsentItem';

const LOOKS = {
    ...STATUS_LOOK,
    created: {tone: 'muted', icon: 'add-circle-outline'},
    todo: {tone: 'muted', icon: 'arrow-undo-outline'},
    reassigned: {tone: 'muted', icon: 'swap-horizontal'},
    deadline: {tone: 'muted', icon: 'calendar-outline'},
};

/** All that happened to a task and was said about it, with the comments that are still on their way at its end. */
const Timeline = ({task, userId, shownAbove}) => {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useNames();
    const hold = useHold(task.id);
    const by = (authorId) => ({name: nameOf(authorId), isOwn: authorId === userId});
    const formats = {reassigned: nameOf, deadline: (instant) => formatInstant(instant, today)};

    const renderEvent = ({kind, actorId, at, madeAt, from, to, report, text}) => (
        <>
            <Row style={styles.event}>
                <Icon name={LOOKS[kind].icon} size={18} tone={LOOKS[kind].tone} />
                <Column fills gap="none">
                    <Row wraps gap="none">
                        <AppText variant="label" style={styles.what}>
                            {t(`timeline.${kind}`)}
                        </AppText>
                        <AppText variant="small" tone="muted" style={styles.when}>
                            {`${nameOf(actorId)} · ${formatMade(madeAt, at, today)}`}
                        </AppText>
                    </Row>
                    {to && <AppText variant="small">{`${formats[kind](from)} → ${formats[kind](to)}`}</AppText>}
                </Column>
            </Row>
            {report && report.id !== shownAbove && <ReportCard task={task} report={report} />}
            {Boolean(text) && <CommentBubble {...by(actorId)} text={text} />}
        </>
    );

    const renderComment = ({authorId, text, attachments, madeAt, createdAt, seenAt}) => {
        const isForOther = authorId === userId && task.assigneeId !== task.creatorId;
        const facts = [formatMade(madeAt, createdAt, today), isForOther && t(seenAt ? 'tasks.seen' : 'tasks.notSeen')];
        return (
            <CommentBubble {...by(authorId)} text={text} files={attachments} note={facts.filter(Boolean).join(' · ')} />
        );
    };

    const renderQueued = (item) =>
        item.state === 'waiting' && !hold ? (
            <CommentBubble
                {...by(userId)}
                isQueued
                text={item.memo.trim()}
                files={item.files}
                note={t('status.waiting')}
            />
        ) : (
            <UnsentItem isOnTask item={item} />
        );

    const queued = (task.queuedComments ?? []).filter(({id}) => !task.comments?.some(({clientId}) => clientId === id));
    const rows = [
        ...timelineOf(task).map((entry) => [
            `${entry.version} ${entry.kind}`,
            entry.comment ? renderComment(entry.comment) : renderEvent(entry),
        ]),
        ...queued.map((item) => [item.id, renderQueued(item)]),
    ];
    if (!rows.length) return null;

    return (
        <Section title={t('timeline.title')}>
            <Column role="list">
                {rows.map(([key, row]) => (
                    <Column key={key} role="listitem" gap="small">
                        {row}
                    </Column>
                ))}
            </Column>
        </Section>
    );
};

Timeline.propTypes = {
    task: PropTypes.object.isRequired,
    userId: PropTypes.string.isRequired,
    shownAbove: PropTypes.string,
};

const styles = StyleSheet.create({
    event: {alignItems: 'flex-start'},
    what: {marginRight: SPACE.small},
    when: {flexShrink: 1},
});

export default memo(Timeline);

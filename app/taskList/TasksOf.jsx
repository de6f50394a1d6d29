import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import {joinFacts} from '@/helpers/describeTask';
import {formatMonth} from '@/helpers/format';
import {useLaterToday} from '@/stores/home';
import {useNames} from '@/stores/members';
import {useIsDirector} from '@/stores/session';
import LaterToday from '../home/LaterToday';
import TaskRows from './TaskRows';

const TITLES = {today: 'home.today', behind: 'home.overdue', upcoming: 'home.upcoming'};

const StillToCome = ({userId}) => <LaterToday items={useLaterToday(userId).data ?? []} />;

StillToCome.propTypes = {userId: PropTypes.string.isRequired};

/** The tasks behind a count on Home or a figure of the month table. */
const TasksOf = ({route}) => {
    const {t} = useTranslation();
    const {assigneeId, when, month, figure} = route.params ?? {};
    const nameOf = useNames();
    const isAboutOther = useIsDirector() && Boolean(assigneeId);
    const subtitle = joinFacts(isAboutOther && nameOf(assigneeId), month && formatMonth(month));

    const heading = (
        <Column fills gap="none">
            <AppText role="heading" aria-level={1} variant="title">
                {t(figure ? `summary.figures.${figure}` : (TITLES[when] ?? 'tasks.title'))}
            </AppText>
            {Boolean(subtitle) && (
                <AppText variant="small" tone="muted" numberOfLines={2}>
                    {subtitle}
                </AppText>
            )}
        </Column>
    );

    return (
        <Screen isScrolling={false} heading={heading}>
            <TaskRows
                filters={{assigneeId, when, month, figure}}
                footer={isAboutOther && when === 'today' && <StillToCome userId={assigneeId} />}
                empty={<EmptyState icon="checkbox-outline" message={t('taskList.none')} />}
            />
        </Screen>
    );
};

TasksOf.propTypes = {route: PropTypes.object.isRequired};

export default TasksOf;

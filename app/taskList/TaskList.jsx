import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import {useIsDirector} from '@/stores/session';
import RuleList from '../rules/RuleList';
import TaskFilters from './TaskFilters';
import TaskRows from './TaskRows';

const NO_FILTERS = {status: undefined, assigneeId: undefined, date: undefined, ruleId: undefined};

const TaskList = ({navigation, route}) => {
    const {t} = useTranslation();
    const isDirector = useIsDirector();
    const {status, assigneeId, date, ruleId, view} = route.params ?? {};
    const isRecurring = isDirector && view === 'recurring';
    const filters = {assigneeId, date, ruleId, ...(status === 'overdue' ? {overdue: true} : {status})};
    const create = () => navigation.navigate('TaskEditor', isRecurring ? {repeat: 'daily'} : undefined);

    const views = [
        {value: undefined, label: t('rules.tasksTab')},
        {value: 'recurring', label: t('rules.tab')},
    ];
    const band = (
        <>
            {isDirector && (
                <Segmented
                    isLabelHidden
                    label={t('rules.view')}
                    options={views}
                    value={view}
                    onChange={(value) => navigation.setParams({view: value})}
                />
            )}
            {!isRecurring && (
                <TaskFilters filters={{status, assigneeId, date, ruleId}} onChange={navigation.setParams} />
            )}
        </>
    );

    const empty =
        status || assigneeId || date || ruleId ? (
            <EmptyState
                icon="funnel-outline"
                message={t('taskList.noMatch')}
                actionLabel={t('taskList.clearFilters')}
                onAction={() => navigation.setParams(NO_FILTERS)}
            />
        ) : (
            <EmptyState
                icon="checkbox-outline"
                message={t(isDirector ? 'taskList.empty' : 'taskList.emptyForInstructor')}
                actionLabel={t('tasks.create')}
                onAction={isDirector ? create : undefined}
            />
        );

    return (
        <Screen
            isRoot
            isScrolling={false}
            title={t('tasks.title')}
            actions={isDirector && <IconButton isFilled icon="add" label={t('tasks.new')} onPress={create} />}
            band={band}
        >
            {isRecurring ? <RuleList onCreate={create} /> : <TaskRows filters={filters} empty={empty} />}
        </Screen>
    );
};

TaskList.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default TaskList;

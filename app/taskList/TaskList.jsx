import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import {useIsDirector} from '@/stores/session';
import RuleList from '../rules/RuleList';
import Agenda from './Agenda';
import SearchField from './SearchField';
import TaskFilters from './TaskFilters';
import TaskRows from './TaskRows';

const NO_FILTERS = {status: undefined, assigneeId: undefined, date: undefined, ruleId: undefined};

const TaskList = ({navigation, route}) => {
    const {t} = useTranslation();
    const isDirector = useIsDirector();
    const {status, assigneeId, date, ruleId, search, view} = route.params ?? {};
    const isRecurring = isDirector && view === 'recurring';
    const isSearching = typeof search === 'string';
    const create = () => navigation.navigate('TaskEditor', isRecurring ? {repeat: 'daily'} : undefined);

    const actions = (
        <>
            <IconButton
                icon={isSearching ? 'close' : 'search-outline'}
                label={t(isSearching ? 'taskList.endSearch' : 'taskList.search')}
                onPress={() => navigation.setParams({search: isSearching ? undefined : '', view: undefined})}
            />
            <IconButton
                icon="stats-chart-outline"
                label={t('summary.title')}
                onPress={() => navigation.navigate('MonthTable')}
            />
            {isDirector && <IconButton isFilled icon="add" label={t('tasks.new')} onPress={create} />}
        </>
    );

    const views = [
        {value: undefined, label: t('rules.tasksTab')},
        {value: 'recurring', label: t('rules.tab')},
    ];
    const band = (
        <>
            {isSearching && <SearchField initial={search} onChange={navigation.setParams} />}
            {!isSearching && isDirector && (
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

    const isFiltered = Boolean(status || assigneeId || date || ruleId);
    const empty =
        isFiltered || search ? (
            <EmptyState
                icon={search ? 'search-outline' : 'funnel-outline'}
                message={t(isFiltered ? 'taskList.noMatch' : 'taskList.notFound')}
                actionLabel={t('taskList.clearFilters')}
                onAction={isFiltered ? () => navigation.setParams(NO_FILTERS) : undefined}
            />
        ) : (
            <EmptyState
                icon="checkbox-outline"
                message={t(isDirector ? 'taskList.empty' : 'taskList.emptyForInstructor')}
                actionLabel={t('tasks.create')}
                onAction={isDirector ? create : undefined}
            />
        );

    const filters = {
        assigneeId,
        ruleId,
        search: search?.trim() || undefined,
        ...(status === 'overdue' ? {overdue: true} : {status}),
        ...(date === 'upcoming' ? {when: date} : {date}),
    };
    // Each choice of filters is a new list, which starts at its own beginning.
    const key = JSON.stringify(filters);
    const tasks =
        status || date || search ? (
            <TaskRows key={key} filters={filters} empty={empty} />
        ) : (
            <Agenda
                key={key}
                filters={filters}
                empty={empty}
                onShowUpcoming={() => navigation.setParams({date: 'upcoming'})}
            />
        );

    return (
        <Screen isRoot isScrolling={false} title={t('tasks.title')} actions={actions} band={band}>
            {isRecurring ? <RuleList onCreate={create} /> : tasks}
        </Screen>
    );
};

TaskList.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default TaskList;

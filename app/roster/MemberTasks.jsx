import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import TaskRow from '@/components/TaskRow';
import {useTaskList} from '@/stores/taskList';

const SHOWN = 5;

const MemberTasks = ({userId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const tasks = useTaskList({assigneeId: userId});
    const showAll = () => navigation.popTo('Tabs', {screen: 'Tasks', params: {assigneeId: userId}});

    return (
        <Section
            title={t('tasks.title')}
            action={<Button variant="plain" isCompact label={t('roster.allTasks')} onPress={showAll} />}
        >
            <Loaded query={tasks}>
                {(items) =>
                    items.length ? (
                        items.slice(0, SHOWN).map((task) => <TaskRow key={task.id} task={task} />)
                    ) : (
                        <AppText tone="muted">{t('roster.noTasks')}</AppText>
                    )
                }
            </Loaded>
        </Section>
    );
};

MemberTasks.propTypes = {userId: PropTypes.string.isRequired};

export default MemberTasks;

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import TaskRow from '@/components/TaskRow';
import {useUnsentReports} from '@/stores/outbox';
import {useTodos} from '@/stores/home';
import SomeOf from './SomeOf';
import TodoCard from './TodoCard';

const SECTIONS = [
    {name: 'redo', tone: 'warning', first: 10, Item: TodoCard},
    {name: 'today', first: 30, Item: TodoCard},
    {name: 'overdue', tone: 'error', first: 5, Item: TaskRow},
    {name: 'upcoming', first: 3, Item: TaskRow},
];

const InstructorBlocks = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const unsent = useUnsentReports().length;

    return (
        <>
            {unsent > 0 && (
                <Notice tone="error" title={t('unsent.notice', {count: unsent})}>
                    <Button
                        variant="plain"
                        isCompact
                        label={t('unsent.open')}
                        onPress={() => navigation.navigate('Unsent')}
                    />
                </Notice>
            )}
            <Loaded query={useTodos()}>
                {(home) =>
                    SECTIONS.filter(({name}) => name === 'today' || home[name].length).map(
                        ({name, tone, first, Item}) => (
                            <Section key={name} title={t(`home.${name}`)} tone={tone} count={home[name].length}>
                                <SomeOf first={first} items={home[name]}>
                                    {(task) => <Item key={task.id} task={task} />}
                                </SomeOf>
                                {!home[name].length && (
                                    <EmptyState icon="cafe-outline" message={t('home.nothingToday')} />
                                )}
                            </Section>
                        ),
                    )
                }
            </Loaded>
        </>
    );
};

export default InstructorBlocks;

import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import TaskRow from '@/components/TaskRow';
import {useTodos} from '@/stores/home';
import Halves from './Halves';
import LaterToday from './LaterToday';
import SectionLink from './SectionLink';
import SomeOf from './SomeOf';
import TodaySection from './TodaySection';
import TodoCard from './TodoCard';

const FIRST = {redo: 10, overdue: 5, upcoming: 3};

const drawRow = (task) => <TaskRow key={task.id} task={task} />;

const Todos = ({home: {redo, today, later, overdue, upcoming, upcomingCount, isClosed}}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const thisDay = (
        <>
            {redo.length > 0 && (
                <Section gap="small" title={t('home.redo')} tone="warning" count={redo.length}>
                    <SomeOf first={FIRST.redo} items={redo}>
                        {(task) => <TodoCard key={task.id} task={task} />}
                    </SomeOf>
                </Section>
            )}
            <TodaySection tasks={today}>
                {isClosed && <Notice icon="moon-outline" message={t('home.closed')} />}
                {!isClosed && !today.length && later.length > 0 && (
                    <AppText tone="muted">{t('home.nothingYet')}</AppText>
                )}
                {!isClosed && !today.length && !later.length && (
                    <EmptyState icon="cafe-outline" message={t('home.nothingToday')} />
                )}
            </TodaySection>
            <LaterToday items={later} />
        </>
    );
    const allUpcoming = (
        <SectionLink label={t('home.seeAll')} onPress={() => navigation.navigate('TasksOf', {when: 'upcoming'})} />
    );
    const otherDays = (
        <>
            {overdue.length > 0 && (
                <Section gap="small" title={t('home.overdue')} tone="error" count={overdue.length}>
                    <SomeOf first={FIRST.overdue} items={overdue}>
                        {drawRow}
                    </SomeOf>
                </Section>
            )}
            {upcoming.length > 0 && (
                <Section
                    gap="small"
                    title={t('home.upcoming')}
                    count={upcomingCount}
                    action={upcomingCount > FIRST.upcoming && allUpcoming}
                >
                    {upcoming.slice(0, FIRST.upcoming).map(drawRow)}
                </Section>
            )}
        </>
    );

    return <Halves first={thisDay} second={overdue.length + upcoming.length > 0 && otherDays} />;
};

Todos.propTypes = {home: PropTypes.object.isRequired};

const InstructorBlocks = () => <Loaded query={useTodos()}>{(home) => <Todos home={home} />}</Loaded>;

export default InstructorBlocks;

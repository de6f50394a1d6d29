import PropTypes from 'prop-types';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Section from '@/components/Section';
import {useSettled} from '@/helpers/useSettled';
import {useStages} from '@/stores/home';
import FinishedLine from './FinishedLine';
import SomeOf from './SomeOf';
import TodoCard from './TodoCard';

// A finished task keeps its place until the ticking pauses, so that no box moves from under the finger.
const FOLD_AFTER_MS = 3000;
const MOST_AT_FIRST = 30;

const drawCard = (task) => <TodoCard key={task.id} task={task} />;

/** Today's to-dos, counting down. Finished ones fold into a line at the end. `children` go above them. */
const TodaySection = ({tasks, children}) => {
    const {t} = useTranslation();
    const [isUnfolded, setIsUnfolded] = useState(false);
    const stages = useStages(tasks);
    const activeIds = useMemo(
        () => tasks.filter((_, place) => stages[place] !== 'finished').map((task) => task.id),
        [tasks, stages],
    );
    const lingeringIds = useSettled(activeIds, FOLD_AFTER_MS);
    const isInPlace = ({id}) => activeIds.includes(id) || lingeringIds.includes(id);
    const finished = tasks.filter((task) => !isInPlace(task));

    return (
        <Section gap="small" title={t('home.today')} count={stages.filter((stage) => stage === 'todo').length}>
            {children}
            <SomeOf first={MOST_AT_FIRST} items={tasks.filter(isInPlace)}>
                {drawCard}
            </SomeOf>
            {finished.length > 0 && (
                <FinishedLine
                    tasks={finished}
                    isAll={finished.length === tasks.length}
                    isUnfolded={isUnfolded}
                    onPress={() => setIsUnfolded(!isUnfolded)}
                />
            )}
            {isUnfolded && (
                <SomeOf first={MOST_AT_FIRST} items={finished}>
                    {drawCard}
                </SomeOf>
            )}
        </Section>
    );
};

TodaySection.propTypes = {tasks: PropTypes.array.isRequired, children: PropTypes.node};

export default TodaySection;

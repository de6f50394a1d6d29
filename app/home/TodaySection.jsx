import PropTypes from 'prop-types';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Section from '@/components/Section';
import Tap from '@/components/Tap';
import {RADIUS, SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {useSettled} from '@/helpers/useSettled';
import {useStages} from '@/stores/home';
import SomeOf from './SomeOf';
import TodoCard from './TodoCard';

// A finished task keeps its place until the ticking pauses, so that no box moves from under the finger.
const FOLD_AFTER_MS = 3000;
const MOST_AT_FIRST = 30;

const drawCard = (task) => <TodoCard key={task.id} task={task} />;

/** Today's to-dos, counting down. Finished ones fold into a line at the end. `children` go above them. */
const TodaySection = ({tasks, children}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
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
                <Tap aria-expanded={isUnfolded} onPress={() => setIsUnfolded(!isUnfolded)} style={styles.fold}>
                    <Icon name="checkmark-circle" size={20} tone="success" />
                    <AppText variant="label" tone="success" style={styles.label}>
                        {t(finished.length < tasks.length ? 'home.finished' : 'home.allFinished', {
                            count: finished.length,
                        })}
                    </AppText>
                    <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="success" />
                </Tap>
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

const makeStyles = (colors) =>
    StyleSheet.create({
        fold: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.small,
            paddingHorizontal: SPACE.card,
            borderRadius: RADIUS.card,
            backgroundColor: colors.successSoft,
        },
        label: {flex: 1},
    });

export default TodaySection;

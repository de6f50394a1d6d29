import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import TaskRow from '@/components/TaskRow';
import {SPACE} from '@/constants/tokens';
import {dateOf, daysBetween} from '@/domain/time';
import {joinFacts} from '@/helpers/describeTask';
import {formatDate, formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {useIsDirector} from '@/stores/session';

/** Tasks in the order of their deadlines, with a heading's row before each day's first. */
export const withDays = (tasks) =>
    tasks.flatMap((task, place) => {
        const date = dateOf(task.dueAt);
        return place && dateOf(tasks[place - 1].dueAt) === date ? task : [{id: date, heading: date}, task];
    });

/** Draws a row of `withDays`. A list of one person's tasks does not repeat their name. */
export const useDayRows = ({assigneeId, search}) => {
    const today = useToday();
    const nameOf = useNames();
    const hasNames = useIsDirector() && !assigneeId;
    return useCallback(
        (row) =>
            row.heading ? (
                <AppText
                    key={row.id}
                    role="heading"
                    aria-level={2}
                    variant="label"
                    tone={row.heading === today ? 'text' : 'muted'}
                    style={styles.heading}
                >
                    {joinFacts(
                        formatDay(row.heading, today),
                        Math.abs(daysBetween(today, row.heading)) <= 1 && formatDate(row.heading),
                    )}
                </AppText>
            ) : (
                <TaskRow
                    key={row.id}
                    isUnderDay
                    task={row}
                    assigneeName={hasNames ? nameOf(row.assigneeId) : undefined}
                    search={search}
                />
            ),
        [today, nameOf, hasNames, search],
    );
};

const styles = StyleSheet.create({heading: {paddingTop: SPACE.gap}});

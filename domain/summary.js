/** The month table. */
import {resultOf} from './taskResult.js';

export const FIGURES = ['onTime', 'late', 'missed', 'open', 'redone'];

/** The figures that a task adds to: its result, and `redone` if it was ever sent back to this assignee. */
export const figuresOf = (task, now) => {
    const result = resultOf(task, now);
    if (!result) return [];
    const figure = result === 'on_time' ? 'onTime' : result;
    return task.redoAt ? [figure, 'redone'] : [figure];
};

/** Of the tasks whose result is known, the part that was on time; null while there are none. */
export const onTimeShare = ({onTime, late, missed}) => {
    const known = onTime + late + missed;
    return known ? onTime / known : null;
};

/** One form edits tasks and rules. This maps its fields to and from each. */
import {contentOf} from '@/domain/taskFields';
import {dateOf, HOUR, timeOf} from '@/domain/time';
import {deadlineOf} from '../tasks/DeadlineFields';

let lastKey = 0;

/** `key` tells rows apart while they are moved. */
export const subItemRow = (text = '') => ({key: `row-${(lastKey += 1)}`, text});

const storedRow = (item, index) => ({key: item.id ?? `stored-${index}`, id: item.id, text: item.text ?? item});

const valuesOf = (content, assigneeId) => ({
    ...contentOf(content),
    subItems: (content.subItems ?? []).map(storedRow),
    assigneeIds: assigneeId ? [assigneeId] : [],
    repeat: 'none',
    weekdays: [],
    timeOfDay: '14:00',
    startToday: false,
});

export const blankValues = ({assigneeId, repeat = 'none', now}) => ({
    ...valuesOf({}, assigneeId),
    repeat,
    dueDate: dateOf(now + 2 * HOUR),
    dueTime: '22:00',
});

export const taskValues = (task) => ({
    ...valuesOf(task, task.assigneeId),
    dueDate: dateOf(task.dueAt),
    dueTime: timeOf(task.dueAt),
});

export const ruleValues = ({template, assigneeId, frequency, weekdays, timeOfDay}) => ({
    ...valuesOf(template, assigneeId),
    repeat: frequency,
    weekdays,
    timeOfDay,
});

export const toInput = (values) => {
    const {assigneeIds, repeat, weekdays, timeOfDay, startToday} = values;
    const rows = values.subItems.filter((row) => row.text.trim());
    const assigneeId = assigneeIds[0] ?? '';
    if (repeat === 'none')
        return {
            ...contentOf(values),
            subItems: rows.map(({id, text}) => ({id, text})),
            assigneeId,
            dueAt: deadlineOf(values),
        };
    const template = {...contentOf(values), subItems: rows.map((row) => row.text)};
    return {template, assigneeId, assigneeIds, frequency: repeat, weekdays, timeOfDay, startToday};
};

/** Errors of single sub-items show under the list. */
export const fieldOf = (path) => {
    const [name] = path.replace(/^template\./, '').split('.');
    return {assigneeId: 'assigneeIds', dueAt: 'dueDate'}[name] ?? name;
};

/** One form edits tasks and rules. This maps its fields to and from each. */
import {ruleBatchInput, ruleInput} from '@/domain/inputs/rules';
import {taskInput} from '@/domain/inputs/tasks';
import {dateOf, HOUR, timeOf} from '@/domain/time';
import {deadlineOf} from './DeadlineFields';

let lastKey = 0;

/** `key` tells rows apart while they are moved; `id` is the stored sub-item's. */
export const subItemRow = (text = '', id = undefined) => ({key: `row-${(lastKey += 1)}`, text, id});

export const defaultsFor = ({task, rule, assigneeId, repeat = 'none', now}) => {
    const source = task ?? rule?.template ?? {title: '', description: '', subItems: []};
    const assignee = (task ?? rule)?.assigneeId ?? assigneeId;
    return {
        title: source.title,
        description: source.description,
        assigneeIds: assignee ? [assignee] : [],
        repeat: rule?.frequency ?? repeat,
        dueDate: dateOf(task?.dueAt ?? now + 2 * HOUR),
        dueTime: task ? timeOf(task.dueAt) : '22:00',
        weekdays: rule?.weekdays ?? [],
        timeOfDay: rule?.timeOfDay ?? '14:00',
        startToday: false,
        subItems: source.subItems.map((item) => subItemRow(item.text ?? item, item.id)),
    };
};

export const schemaFor = ({repeat}, rule) => (repeat === 'none' ? taskInput : rule ? ruleInput : ruleBatchInput);

const filledRows = (subItems) => subItems.filter((row) => row.text.trim());

export const inputFor = (values, task) => {
    const {title, description, assigneeIds, repeat, weekdays, timeOfDay, startToday} = values;
    const rows = filledRows(values.subItems);
    const assigneeId = assigneeIds[0] ?? '';
    if (repeat !== 'none') {
        return {
            template: {title, description, subItems: rows.map((row) => row.text)},
            assigneeId,
            assigneeIds,
            frequency: repeat,
            weekdays,
            timeOfDay,
            startToday,
        };
    }
    // An untouched deadline keeps its seconds, such as an occurrence's 23:59:59.999.
    const isSameDeadline = task && values.dueDate === dateOf(task.dueAt) && values.dueTime === timeOf(task.dueAt);
    return {
        title,
        description,
        assigneeId,
        dueAt: isSameDeadline ? task.dueAt : deadlineOf(values),
        subItems: rows.map(({id, text}) => ({id, text})),
    };
};

/** Errors of single sub-items show under the list. */
export const fieldOf = (path) => {
    const [name] = path.replace(/^template\./, '').split('.');
    return {assigneeId: 'assigneeIds', dueAt: 'dueDate'}[name] ?? name;
};

/** One form edits tasks and recurring tasks. This maps its fields to and from each. */
import {BLANK_SCHEDULE, scheduleOf} from '@/domain/recurrenceDates';
import {contentOf} from '@/domain/taskFields';
import {dateOf, HOUR, timeOf, toMillis} from '@/domain/time';
import {deadlineOf} from '../tasks/DeadlineFields';

const MONDAY = 1;

let lastKey = 0;

/** `key` tells rows apart while they are moved. */
export const subItemRow = (text = '') => ({key: `row-${(lastKey += 1)}`, text});

const storedRow = (item, index) => ({key: item.id ?? `stored-${index}`, id: item.id, text: item.text ?? item});

const contentValues = (source, attachments = []) => {
    const {attachmentIds: _ids, subItems, ...content} = contentOf(source);
    return {...content, subItems: subItems.map(storedRow), attachments};
};

const scheduleValues = ({frequency, weekdays, monthDay, monthWeek, startDate, endDate, dueTime, ...others}) => ({
    ...others,
    repeat: frequency,
    weekdays: monthWeek ? [] : weekdays,
    isByWeekday: Boolean(monthWeek),
    monthDay: String(monthDay ?? ''),
    monthWeek: monthWeek ?? 1,
    monthWeekday: monthWeek ? weekdays[0] : MONDAY,
    startDate: startDate ?? '',
    endDate: endDate ?? '',
    ruleDueTime: dueTime ?? '',
    inTurns: false,
    startToday: false,
});

const NO_SCHEDULE = scheduleValues({...BLANK_SCHEDULE, frequency: 'none', timeOfDay: '14:00'});

const deadlineValues = (dueAt) => ({dueDate: dateOf(dueAt), dueTime: timeOf(dueAt)});

export const taskValues = (task) => ({
    ...contentValues(task, task.attachments),
    ...NO_SCHEDULE,
    ...deadlineValues(task.dueAt),
    assigneeIds: [task.assigneeId],
});

export const groupValues = (group) => ({
    ...contentValues(group.template, group.attachments),
    ...scheduleValues(scheduleOf(group)),
    assigneeIds: group.assigneeIds,
    inTurns: group.inTurns,
});

/** A copy of the task `original` keeps its deadline only while that is still to come. */
export const blankValues = ({original, assigneeId = original?.assigneeId, repeat = 'none', now}) => ({
    ...contentValues({...original, subItems: original?.subItems.map(({text}) => text)}, original?.attachments),
    ...NO_SCHEDULE,
    repeat,
    assigneeIds: assigneeId ? [assigneeId] : [],
    ...(toMillis(original?.dueAt) > now
        ? deadlineValues(original.dueAt)
        : {dueDate: dateOf(now + 2 * HOUR), dueTime: '22:00'}),
});

const OPTIONS = ['inTurns', 'workDaysOnly', 'interval', 'startDate', 'endDate', 'dueInDays', 'ruleDueTime'];

/** Whether anything behind More options is set. */
export const hasOptions = (values) =>
    values.needs !== 'report' ||
    values.attachments.length > 0 ||
    OPTIONS.some((field) => values[field] !== NO_SCHEDULE[field]);

/** A due time that is not after the time of sending can only mean a later day. */
export const leastDueDays = ({ruleDueTime, timeOfDay}) => Number(ruleDueTime !== '' && ruleDueTime <= timeOfDay);

export const toSchedule = (values) => {
    const {repeat, isByWeekday} = values;
    return scheduleOf({
        ...values,
        frequency: repeat,
        weekdays: repeat === 'monthly' ? [values.monthWeekday] : [...values.weekdays].sort(),
        ...(isByWeekday ? {monthDay: null} : {monthWeek: null}),
        interval: repeat === 'daily' ? 1 : values.interval,
        dueInDays: Math.max(values.dueInDays, leastDueDays(values)),
        dueTime: values.ruleDueTime,
    });
};

export const toPeople = ({assigneeIds, inTurns}) => ({assigneeIds, inTurns: inTurns && assigneeIds.length > 1});

export const toInput = (values) => {
    const {assigneeIds, startToday} = values;
    const content = contentOf({...values, attachmentIds: values.attachments.map(({id}) => id)});
    const rows = values.subItems.filter((row) => row.text.trim());
    if (values.repeat === 'none') {
        const subItems = rows.map(({id, text}) => ({id, text}));
        return {...content, subItems, assigneeIds, assigneeId: assigneeIds[0], dueAt: deadlineOf(values)};
    }
    const template = {...content, subItems: rows.map((row) => row.text)};
    return {template, ...toPeople(values), ...toSchedule(values), startToday};
};

const FIELDS = {
    assigneeId: 'assigneeIds',
    attachmentIds: 'attachments',
    dueAt: 'dueDate',
    dueTime: 'ruleDueTime',
    frequency: 'repeat',
};

/** Errors of single sub-items show under the list. */
export const fieldOf = (path) => {
    const [name] = path.replace(/^template\./, '').split('.');
    return FIELDS[name] ?? name;
};

import {createAcademy, hire, setRule} from './academy.js';
import {backendFor} from './backend.js';

/** For one node:test test: a backend and an academy whose `instructor` has a rule, daily at 09:00 unless `fields` differ. */
export const academyWithRule = async (t, fields, backendOptions) => {
    const backend = await backendFor(t, backendOptions);
    const academy = await createAcademy(backend.url);
    const rule = await setRule(academy.director, academy.instructor, fields);
    return {backend, ...academy, rule, path: `/rules/${rule.id}`};
};

/** A rule's tasks, oldest first. */
export const tasksOf = async (director, rule) => (await director.all(`/tasks?ruleId=${rule.id}`)).reverse();

/** The days of the month that have a task of the rule. */
export const daysOf = async (director, rule) =>
    (await tasksOf(director, rule)).map((task) => Number(task.occurrenceDate.slice(8)));

/** A person's alerts, oldest first, as `'task:assigned'` or `'task:summary 4'`. */
export const alertsOf = async (client) =>
    (await client.all('/notifications')).map(({type, count}) => (count ? `${type} ${count}` : type)).reverse();

export const march = (...days) => days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);

/** One recurring task for several people, daily at 09:00 unless `fields` differ. */
export const setGroup = async (director, people, fields) => {
    const {items} = await director.post('/rules/batch', {
        template: {title: 'Lock up', subItems: ['Windows', 'Alarm']},
        assigneeIds: people.map(({id}) => id),
        frequency: 'daily',
        timeOfDay: '09:00',
        ...fields,
    });
    return {id: items[0].groupId, rules: items, path: `/rule-groups/${items[0].groupId}`};
};

/** For one node:test test: a backend and an academy of three. `holders()` gives each task as `'03-01 Lee'`. */
export const academyOfThree = async (t, backendOptions) => {
    const backend = await backendFor(t, backendOptions);
    const {director, instructor: lee, colleague: park} = await createAcademy(backend.url);
    const choi = await hire(director, 'Teacher Choi');
    const names = {[lee.id]: 'Lee', [park.id]: 'Park', [choi.id]: 'Choi'};
    const holders = async () =>
        (await director.all('/tasks'))
            .map((task) => `${task.occurrenceDate?.slice(5)} ${names[task.assigneeId]}`)
            .sort();
    const liveThrough = async (...days) => {
        for (const date of march(...days)) await backend.advance(`${date} 09:00`);
    };
    return {backend, director, lee, park, choi, holders, liveThrough};
};

import {createAcademy, setRule} from './academy.js';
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

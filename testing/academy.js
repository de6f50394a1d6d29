import {randomUUID} from 'node:crypto';
import {createClient} from './client.js';

export const PASSWORD = 'sample-password';

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Milliseconds of a Seoul wall-clock time such as `2027-03-01 09:00`. */
export const seoul = (time) => Date.parse(`${time.replace(' ', 'T')}+09:00`);
export const seoulIso = (time) => new Date(seoul(time)).toISOString();

/** Where test clocks start: a Monday. */
export const START = '2027-03-01 08:00';

export const signUpDirector = async (url, fields) => {
    const body = {
        email: newEmail(),
        password: PASSWORD,
        displayName: 'Director Kim',
        academyName: 'Sample Academy',
        ...fields,
    };
    return createClient(url, await createClient(url).post('/auth/signup', body));
};

export const joinWithCode = async (url, code, fields) => {
    const body = {email: newEmail(), password: PASSWORD, displayName: 'Teacher Lee', code, ...fields};
    return createClient(url, await createClient(url).post('/auth/join', body));
};

export const hire = async (director, displayName = 'Teacher Lee', fields = {}) => {
    const {code} = await director.post('/invites', {name: displayName});
    return joinWithCode(director.url, code, {displayName, ...fields});
};

/** A director with two instructors, each an API client. */
export const createAcademy = async (url) => {
    const director = await signUpDirector(url);
    return {director, instructor: await hire(director, 'Teacher Lee'), colleague: await hire(director, 'Teacher Park')};
};

export const assignTask = (director, assignee, fields) =>
    director.post('/tasks', {
        title: 'Mark the vocabulary test',
        assigneeId: assignee.id,
        dueAt: seoulIso('2027-03-01 22:00'),
        subItems: [{text: 'Collect'}, {text: 'Mark'}, {text: 'Record'}],
        ...fields,
    });

export const setRule = (director, assignee, fields) =>
    director.post('/rules', {
        template: {title: 'Take attendance', subItems: ['Call the roll', 'Phone absentees', 'File the sheet']},
        assigneeId: assignee.id,
        frequency: 'daily',
        timeOfDay: '09:00',
        ...fields,
    });

export const reportTask = async (instructor, task, fields) => {
    await instructor.send('PATCH', `/tasks/${task.id}`, {status: 'done'});
    return instructor.post('/reports', {taskId: task.id, memo: 'All done', ...fields});
};

import {agrees, valuesUnder} from '@/domain/changes';
import {newSubmission} from '@/stores/queries';
import {createTasks, deleteTask, updateTask} from '@/stores/tasks';

// A submission creates only once, so instructors who were added between its tries need one of their own.
const followUps = new WeakMap();

const correct = (task, wanted, submission) => {
    const changes = Object.fromEntries(Object.entries(wanted).filter(([field, value]) => !agrees(value, task[field])));
    if (!Object.keys(changes).length) return task;
    return updateTask(task.id, {...changes, expected: valuesUnder(changes, task)}, submission);
};

const correctAll = async (saved, {assigneeIds, ...fields}, submission) => {
    const lacking = assigneeIds.filter((id) => !saved.some((task) => task.assigneeId === id));
    const tasks = [];
    for (const task of saved) {
        const assigneeId = assigneeIds.includes(task.assigneeId) ? task.assigneeId : lacking.shift();
        if (assigneeId) tasks.push(await correct(task, {...fields, assigneeId}, submission));
        else await deleteTask(task.id, () => {}, submission);
    }
    if (!lacking.length) return tasks;
    if (!followUps.has(submission)) followUps.set(submission, newSubmission());
    return [...tasks, ...(await assignTasks({...fields, assigneeIds: lacking}, followUps.get(submission)))];
};

/** Gives each instructor the task. What a try whose reply was lost has made is corrected to what is asked now. */
export const assignTasks = async (input, submission) => {
    try {
        return (await createTasks(input, submission)).items;
    } catch (error) {
        if (error.code !== 'saved_before' || !error.details) throw error;
        return correctAll(error.details.record.items ?? [], input, submission);
    }
};

/** A sub-item that was deleted elsewhere, and that the form still holds after showing that, is added anew. */
export const reviseTask = (taskId, changes, submission) => {
    const isStored = ({id}) => changes.expected.subItems.some((item) => item.id === id);
    const subItems = changes.subItems?.map((item) => (isStored(item) ? item : {text: item.text}));
    return updateTask(taskId, {...changes, subItems}, submission);
};

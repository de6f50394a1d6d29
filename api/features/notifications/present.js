import {pick} from '../../db/queries.js';

const fieldsOf = pick('id', 'type', 'taskId', 'subjectId', 'title', 'count', 'actorName', 'createdAt', 'readAt');

export const presentNotification = (row) => ({...fieldsOf(row), details: JSON.parse(row.details)});

import {pick} from '../../db/queries.js';

export const presentNotification = pick('id', 'type', 'taskId', 'title', 'count', 'createdAt', 'readAt');

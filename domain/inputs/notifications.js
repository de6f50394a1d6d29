import * as z from 'zod';
import {LIMITS} from '../limits.js';
import {id, ids} from './fields.js';

export const readNotificationsInput = z.object({ids: ids(LIMITS.pageSize).optional(), subjectId: id().optional()});

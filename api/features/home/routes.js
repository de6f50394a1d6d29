import {listQuery} from '../../../domain/inputs/fields.js';
import {laterQuery, summaryQuery, taskListQuery} from '../../../domain/inputs/taskList.js';
import {isDirector} from '../../http/access.js';
import {loadLaterToday} from '../rules/laterToday.js';
import {directorHome} from './director.js';
import {instructorHome, presentLater} from './instructor.js';
import {listReviews} from './reviews.js';
import {listSummary} from './summary.js';
import {listTasks} from './taskList.js';

export default [
    {
        route: 'GET /home',
        summary: 'An instructor’s to-dos, or the director’s review queue and progress',
        access: 'staff',
        handle: (ctx) => (isDirector(ctx.caller) ? directorHome(ctx) : instructorHome(ctx)),
    },
    {
        route: 'GET /reviews',
        summary: 'Every waiting report with its task, oldest first',
        access: 'director',
        query: listQuery(),
        handle: listReviews,
    },
    {
        route: 'GET /later-today',
        summary: 'The recurring tasks that are still to reach one instructor today',
        access: 'director',
        query: laterQuery,
        async handle(ctx) {
            const {items} = await loadLaterToday(ctx, ctx.query.assigneeId);
            return {items: items.map(presentLater), nextCursor: null};
        },
    },
    {
        route: 'GET /tasks',
        summary: 'Tasks, latest deadline first; an instructor gets only their own',
        access: 'staff',
        query: taskListQuery,
        handle: listTasks,
    },
    {
        route: 'GET /summary',
        summary: 'Who kept up in a month, by default this one; an instructor gets only their own row',
        access: 'staff',
        query: summaryQuery,
        handle: listSummary,
    },
];

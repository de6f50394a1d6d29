import {OPEN_STATUSES} from '../../../domain/tasks.js';
import {endOfDay, startOfDay} from '../../../domain/time.js';
import {each, paginate} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';
import {presentTask} from '../tasks/present.js';
import {selectTasks, toTask} from '../tasks/store.js';

export const listTasks = ({db, now, caller, query}) => {
    const {status, assigneeId, date, ruleId, overdue} = query;
    const tasks = selectTasks(db, caller.academyId)
        .selectAll()
        .$if(!isDirector(caller), (own) => own.where('assigneeId', '=', caller.userId))
        .where((eb) => eb.and({status, assigneeId, recurringRuleId: ruleId}))
        .$if(Boolean(date), (due) => due.where('dueAt', '>=', startOfDay(date)).where('dueAt', '<=', endOfDay(date)))
        .$if(Boolean(overdue), (late) => late.where('status', 'in', OPEN_STATUSES).where('dueAt', '<', now));
    return paginate(
        tasks,
        query,
        {by: ['dueAt', 'id'], direction: 'desc'},
        each((row) => presentTask(toTask(row), now)),
    );
};

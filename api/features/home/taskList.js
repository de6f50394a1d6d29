import {dayOf} from '../../../domain/home.js';
import {figuresOf} from '../../../domain/summary.js';
import {endOfDay, startOfDay} from '../../../domain/time.js';
import {paginate} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';
import {presentTask} from '../tasks/present.js';
import {isUnfinished, selectTasks, toTask} from '../tasks/store.js';
import {mentions, slicesOf, withMatches} from './search.js';
import {isTodoOn, selectMonth} from './store.js';

const NO_LIMIT = 1e9;

const WHEN = {
    upcoming: (tasks, {end}) => tasks.where('dueAt', '>', end),
    soFar: (tasks, {end}) => tasks.where('dueAt', '<=', end),
    today: (tasks, day) => tasks.where(isTodoOn(day)),
    behind: (tasks, {start}) => tasks.where(isUnfinished).where('dueAt', '<', start),
};

const filtered = (tasks, {now, caller, query: {status, assigneeId, date, ruleId, overdue, when}}) =>
    tasks
        .$if(!isDirector(caller), (own) => own.where('assigneeId', '=', caller.userId))
        .where((eb) => eb.and({status, assigneeId, recurringRuleId: ruleId}))
        .$if(Boolean(date), (due) => due.where('dueAt', '>=', startOfDay(date)).where('dueAt', '<=', endOfDay(date)))
        .$if(Boolean(overdue), (late) => late.where(isUnfinished).where('dueAt', '<', now))
        .$if(Boolean(when), (some) => WHEN[when](some, dayOf(now)));

const orderOf = ({when}) => ({by: ['dueAt', 'id'], direction: when === 'upcoming' ? 'asc' : 'desc'});

const rowsAfterCursor = async (rows, query, limit) =>
    (await paginate(rows, {...query, limit}, orderOf(query), (page) => page)).items;

/** The month's tasks are judged here, by the function that the month table uses. */
const findCounted = async (ctx) => {
    const {db, now, caller, query} = ctx;
    const tasks = filtered(selectMonth(db, caller.academyId, query.month), ctx).$if(Boolean(query.search), (some) =>
        some.where(mentions(caller.academyId, query.search)),
    );
    const isWanted = (figure) => !query.figure || figure === query.figure;
    const rows = await rowsAfterCursor(tasks.select('id'), query, NO_LIMIT);
    return rows.filter((row) => figuresOf(row, now).some(isWanted));
};

const findMentioning = async (tasks, {caller, query}) => {
    const found = [];
    for await (const slice of slicesOf(tasks, orderOf(query).direction)) {
        const matching = slice.select(['dueAt', 'id']).where(mentions(caller.academyId, query.search));
        if (found.push(...(await rowsAfterCursor(matching, query, query.limit + 1))) > query.limit) break;
    }
    return found;
};

export const listTasks = async (ctx) => {
    const {db, now, caller, query} = ctx;
    const present = (row) => ({...presentTask(toTask(row), now), ...(row.deletedAt && {isDeleted: true})});
    const pageOf = (tasks) =>
        paginate(tasks.selectAll(), query, orderOf(query), (rows) =>
            query.search ? withMatches(db, rows.map(present), query.search) : rows.map(present),
        );

    const shown = filtered(selectTasks(db, caller.academyId), ctx);
    if (!query.month && !query.search) return pageOf(shown);

    const found = await (query.month ? findCounted(ctx) : findMentioning(shown, ctx));
    // One more than a page tells that another follows.
    const ids = found.slice(0, query.limit + 1).map((row) => row.id);
    return ids.length ? pageOf(db.selectFrom('tasks').where('id', 'in', ids)) : {items: [], nextCursor: null};
};

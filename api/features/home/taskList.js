import {figuresOf} from '../../../domain/summary.js';
import {paginate} from '../../db/queries.js';
import {presentTask} from '../tasks/present.js';
import {toTask} from '../tasks/store.js';
import {filtered} from './filters.js';
import {mentionsAmong, slicesOf, withMatches} from './search.js';
import {selectMonth} from './store.js';

const NO_LIMIT = 1e9;

const selectShown = (ctx, range) => filtered(ctx.db.selectFrom('tasks').where('deletedAt', 'is', null), ctx, range);

const orderOf = ({when}) => ({by: ['dueAt', 'id'], direction: when === 'upcoming' ? 'asc' : 'desc'});

const rowsAfterCursor = async (rows, query, limit) =>
    (await paginate(rows, {...query, limit}, orderOf(query), (page) => page)).items;

/** The month's tasks are judged here, by the function that the month table uses. */
const findCounted = async (ctx) => {
    const {db, now, caller, query} = ctx;
    const counted = filtered(selectMonth(db, caller.academyId, query.month), ctx);
    const tasks = query.search ? counted.where(await mentionsAmong(counted, ctx)) : counted;
    const isWanted = (figure) => !query.figure || figure === query.figure;
    const rows = await rowsAfterCursor(tasks.select('id'), query, NO_LIMIT);
    return rows.filter((row) => figuresOf(row, now).some(isWanted));
};

async function* searchesOf(ctx) {
    for await (const slice of slicesOf((range) => selectShown(ctx, range), orderOf(ctx.query).direction))
        yield slice.select(['dueAt', 'id']).where(await mentionsAmong(slice, ctx));
}

/** Two readers take the slices in turn, so that PostgreSQL works on two at once. Each slice keeps its place. */
const findMentioning = async (ctx) => {
    const {query} = ctx;
    const searches = searchesOf(ctx);
    const slices = [];
    const read = async () => {
        for await (const search of searches) {
            const found = [];
            slices.push(found);
            found.push(...(await rowsAfterCursor(search, query, query.limit + 1)));
            if (slices.flat().length > query.limit) return;
        }
    };
    await Promise.all([read(), read()]);
    return slices.flat();
};

export const listTasks = async (ctx) => {
    const {db, now, query} = ctx;
    const present = (row) => ({...presentTask(toTask(row), now), ...(row.deletedAt && {isDeleted: true})});
    const pageOf = (tasks) =>
        paginate(tasks.selectAll(), query, orderOf(query), (rows) =>
            query.search ? withMatches(db, rows.map(present), query.search) : rows.map(present),
        );

    if (!query.month && !query.search) return pageOf(selectShown(ctx));

    const found = await (query.month ? findCounted : findMentioning)(ctx);
    // One more than a page tells that another follows.
    const ids = found.slice(0, query.limit + 1).map((row) => row.id);
    return ids.length ? pageOf(db.selectFrom('tasks').where('id', 'in', ids)) : {items: [], nextCursor: null};
};

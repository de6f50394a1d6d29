/** The reports that wait for the director. */
import {sql} from 'kysely';
import {checksOf, REVIEWS_ON_HOME} from '../../../domain/home.js';
import {paginate, prepared} from '../../db/queries.js';
import {presentReport, presentTask} from '../tasks/present.js';
import {selectWaiting} from '../tasks/reviewQueue.js';
import {toTask} from '../tasks/store.js';

const PAGE_BYTES = 200_000;
const BRIEF_CHARACTERS = {title: 50, memo: 50, name: 20};

export const bytesOf = (value) => Buffer.byteLength(JSON.stringify(value));

const cut = (record, field) => {
    const characters = [...record[field]];
    const most = BRIEF_CHARACTERS[field];
    return characters.length > most ? {...record, [field]: `${characters.slice(0, most).join('')}…`} : record;
};

/** As much of an entry as its card shows. */
const briefOf = ({task, report, ...counts}) => ({
    task: {...cut(task, 'title'), description: '', subItems: [], attachmentIds: []},
    report: {...cut(report, 'memo'), attachments: report.attachments.slice(0, 1).map((file) => cut(file, 'name'))},
    ...counts,
    isPartial: true,
});

/** Keeps entries whole, from the first on, as far as all of them fit in `bytes`. */
export const fitInto = (bytes, entries) => {
    const briefs = entries.map(briefOf);
    let spare = bytes - bytesOf(briefs);
    return entries.map((entry, place) => {
        const extra = bytesOf(entry) - bytesOf(briefs[place]);
        if (extra > spare) return briefs[place];
        spare -= extra;
        return entry;
    });
};

const withTasks = async ({db, now}, reports) => {
    if (!reports.length) return [];
    const ids = reports.map((report) => report.taskId);
    const rows = await db.selectFrom('tasks').selectAll().where('id', 'in', ids).execute();
    return reports.map(presentReport).map((report) => {
        const task = presentTask(toTask(rows.find((row) => row.id === report.taskId)), now);
        return {task, report, checks: checksOf(task), attachmentCount: report.attachments.length};
    });
};

const selectOldest = prepared((db, $) =>
    selectWaiting(db, $.academyId).selectAll().orderBy('submittedAt').orderBy('id').limit(sql.lit(REVIEWS_ON_HOME)),
);

export const loadOldestReviews = async (ctx) => withTasks(ctx, await selectOldest(ctx.db, ctx.caller));

export const listReviews = (ctx) =>
    paginate(
        selectWaiting(ctx.db, ctx.caller.academyId).selectAll(),
        ctx.query,
        {by: ['submittedAt', 'id']},
        async (reports) => fitInto(PAGE_BYTES, await withTasks(ctx, reports)),
    );

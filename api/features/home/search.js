/** Search reads titles, memos and comments where they are stored, so no second copy can fall behind. */
import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import {groupBy} from '../../db/queries.js';
import {containing, fold} from '../../db/search.js';
import {dueAfter, dueBefore, takesFewOfADay} from './filters.js';

const TASKS_PER_SLICE = 4000;
const LINE = {before: 12, characters: 120};

/** Each word as typed, which finds what the same text saved, and folded, which finds its plain spelling. */
const wordsOf = (search) => search.split(/\s+/).map((word) => [...new Set([word, fold(word)])]);

const holds = (columns, spellings) =>
    sql.join(
        columns.flatMap((column) =>
            spellings.map((word) => sql`lower(${sql.ref(column)}) like lower(${containing(word)}) escape '!'`),
        ),
        sql` or `,
    );

/** Ids sort by time, so what was said on all tasks of a period is one range of an index, three times as fast to read. */
const inRangeOf = async (tasks) => {
    // Without the count, PostgreSQL walks the ids of every academy to find the two ends.
    const {first, last} = await tasks
        .clearSelect()
        .select(({fn}) => [fn.min('id').as('first'), fn.max('id').as('last'), fn.countAll().as('count')])
        .executeTakeFirst();
    return sql`"taskId" between ${first} and ${last}`;
};

/** A condition on `tasks`: every word of the search is in the title, a memo or a comment. */
export const mentionsAmong = async (tasks, ctx) => {
    const {academyId} = ctx.caller;
    const isOfTasks = takesFewOfADay(ctx) ? sql`"taskId" = tasks.id` : await inRangeOf(tasks);
    const conditions = wordsOf(ctx.query.search).map((spellings) => {
        const isIn = (table, ...columns) => sql`id in (select "taskId" from ${sql.table(table)}
            where "academyId" = ${academyId} and ${isOfTasks} and (${holds(columns, spellings)}))`;
        return sql`(${holds(['title'], spellings)} or ${isIn('reports', 'memo', 'reviewComment')}
            or ${isIn('comments', 'text')})`;
    });
    return sql.join(conditions, sql` and `);
};

/** `select(range)` for consecutive ranges of deadlines. Other requests are served between two, however long the history. */
export async function* slicesOf(select, direction) {
    const [farEnd, beyond] = direction === 'asc' ? ['to', dueAfter] : ['from', dueBefore];
    for (let rest = {}; ; await nextTurn()) {
        const deadlines = select(rest).select('dueAt').orderBy('dueAt', direction);
        const edge = await deadlines.limit(1).offset(TASKS_PER_SLICE).executeTakeFirst();
        yield select({...rest, [farEnd]: edge?.dueAt});
        if (!edge) return;
        rest = beyond(edge.dueAt);
    }
}

/** Memos and comments, newest first. */
const loadSaid = (db, taskIds) => {
    const of = (table, ...columns) =>
        db
            .selectFrom(table)
            .select(['taskId', ...columns])
            .where('taskId', 'in', taskIds);
    return of('comments', 'text', 'attachments', 'createdAt as at')
        .unionAll(of('reports', 'memo', 'attachments', 'submittedAt'))
        .unionAll(of('reports', 'reviewComment', 'attachments', 'reviewedAt').where('reviewComment', 'is not', null))
        .orderBy('at', 'desc')
        .execute();
};

/** A long line from just before its first word, so that the word shows in a narrow row. */
const excerptOf = (line, words) => {
    const folded = fold(line);
    const first = Math.min(...words.map((word) => folded.indexOf(word)));
    const start = Math.max(0, [...folded.slice(0, first)].length - LINE.before);
    const characters = [...line];
    const end = start + LINE.characters;
    return `${start ? '…' : ''}${characters.slice(start, end).join('').trim()}${end < characters.length ? '…' : ''}`;
};

const photoIn = (said) => said.flatMap((entry) => JSON.parse(entry.attachments)).find((file) => file.kind === 'image');

const matchIn = (said, words) => {
    let best = {found: []};
    for (const entry of said) {
        for (const line of entry.text.split('\n')) {
            const folded = fold(line);
            const found = words.filter((word) => folded.includes(word));
            if (found.length > best.found.length) best = {entry, line, found};
        }
    }
    return {
        line: best.line ? excerptOf(best.line, best.found) : null,
        photo: photoIn(best.entry ? [best.entry, ...said] : said) ?? null,
    };
};

/** Gives each task `match`: the line that holds most of the words, and the photo beside it or else the newest. */
export const withMatches = async (db, tasks, search) => {
    if (!tasks.length) return tasks;
    const ids = tasks.map((task) => task.id);
    const said = groupBy(await loadSaid(db, ids), 'taskId');
    const words = fold(search).split(/\s+/).filter(Boolean);
    return tasks.map((task) => ({...task, match: matchIn(said.get(task.id) ?? [], words)}));
};

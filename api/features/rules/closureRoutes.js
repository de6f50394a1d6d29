import {covers, mergeRanges, withoutDate} from '../../../domain/dateRanges.js';
import {checkInput} from '../../../domain/inputs/check.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {closureInput, skipInput} from '../../../domain/inputs/rules.js';
import {each, found, insertRows, loadRow, newId, paginate, pick} from '../../db/queries.js';
import {announceEvents} from '../schedule/store.js';
import {prepareAcademy} from './changes.js';
import {deferMonthlyDeadlines} from './occurrences.js';

const presentClosure = pick('id', 'from', 'to');

/** The schedule shows closed days too. */
const beforeChange = async (ctx) => {
    await prepareAcademy(ctx, ctx.caller.academyId);
    announceEvents(ctx, ctx.caller.academyId);
};

/** Puts what `remainderOf(closure)` gives in the place of the path's closure. The first part keeps its id. */
const reopen = async (ctx, remainderOf) => {
    const closure = await loadRow(ctx, 'closures', ctx.params.id);
    const parts = remainderOf(closure).map((range, index) => ({...closure, ...range, ...(index && {id: newId()})}));
    await beforeChange(ctx);
    await ctx.db.deleteFrom('closures').where('id', '=', closure.id).execute();
    await insertRows(ctx.db, 'closures', parts);
};

export default [
    {
        route: 'POST /closures',
        summary: 'Closes the academy from one date to another, both included; closures that overlap merge',
        access: 'director',
        show: async (ctx, id) => presentClosure(await loadRow(ctx, 'closures', id)),
        body: closureInput,
        status: 201,
        async write(ctx) {
            const {db, body} = ctx;
            const {academyId} = ctx.caller;
            await beforeChange(ctx);
            const overlapping = await db
                .deleteFrom('closures')
                .where('academyId', '=', academyId)
                .where('to', '>=', body.from)
                .where('from', '<=', body.to)
                .returningAll()
                .execute();
            const closure = {...mergeRanges([body, ...overlapping])[0], id: newId(), academyId};
            await db.insertInto('closures').values(closure).execute();
            await deferMonthlyDeadlines(ctx, body);
            return presentClosure(closure);
        },
    },
    {
        route: 'GET /closures',
        summary: 'Closed days, earliest first',
        access: 'staff',
        query: listQuery(),
        handle: ({db, caller, query}) =>
            paginate(
                db.selectFrom('closures').selectAll().where('academyId', '=', caller.academyId),
                query,
                {by: ['from', 'id']},
                each(presentClosure),
            ),
    },
    {
        route: 'DELETE /closures/:id',
        summary: 'Undoes a closure, for dates still to come',
        access: 'director',
        write: (ctx) => reopen(ctx, () => []),
    },
    {
        route: 'DELETE /closures/:id/days/:date',
        summary: 'Reopens one day of a closure',
        access: 'director',
        write(ctx) {
            const {date} = checkInput(skipInput, ctx.params);
            return reopen(ctx, (closure) => withoutDate(found(covers(closure, date) && closure), date));
        },
    },
];

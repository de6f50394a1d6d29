import {listQuery} from '../../../domain/inputs/fields.js';
import {closureInput} from '../../../domain/inputs/rules.js';
import {each, loadRow, newId, paginate, pick} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {catchUp} from './settle.js';

const presentClosure = pick('id', 'from', 'to');

const beforeChange = async (ctx) => {
    const {academyId} = ctx.caller;
    await catchUp(ctx, (eb) => eb('academyId', '=', academyId));
    ctx.emit(toStaff(academyId, changed('rules')));
};

export default [
    {
        route: 'POST /closures',
        summary: 'Closes the academy from one date to another, both included',
        access: 'director',
        show: async (ctx, id) => presentClosure(await loadRow(ctx, 'closures', id)),
        body: closureInput,
        status: 201,
        async write(ctx) {
            await beforeChange(ctx);
            const closure = {...ctx.body, id: newId(), academyId: ctx.caller.academyId};
            await ctx.db.insertInto('closures').values(closure).execute();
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
        async write(ctx) {
            const {id} = await loadRow(ctx, 'closures', ctx.params.id);
            await beforeChange(ctx);
            await ctx.db.deleteFrom('closures').where('id', '=', id).execute();
        },
    },
];

import {listQuery} from '../../../domain/inputs/fields.js';
import {shiftInput, shiftPatchInput} from '../../../domain/inputs/work.js';
import {requireSoundShift} from '../../../domain/work.js';
import {each, loadRow, newId, paginate, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {loadMember} from '../members/store.js';
import {presentShift} from './present.js';
import {requireWorker, selectReadable} from './store.js';

const showShift = async (ctx, id) => presentShift(await loadRow(ctx, 'shifts', id));

const requireFit = async (ctx, shift) =>
    requireSoundShift(
        shift,
        await selectReadable(ctx, 'shifts')
            .where((eb) => eb.and({membershipId: shift.membershipId, weekday: shift.weekday}))
            .where('id', '!=', shift.id)
            .execute(),
    );

const announce = async (ctx, shift) => {
    const {userId} = await loadMember(ctx, shift.membershipId);
    ctx.emit(toDirectorsAnd(shift.academyId, [userId], changed('shifts')));
};

export default [
    {
        route: 'GET /shifts',
        summary: 'The planned weekly shifts; an instructor gets only their own',
        access: 'staff',
        query: listQuery(),
        handle: (ctx) => paginate(selectReadable(ctx, 'shifts'), ctx.query, {by: ['start', 'id']}, each(presentShift)),
    },
    {
        route: 'POST /shifts',
        summary: 'Plans a weekly shift',
        access: 'director',
        show: showShift,
        body: shiftInput,
        status: 201,
        async write(ctx) {
            await requireWorker(ctx, ctx.body.membershipId);
            const shift = {...ctx.body, id: newId(), academyId: ctx.caller.academyId};
            await requireFit(ctx, shift);
            await ctx.db.insertInto('shifts').values(shift).execute();
            await announce(ctx, shift);
            return presentShift(shift);
        },
    },
    {
        route: 'PATCH /shifts/:id',
        summary: 'Changes a shift’s day or times',
        access: 'director',
        show: showShift,
        body: shiftPatchInput,
        async write(ctx) {
            const shift = {...(await loadRow(ctx, 'shifts', ctx.params.id)), ...ctx.body};
            await requireFit(ctx, shift);
            await updateRow(ctx.db, 'shifts', shift.id, shift);
            await announce(ctx, shift);
            return presentShift(shift);
        },
    },
    {
        route: 'DELETE /shifts/:id',
        summary: 'Deletes a shift',
        access: 'director',
        async write(ctx) {
            const shift = await loadRow(ctx, 'shifts', ctx.params.id);
            await ctx.db.deleteFrom('shifts').where('id', '=', shift.id).execute();
            await announce(ctx, shift);
        },
    },
];

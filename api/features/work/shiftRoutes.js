import {listQuery} from '../../../domain/inputs/fields.js';
import {shiftBatchInput, shiftInput, shiftPatchInput} from '../../../domain/inputs/work.js';
import {requireSoundShift, storedEnd} from '../../../domain/work.js';
import {each, loadRow, newId, paginate, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {loadMember} from '../members/store.js';
import {presentShift} from './present.js';
import {requireWorker, selectReadable} from './store.js';

const showShift = async (ctx, id) => presentShift(await loadRow(ctx, 'shifts', id));

const asList = (shifts) => ({items: shifts.map(presentShift), nextCursor: null});

const showShifts = async (ctx, id, lastId) =>
    asList(await selectReadable(ctx, 'shifts').where('id', '>=', id).where('id', '<=', lastId).orderBy('id').execute());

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

const createShifts = async (ctx, {membershipId, start, end}, weekdays) => {
    await requireWorker(ctx, membershipId);
    const common = {academyId: ctx.caller.academyId, membershipId, start, end: storedEnd(end)};
    const shifts = weekdays.map((weekday) => ({...common, id: newId(), weekday}));
    for (const shift of shifts) await requireFit(ctx, shift);
    await ctx.db.insertInto('shifts').values(shifts).execute();
    await announce(ctx, common);
    return shifts;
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
        write: async (ctx) => presentShift((await createShifts(ctx, ctx.body, [ctx.body.weekday]))[0]),
    },
    {
        route: 'POST /shifts/batch',
        summary: 'Plans the same shift on several weekdays, all or none',
        access: 'director',
        show: showShifts,
        body: shiftBatchInput,
        status: 201,
        write: async (ctx) => asList(await createShifts(ctx, ctx.body, ctx.body.weekdays)),
    },
    {
        route: 'PATCH /shifts/:id',
        summary: 'Changes a shift’s day or times',
        access: 'director',
        show: showShift,
        body: shiftPatchInput,
        async write(ctx) {
            const edited = {...(await loadRow(ctx, 'shifts', ctx.params.id)), ...ctx.body};
            const shift = {...edited, end: storedEnd(edited.end)};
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

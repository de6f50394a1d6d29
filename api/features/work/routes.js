import {approvalInput, recordInput, recordListQuery, recordPatchInput} from '../../../domain/inputs/work.js';
import {requireSoundRecord} from '../../../domain/work.js';
import {each, found, loadRow, paginate} from '../../db/queries.js';
import {allow, isDirector} from '../../http/access.js';
import {presentRecord} from './present.js';
import shiftRoutes from './shiftRoutes.js';
import {
    announceRecords,
    changeRecord,
    createRecord,
    findOpenRecord,
    inMonth,
    loadChangeableRecord,
    requireWorker,
    selectReadable,
} from './store.js';

const showRecord = async (ctx, id) => {
    const record = await loadRow(ctx, 'work_records', id);
    allow(isDirector(ctx.caller) || record.membershipId === ctx.caller.membershipId);
    return presentRecord(record);
};

const loadChosen = async (ctx) => {
    const records = await selectReadable(ctx, 'work_records').where('id', 'in', ctx.body.ids).execute();
    found(records.length === ctx.body.ids.length);
    return records;
};

const listRecords = (ctx) => {
    const {membershipId, month, approved, open} = ctx.query;
    const records = selectReadable(ctx, 'work_records')
        .$if(Boolean(membershipId), (query) => query.where('membershipId', '=', membershipId))
        .$if(Boolean(month), (query) => query.where(inMonth(ctx.caller.academyId, month)))
        .$if(approved !== undefined, (query) => query.where('approved', '=', Number(approved)))
        .$if(open !== undefined, (query) => query.where('clockOut', open ? 'is' : 'is not', null));
    return paginate(records, ctx.query, {by: ['clockIn', 'id'], direction: 'desc'}, each(presentRecord));
};

export default [
    {
        route: 'GET /work-records',
        summary: 'Work records, latest first; an instructor gets only their own',
        access: 'everStaff',
        query: recordListQuery,
        handle: listRecords,
    },
    {
        route: 'POST /work-records',
        summary: 'Adds an unapproved record by hand',
        access: 'staff',
        show: showRecord,
        body: recordInput,
        status: 201,
        async write(ctx) {
            const {caller, body} = ctx;
            const fields = isDirector(caller) ? body : {membershipId: caller.membershipId, ...body};
            await requireWorker(ctx, fields.membershipId);
            return createRecord(ctx, fields);
        },
    },
    {
        route: 'POST /work-records/clock-in',
        summary: 'Starts an instructor’s record at the server’s time',
        access: 'staff',
        show: showRecord,
        status: 201,
        write(ctx) {
            allow(!isDirector(ctx.caller));
            return createRecord(ctx, {membershipId: ctx.caller.membershipId, clockIn: ctx.now});
        },
    },
    {
        route: 'POST /work-records/clock-out',
        summary: 'Ends the caller’s open record at the server’s time',
        access: 'staff',
        show: showRecord,
        async write(ctx) {
            const open = await findOpenRecord(ctx.db, ctx.caller.membershipId);
            allow(open, 'not_clocked_in');
            return changeRecord(ctx, open, {clockOut: ctx.now});
        },
    },
    {
        route: 'POST /work-records/approve',
        summary: 'Approves several records, all or none; expected is by record id',
        access: 'director',
        counts: ['approved'],
        current: async (ctx) => Object.fromEntries((await loadChosen(ctx)).map((row) => [row.id, presentRecord(row)])),
        body: approvalInput,
        async write(ctx) {
            const {ids} = ctx.body;
            const records = await loadChosen(ctx);
            records.forEach((record) => requireSoundRecord({...record, approved: true}, ctx.now));
            await ctx.db.updateTable('work_records').set({approved: 1}).where('id', 'in', ids).execute();
            await announceRecords(ctx, [...new Set(records.map((record) => record.membershipId))]);
            return {approved: ids.length};
        },
    },
    {
        route: 'PATCH /work-records/:id',
        summary: 'Edits a record; the director also approves it',
        access: 'staff',
        show: showRecord,
        body: recordPatchInput,
        async write(ctx) {
            const {caller, body} = ctx;
            allow(isDirector(caller) || body.approved === undefined);
            const record = await loadChangeableRecord(ctx, ctx.params.id);
            if (body.membershipId) await requireWorker(ctx, body.membershipId);
            return changeRecord(ctx, record, body);
        },
    },
    {
        route: 'DELETE /work-records/:id',
        summary: 'Deletes a record that the caller may edit',
        access: 'staff',
        async write(ctx) {
            const record = await loadChangeableRecord(ctx, ctx.params.id);
            await ctx.db.deleteFrom('work_records').where('id', '=', record.id).execute();
            await announceRecords(ctx, [record.membershipId]);
        },
    },
    ...shiftRoutes,
];

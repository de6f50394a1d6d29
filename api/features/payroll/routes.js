import {Refusal} from '../../../domain/errors/index.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {exportQuery, payLineInput, reopenInput, runInput, runListQuery} from '../../../domain/inputs/payroll.js';
import {amountsOf, editLine, lacksPay} from '../../../domain/pay.js';
import {runFileName} from '../../../domain/payrollSheet.js';
import {monthOf} from '../../../domain/time.js';
import {each, loadRow, newId, paginate, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd, toStaff} from '../../gateways/events.js';
import {inSideProcess} from '../../gateways/sideProcess.js';
import {allow} from '../../http/access.js';
import {notify, settleAlerts} from '../notifications/store.js';
import {inMonth} from '../work/store.js';
import {calculateMonth, findChange, storeLines} from './calculate.js';
import {presentLine, presentRun, presentRunHeader} from './present.js';
import {loadLines} from './store.js';

const writeWorkbook = inSideProcess(new URL('./workbook.js', import.meta.url));

const showRun = async (ctx, id) => presentRun(ctx.db, await loadRow(ctx, 'payroll_runs', id));

const selectRuns = ({db, caller}, month) =>
    db
        .selectFrom('payroll_runs')
        .selectAll()
        .where((eb) => eb.and({academyId: caller.academyId, month}));

const loadDraft = async (ctx, id) => {
    const run = await loadRow(ctx, 'payroll_runs', id);
    allow(run.status === 'draft', 'run_finalized');
    return run;
};

const announceDraft = ({emit, caller}) => emit(toDirectorsAnd(caller.academyId, [], changed('payroll')));

const requirePayable = async ({db, now}, run, lines) => {
    allow(run.month <= monthOf(now), 'month_not_begun');
    const change = await findChange(db, run, lines);
    if (change) throw new Refusal(change);
    for (const line of lines) {
        const who = {name: line.displayName, membershipId: line.membershipId};
        if (lacksPay(line)) throw new Refusal('pay_missing', who);
        if (amountsOf(line).net < 0) throw new Refusal('net_negative', who);
    }
};

/** Finalizing locks the month's approved records and shows the statements; re-opening undoes both. */
const setStatus = async ({db, now, emit}, run, status) => {
    const isFinal = status === 'finalized';
    const changes = {status, finalizedAt: isFinal ? now : null};
    await updateRow(db, 'payroll_runs', run.id, changes);
    await db
        .updateTable('work_records')
        .set({paid: Number(isFinal)})
        .where(inMonth(run.academyId, run.month))
        .where('approved', '=', 1)
        .execute();
    ['payroll', 'work'].forEach((topic) => emit(toStaff(run.academyId, changed(topic))));
    return presentRun(db, {...run, ...changes});
};

export default [
    {
        route: 'GET /payroll-runs',
        summary: 'Payroll runs without their lines, latest month first',
        access: 'director',
        query: runListQuery,
        handle: (ctx) =>
            paginate(
                selectRuns(ctx, ctx.query.month),
                ctx.query,
                {by: ['month', 'id'], direction: 'desc'},
                each(presentRunHeader),
            ),
    },
    {
        route: 'GET /payroll-runs/:id',
        summary: 'A run with its lines, totals and warnings',
        access: 'director',
        handle: (ctx) => showRun(ctx, ctx.params.id),
    },
    {
        route: 'GET /payroll-runs/:id/export',
        summary: 'A run as an Excel workbook',
        access: 'director',
        query: exportQuery,
        async handle(ctx) {
            const {language} = ctx.query;
            const run = await loadRow(ctx, 'payroll_runs', ctx.params.id);
            const workbook = await writeWorkbook(ctx, {run, lines: await loadLines(ctx.db, run), language});
            ctx.res.attachment(runFileName(run, language)).set('Cache-Control', 'no-store').end(workbook);
        },
    },
    {
        route: 'POST /payroll-runs',
        summary: 'Calculates a month’s pay as a draft',
        access: 'director',
        show: showRun,
        body: runInput,
        status: 201,
        async write(ctx) {
            const {db, caller, body} = ctx;
            allow(!(await selectRuns(ctx, body.month).executeTakeFirst()), 'run_exists');
            const run = {
                id: newId(),
                academyId: caller.academyId,
                month: body.month,
                status: 'draft',
                finalizedAt: null,
            };
            const {lines, recordsDigest} = await calculateMonth(db, run);
            await db
                .insertInto('payroll_runs')
                .values({...run, recordsDigest})
                .execute();
            await storeLines(db, run, lines);
            announceDraft(ctx);
            return presentRun(db, run, {isFresh: true});
        },
    },
    {
        route: 'POST /payroll-runs/:id/recalculate',
        summary: 'Takes in changed records and pay, and keeps the director’s edits',
        access: 'director',
        show: showRun,
        async write(ctx) {
            const run = await loadDraft(ctx, ctx.params.id);
            const {lines, recordsDigest} = await calculateMonth(ctx.db, run);
            await updateRow(ctx.db, 'payroll_runs', run.id, {recordsDigest});
            await storeLines(ctx.db, run, lines);
            announceDraft(ctx);
            return presentRun(ctx.db, run, {isFresh: true});
        },
    },
    {
        route: 'POST /payroll-runs/:id/finalize',
        summary: 'Locks a run and its records, and shows each instructor their statement',
        access: 'director',
        show: showRun,
        async write(ctx) {
            const run = await loadDraft(ctx, ctx.params.id);
            const lines = await loadLines(ctx.db, run);
            await requirePayable(ctx, run, lines);
            const alert = {academyId: run.academyId, type: 'statement:ready', subjectId: run.id};
            await notify(
                ctx,
                lines.map(({userId}) => ({...alert, userId, details: {month: run.month}})),
            );
            return setStatus(ctx, run, 'finalized');
        },
    },
    {
        route: 'POST /payroll-runs/:id/reopen',
        summary: 'Makes a finalized run a draft again, and keeps the reason',
        access: 'director',
        show: showRun,
        body: reopenInput,
        async write(ctx) {
            const run = await loadRow(ctx, 'payroll_runs', ctx.params.id);
            allow(run.status === 'finalized', 'run_not_finalized');
            await ctx.db
                .insertInto('payroll_reopenings')
                .values({id: newId(), runId: run.id, reason: ctx.body.reason, reopenedAt: ctx.now})
                .execute();
            await settleAlerts(ctx, {subjectId: run.id});
            return setStatus(ctx, run, 'draft');
        },
    },
    {
        route: 'PATCH /pay-lines/:id',
        summary: 'Edits a draft line; null deductions follow gross again',
        access: 'director',
        show: async (ctx, id) => presentLine(await loadRow(ctx, 'pay_lines', id)),
        body: payLineInput,
        async write(ctx) {
            const line = await loadRow(ctx, 'pay_lines', ctx.params.id);
            await loadDraft(ctx, line.runId);
            const entered = editLine(line, ctx.body);
            await updateRow(ctx.db, 'pay_lines', line.id, entered);
            announceDraft(ctx);
            return presentLine({...line, ...entered});
        },
    },
    {
        route: 'GET /pay-lines',
        summary: 'The caller’s finalized statements, latest month first',
        access: 'everStaff',
        query: listQuery(),
        handle({db, caller, query}) {
            const statements = db
                .selectFrom('pay_lines as l')
                .innerJoin('payroll_runs as r', 'r.id', 'l.runId')
                .selectAll('l')
                .select(['r.month', 'r.finalizedAt'])
                .where('l.membershipId', '=', caller.membershipId)
                .where('r.status', '=', 'finalized');
            return paginate(
                statements,
                query,
                {by: ['r.month', 'l.id'], direction: 'desc'},
                each((row) => ({...presentLine(row), month: row.month, finalizedAt: row.finalizedAt})),
            );
        },
    },
];

import {absenceInput, absenceListQuery} from '../../../domain/inputs/rules.js';
import {dateOf} from '../../../domain/time.js';
import {each, loadRow, newId, paginate, pick} from '../../db/queries.js';
import {requireAssignable} from '../members/store.js';
import {loadDaysOff} from './calendar.js';
import {prepareAcademy} from './changes.js';
import {deferMonthlyDeadlines, relieve} from './occurrences.js';

const presentAbsence = pick('id', 'userId', 'from', 'to', 'substituteId');

export default [
    {
        route: 'POST /absences',
        summary: 'Gives an instructor’s recurring tasks of these dates to a substitute, or leaves them out',
        access: 'director',
        show: async (ctx, id) => presentAbsence(await loadRow(ctx, 'absences', id)),
        body: absenceInput,
        status: 201,
        async write(ctx) {
            const {academyId} = ctx.caller;
            const absence = {...ctx.body, id: newId(), academyId, substituteId: ctx.body.substituteId ?? null};
            await requireAssignable(ctx, absence.userId, 'userId');
            if (absence.substituteId) await requireAssignable(ctx, absence.substituteId, 'substituteId');
            await prepareAcademy(ctx, academyId);
            await ctx.db.insertInto('absences').values(absence).execute();
            await relieve(ctx, absence);
            await deferMonthlyDeadlines(ctx, absence);
            return presentAbsence(absence);
        },
    },
    {
        route: 'GET /absences',
        summary: 'Absences, earliest first',
        access: 'director',
        query: absenceListQuery,
        handle({db, caller: {academyId}, query}) {
            const absences = db
                .selectFrom('absences')
                .selectAll()
                .where((eb) => eb.and({academyId, userId: query.userId}));
            return paginate(absences, query, {by: ['from', 'id']}, each(presentAbsence));
        },
    },
    {
        route: 'DELETE /absences/:id',
        summary: 'Undoes an absence, for dates still to come',
        access: 'director',
        async write(ctx) {
            const {id, academyId} = await loadRow(ctx, 'absences', ctx.params.id);
            await prepareAcademy(ctx, academyId);
            await ctx.db.deleteFrom('absences').where('id', '=', id).execute();
        },
    },
    {
        route: 'GET /days-off',
        summary: 'The coming closures and absences, and each instructor’s working weekdays, for previews',
        access: 'director',
        handle: ({db, now, caller}) => loadDaysOff(db, caller.academyId, dateOf(now)),
    },
];

import {listQuery} from '../../../domain/inputs/fields.js';
import {polishInput, postingInput, postingPatchInput} from '../../../domain/inputs/postings.js';
import {each, insertRows, loadRow, newId, paginate, pick, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {allow} from '../../http/access.js';
import {presentUser} from '../accounts/present.js';

const BLANK = {subject: '', hours: '', pay: '', body: ''};

const present = pick('id', 'academyId', 'title', 'subject', 'hours', 'pay', 'body', 'updatedAt');
const loadPosting = async (ctx, id = ctx.params.id) => present(await loadRow(ctx, 'postings', id));
const announce = ({caller, emit}) => emit(toDirectorsAnd(caller.academyId, [], changed('postings')));

export default [
    {
        route: 'GET /postings',
        summary: 'Job postings, last edited first',
        access: 'director',
        query: listQuery(),
        handle: ({db, caller, query}) =>
            paginate(
                db.selectFrom('postings').selectAll().where('academyId', '=', caller.academyId),
                query,
                {by: ['updatedAt', 'id'], direction: 'desc'},
                each(present),
            ),
    },
    {route: 'GET /postings/:id', summary: 'A job posting', access: 'director', handle: (ctx) => loadPosting(ctx)},
    {
        route: 'POST /postings',
        summary: 'Creates a job posting',
        access: 'director',
        show: loadPosting,
        body: postingInput,
        status: 201,
        async write(ctx) {
            const posting = {...BLANK, ...ctx.body, id: newId(), academyId: ctx.caller.academyId, updatedAt: ctx.now};
            await insertRows(ctx.db, 'postings', [posting]);
            announce(ctx);
            return present(posting);
        },
    },
    {
        route: 'PATCH /postings/:id',
        summary: 'Edits a job posting',
        access: 'director',
        show: loadPosting,
        body: postingPatchInput,
        async write(ctx) {
            const posting = await loadPosting(ctx);
            const changes = {...ctx.body, updatedAt: ctx.now};
            await updateRow(ctx.db, 'postings', posting.id, changes);
            announce(ctx);
            return {...posting, ...changes};
        },
    },
    {
        route: 'DELETE /postings/:id',
        summary: 'Deletes a job posting',
        access: 'director',
        async write(ctx) {
            const {id} = await loadPosting(ctx);
            await ctx.db.deleteFrom('postings').where('id', '=', id).execute();
            announce(ctx);
        },
    },
    {
        route: 'POST /polish',
        summary: 'Suggests a polished text, once the caller has consented; stores nothing',
        access: 'director',
        body: polishInput,
        async handle({db, caller, body, services}) {
            allow((await presentUser(db, caller.userId)).polishConsentAt, 'polish_consent_needed');
            await services.limiter.count('polish', caller.academyId);
            return services.polisher.polish(body.text, services.log);
        },
    },
];

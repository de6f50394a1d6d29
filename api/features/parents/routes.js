import {contactChanges, contactInput, contactQuery} from '../../../domain/inputs/parents.js';
import {loadRow, newId, paginate, updateRow} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';
import {eraseAlerts} from '../notifications/store.js';
import {channelsSetUp} from '../outgoing/store.js';
import messageRoutes from './messageRoutes.js';
import {presentContacts} from './present.js';
import {matching, searchTextOf} from './store.js';

const loadContact = (ctx) => loadRow(ctx, 'parent_contacts', ctx.params.id);
const showContact = async (ctx, id) => (await presentContacts(ctx.db, [await loadRow(ctx, 'parent_contacts', id)]))[0];
const announce = ({emit, caller}) => emit(toStaff(caller.academyId, changed('parents')));

export default [
    {
        route: 'GET /parents',
        summary: 'The academy’s parent contacts, the latest conversation first',
        access: 'staff',
        query: contactQuery,
        handle: ({db, caller, query}) =>
            paginate(
                db
                    .selectFrom('parent_contacts')
                    .selectAll()
                    .where('academyId', '=', caller.academyId)
                    .$if(Boolean(query.search), (contacts) => contacts.where(matching(query.search))),
                query,
                {by: ['activeAt', 'id'], direction: 'desc'},
                (rows) => presentContacts(db, rows),
            ),
    },
    {
        route: 'POST /parents',
        summary: 'Adds a parent contact',
        access: 'staff',
        show: showContact,
        body: contactInput,
        status: 201,
        async write(ctx) {
            const {db, now, caller, body} = ctx;
            const id = newId();
            await db
                .insertInto('parent_contacts')
                .values({
                    ...body,
                    id,
                    academyId: caller.academyId,
                    createdBy: caller.userId,
                    searchText: searchTextOf(body),
                    activeAt: now,
                })
                .execute();
            announce(ctx);
            return showContact(ctx, id);
        },
    },
    {
        route: 'GET /parents/:id',
        summary: 'One contact, with the channels that the academy has set up',
        access: 'staff',
        async handle(ctx) {
            const contact = await showContact(ctx, ctx.params.id);
            return {...contact, channelsSetUp: channelsSetUp(ctx.services, contact.academyId)};
        },
    },
    {
        route: 'PATCH /parents/:id',
        summary: 'Edits a contact',
        access: 'staff',
        show: showContact,
        body: contactChanges,
        async write(ctx) {
            const contact = {...(await loadContact(ctx)), ...ctx.body};
            await updateRow(ctx.db, 'parent_contacts', contact.id, {...ctx.body, searchText: searchTextOf(contact)});
            announce(ctx);
            return showContact(ctx, contact.id);
        },
    },
    {
        route: 'DELETE /parents/:id',
        summary: 'Erases a contact with its conversation and alerts, for the director or whoever added it',
        access: 'staff',
        async write(ctx) {
            const {id, createdBy} = await loadContact(ctx);
            allow(isDirector(ctx.caller) || createdBy === ctx.caller.userId, 'parent_not_yours');
            await eraseAlerts(ctx, {subjectId: id});
            for (const table of ['deliveries', 'messages'])
                await ctx.db.deleteFrom(table).where('contactId', '=', id).execute();
            await ctx.db.deleteFrom('parent_contacts').where('id', '=', id).execute();
            announce(ctx);
        },
    },
    ...messageRoutes,
];

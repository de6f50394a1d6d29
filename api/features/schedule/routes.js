import {Refusal} from '../../../domain/errors/index.js';
import {eventInput, eventListQuery, eventPatchInput} from '../../../domain/inputs/schedule.js';
import {MOST_EVENT_DAYS, repeatWeekly, requireSpan} from '../../../domain/schedule.js';
import {addDays, endOfDay, startOfDay} from '../../../domain/time.js';
import {each, insertRows, loadRow, newId, paginate, updateRow} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';
import {isDirector} from '../../http/access.js';
import {requireAssignable} from '../members/store.js';

const FIELDS = ['id', 'academyId', 'type', 'title', 'start', 'end', 'instructorIds', 'room'];

const toEvent = (row) => ({...row, instructorIds: JSON.parse(row.instructorIds)});
const toRow = (event) => ({...event, instructorIds: JSON.stringify(event.instructorIds)});

/** An instructor sees the events that name them, and those that name nobody. */
const selectEvents = ({db, caller}) =>
    db
        .selectFrom('events')
        .select(FIELDS)
        .where('academyId', '=', caller.academyId)
        .$if(!isDirector(caller), (own) =>
            own.where((eb) => eb('instructorIds', '=', '[]').or('instructorIds', 'like', `%"${caller.userId}"%`)),
        );

const loadEvent = async (ctx, id = ctx.params.id) => {
    const row = await selectEvents(ctx).where('id', '=', id).executeTakeFirst();
    if (row) return toEvent(row);
    await loadRow(ctx, 'events', id);
    throw new Refusal('forbidden');
};

const listEvents = (ctx) => {
    const {from, to, cursor} = ctx.query;
    let events = selectEvents(ctx);
    if (from) events = events.where('end', '>', startOfDay(from));
    // An event's length is limited, which bounds the scan of the index. On later pages the cursor does.
    if (from && !cursor) events = events.where('start', '>=', startOfDay(addDays(from, -MOST_EVENT_DAYS)));
    if (to) events = events.where('start', '<=', endOfDay(to));
    return paginate(events, ctx.query, {by: ['start', 'id']}, each(toEvent));
};

/** Someone who has left may stay on an event, but cannot be added to one. */
const requireNewInstructors = async (ctx, before = []) => {
    for (const userId of ctx.body.instructorIds ?? [])
        if (!before.includes(userId)) await requireAssignable(ctx, userId, 'instructorIds');
};

const announce = ({caller, emit}) => emit(toStaff(caller.academyId, changed('events')));

export default [
    {
        route: 'GET /events',
        summary: 'Events that touch the dates, earliest first; an instructor gets their own and the whole academy’s',
        access: 'staff',
        query: eventListQuery,
        handle: listEvents,
    },
    {route: 'GET /events/:id', summary: 'An event', access: 'staff', handle: (ctx) => loadEvent(ctx)},
    {
        route: 'POST /events',
        summary:
            'Creates an event and, with repeatUntil, its weekly copies; gives the first, with a count of the copies',
        access: 'director',
        counts: ['copies'],
        show: loadEvent,
        body: eventInput,
        status: 201,
        async write(ctx) {
            const events = repeatWeekly({instructorIds: [], room: null, ...ctx.body}).map((event) => ({
                id: newId(),
                academyId: ctx.caller.academyId,
                ...event,
            }));
            await requireNewInstructors(ctx);
            await insertRows(ctx.db, 'events', events.map(toRow));
            announce(ctx);
            return {...(await loadEvent(ctx, events[0].id)), copies: events.length - 1};
        },
    },
    {
        route: 'PATCH /events/:id',
        summary: 'Edits one event',
        access: 'director',
        show: loadEvent,
        body: eventPatchInput,
        async write(ctx) {
            const before = await loadEvent(ctx);
            const event = {...before, ...ctx.body};
            requireSpan(event);
            await requireNewInstructors(ctx, before.instructorIds);
            await updateRow(ctx.db, 'events', event.id, toRow(event));
            announce(ctx);
            return event;
        },
    },
    {
        route: 'DELETE /events/:id',
        summary: 'Deletes one event',
        access: 'director',
        async write(ctx) {
            const {id} = await loadEvent(ctx);
            await ctx.db.deleteFrom('events').where('id', '=', id).execute();
            announce(ctx);
        },
    },
];

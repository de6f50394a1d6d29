import {Refusal} from '../../../domain/errors/index.js';
import {eventInput, eventListQuery, eventPatchInput, eventScopeQuery} from '../../../domain/inputs/schedule.js';
import {followEdit, MOST_EVENT_DAYS, repeatWeekly, requireSpan} from '../../../domain/schedule.js';
import {addDays, endOfDay, startOfDay} from '../../../domain/time.js';
import {each, insertRows, loadRow, newId, paginate, updateRow} from '../../db/queries.js';
import {isDirector} from '../../http/access.js';
import {requireAssignable} from '../members/store.js';
import {announceEvents, fromRow, naming, toRow} from './store.js';

const FIELDS = ['id', 'academyId', 'seriesId', 'type', 'title', 'start', 'end', 'instructorIds', 'room'];

/** An instructor sees the events that name them, and those that name nobody. */
const selectEvents = ({db, caller}) =>
    db
        .selectFrom('events')
        .select(FIELDS)
        .where('academyId', '=', caller.academyId)
        .$if(!isDirector(caller), (own) =>
            own.where((eb) => eb('instructorIds', '=', '[]').or(naming(caller.userId)(eb))),
        );

const loadEvent = async (ctx, id = ctx.params.id) => {
    const row = await selectEvents(ctx).where('id', '=', id).executeTakeFirst();
    if (row) return fromRow(row);
    await loadRow(ctx, 'events', id);
    throw new Refusal('forbidden');
};

/** The rest of an event's series, from its start on. */
const loadFollowing = async (ctx, {id, seriesId, start}) => {
    if (!seriesId) return [];
    const following = selectEvents(ctx)
        .where('seriesId', '=', seriesId)
        .where('start', '>=', start)
        .where('id', '!=', id);
    return (await following.execute()).map(fromRow);
};

const loadOthersInScope = (ctx, event) => (ctx.query.scope === 'following' ? loadFollowing(ctx, event) : []);

const showEvent = async (ctx, id) => {
    const event = await loadEvent(ctx, id);
    return {...event, following: (await loadFollowing(ctx, event)).length};
};

const listEvents = (ctx) => {
    const {from, to, cursor} = ctx.query;
    let events = selectEvents(ctx);
    if (from) events = events.where('end', '>', startOfDay(from));
    // An event's length is limited, which bounds the scan of the index. On later pages the cursor does.
    if (from && !cursor) events = events.where('start', '>=', startOfDay(addDays(from, -MOST_EVENT_DAYS)));
    if (to) events = events.where('start', '<=', endOfDay(to));
    return paginate(events, ctx.query, {by: ['start', 'id']}, each(fromRow));
};

/** Someone who has left may stay on an event, but cannot be added to one. */
const requireNewInstructors = async (ctx, before = []) => {
    for (const userId of ctx.body.instructorIds ?? [])
        if (!before.includes(userId)) await requireAssignable(ctx, userId, 'instructorIds');
};

export default [
    {
        route: 'GET /events',
        summary: 'Events that touch the dates, earliest first; an instructor gets their own and the whole academy’s',
        access: 'staff',
        query: eventListQuery,
        handle: listEvents,
    },
    {
        route: 'GET /events/:id',
        summary: 'An event, with a count of those that follow it in its series',
        access: 'staff',
        handle: (ctx) => showEvent(ctx),
    },
    {
        route: 'POST /events',
        summary: 'Creates an event or, with repeatUntil, a weekly series; gives the first, with a count of the copies',
        access: 'director',
        counts: ['copies'],
        show: showEvent,
        body: eventInput,
        status: 201,
        async write(ctx) {
            const {academyId} = ctx.caller;
            const seriesId = ctx.body.repeatUntil ? newId() : null;
            const events = repeatWeekly({academyId, seriesId, instructorIds: [], room: null, ...ctx.body});
            const rows = events.map((event) => toRow({id: newId(), ...event}));
            await requireNewInstructors(ctx);
            await insertRows(ctx.db, 'events', rows);
            announceEvents(ctx, academyId);
            return {...(await showEvent(ctx, rows[0].id)), copies: rows.length - 1};
        },
    },
    {
        route: 'PATCH /events/:id',
        summary: 'Edits one event or, with scope=following, the rest of its series too',
        access: 'director',
        show: showEvent,
        query: eventScopeQuery,
        body: eventPatchInput,
        async write(ctx) {
            const before = await loadEvent(ctx);
            const edited = {...before, ...ctx.body};
            requireSpan(edited);
            await requireNewInstructors(ctx, before.instructorIds);
            const others = (await loadOthersInScope(ctx, before)).map((other) => followEdit(other, before, ctx.body));
            for (const event of [edited, ...others]) await updateRow(ctx.db, 'events', event.id, toRow(event));
            announceEvents(ctx, before.academyId);
            return showEvent(ctx);
        },
    },
    {
        route: 'DELETE /events/:id',
        summary: 'Deletes one event or, with scope=following, the rest of its series too',
        access: 'director',
        query: eventScopeQuery,
        async write(ctx) {
            const event = await loadEvent(ctx);
            const ids = [event, ...(await loadOthersInScope(ctx, event))].map(({id}) => id);
            await ctx.db.deleteFrom('events').where('id', 'in', ids).execute();
            announceEvents(ctx, event.academyId);
        },
    },
];

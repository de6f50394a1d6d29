import {setImmediate as yieldToOthers} from 'node:timers/promises';
import express from 'express';
import {Refusal} from '../../domain/errors/index.js';
import {checkInput} from '../../domain/inputs/check.js';
import {LIMITS} from '../../domain/limits.js';
import {toIso} from '../../domain/time.js';
import {noteUse, requireCaller, sessionIdOf} from '../features/accounts/sessions.js';
import {createTurns} from '../turns.js';
import {ACCESS} from './access.js';
import {currentOf, expectedInput, requireExpected} from './expected.js';
import {oncePerKey} from './idempotency.js';

const PATH_PART = /^[\w-]{1,64}$/;
const parseJson = express.json({limit: LIMITS.jsonBytes});

const readBody = (req, res) =>
    new Promise((resolve, reject) => {
        // The parser would take it for empty, and that write would use up the retry's key.
        if (!req.socket.readable) throw new Refusal('abandoned');
        parseJson(req, res, (error) => (error ? reject(error) : resolve(req.body ?? {})));
    });

// `res.json` copies a long reply into a Buffer, and under load those pile up until a collection.
const sendJson = (res, status, reply) => {
    res.statusCode = status;
    res.setHeader('Content-Type', 'application/json; charset=utf-8');
    res.end(JSON.stringify(reply));
};

const authorize = async (route, req, db) => {
    if (route.access === 'public') return null;
    const token = /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    const caller = await requireCaller(db, sessionIdOf(token ?? ''));
    ACCESS[route.access](caller);
    return caller;
};

const inTurn = createTurns();

/** One token's writes come in one by one, and other people's requests are served between them. */
const admit = (route, req, services, now) => {
    const lookUp = async () => {
        const caller = await authorize(route, req, services.database.read);
        if (caller) await noteUse(services, caller, now);
        return caller;
    };
    return req.method === 'GET' ? lookUp() : inTurn(req.headers.authorization, () => yieldToOthers().then(lookUp));
};

const handlerOf = (route, services, takesExpected) => async (req, res) => {
    const db = services.database.read;
    const now = toIso(services.clock());
    res.setHeader('Server-Time', now);

    const caller = await admit(route, req, services, now);
    res.locals.academyId = caller?.academyId;
    if (!Object.values(req.params).every((part) => PATH_PART.test(part))) throw new Refusal('not_found');
    const query = route.query && checkInput(route.query, req.query);
    const sent = (route.body || takesExpected) && (await readBody(req, res));
    const body = route.body && checkInput(route.body, sent);
    const expected = takesExpected && sent.expected !== undefined && checkInput(expectedInput, sent).expected;

    const ctx = {db, now, caller, params: req.params, query, body, req, res, services};
    const write = (work) =>
        services.transact([caller.academyId], async (transaction) => {
            // A sign-out or a removal may have come while the body was arriving.
            await authorize(route, req, transaction.db);
            const inside = {...ctx, ...transaction};
            return oncePerKey(route, inside, async () => {
                if (expected) await requireExpected(route, inside, expected);
                return work(inside);
            });
        });
    const reply = await (route.write ? write(route.write) : route.handle(ctx, write));

    if (res.headersSent) return;
    if (reply === undefined) res.writeHead(204).end();
    else sendJson(res, route.status ?? 200, reply);
};

/**
 * Mounts routes. A route is `{route: 'POST /tasks', summary, access, query?, body?, status?}` with
 * one of:
 * - `write(ctx)`: one transaction under the academy's lock, once per Idempotency-Key;
 * - `handle(ctx, write)`: a read, or slow work (a hash, an upload) followed by `write(work)`.
 *
 * A write that replies also says how its repeat is answered:
 * - `show(ctx, id, lastId)`: the record with the reply's id, or a list from its first to its last id. It refuses a
 *   caller who may not see the record;
 * - `counts`: the names of the reply's numbers that no record holds.
 *
 * `current(ctx)` gives the values that `expected` may name, where those are not `show`'s for the path's id.
 */
export const mountRoutes = (app, routes, services) => {
    for (const route of routes) {
        if (route.access !== 'public' && !ACCESS[route.access]) throw new Error(`${route.route} names no access`);
        const [method, path] = route.route.split(' ');
        app[method.toLowerCase()](path, handlerOf(route, services, Boolean(currentOf(route))));
    }
};

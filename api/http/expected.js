import * as z from 'zod';
import {agrees, readAs} from '../../domain/changes.js';
import {Refusal, refusalAt} from '../../domain/errors/index.js';

export const expectedInput = z.object({expected: z.record(z.string(), z.unknown()).optional()});

/** What a route holds `expected` against: its `current`, or else the record of its path, or the one that it edits. */
export const currentOf = ({route, current, show}) =>
    current ?? (show && /^PATCH|\/:id\b/.test(route) ? (ctx) => show(ctx, ctx.params.id) : undefined);

/** Refuses a write whose sender saw other values than the present ones. */
export const requireExpected = async (route, ctx, expected) => {
    const current = await currentOf(route)(ctx);
    const fields = Object.keys(expected);
    const unknown = fields.find((field) => !Object.hasOwn(current, field));
    if (unknown !== undefined) throw refusalAt(`expected.${unknown}`, 'unknown_field');

    const present = Object.fromEntries(fields.map((field) => [field, current[field]]));
    if (!agrees(readAs(route.body, expected), readAs(route.body, present))) throw new Refusal('changed', present);
};

import {refusalAt} from '../../../domain/errors/index.js';
import {rateInput, ratePatchInput} from '../../../domain/inputs/pay.js';
import {FROM_THE_START} from '../../../domain/members.js';
import {found, updateRow} from '../../db/queries.js';
import {putRate, ratesOf} from './pay.js';
import {announceMember, presentRate} from './present.js';
import {loadMember} from './store.js';

const loadRate = async (ctx, id) => {
    const rate = found(await ctx.db.selectFrom('pay_rates').selectAll().where('id', '=', id).executeTakeFirst());
    await loadMember(ctx, rate.membershipId);
    return rate;
};

const showRate = async (ctx, id) => presentRate(await loadRate(ctx, id));

const requireFreeMonth = (rates, {id, fromMonth}) => {
    if (rates.some((other) => other.id !== id && other.fromMonth === fromMonth))
        throw refusalAt('fromMonth', 'pay_month_taken');
};

export default [
    {
        route: 'POST /pay-rates',
        summary: 'Adds a pay entry; a member’s first, or one without a month, holds from the start',
        access: 'director',
        show: showRate,
        body: rateInput,
        status: 201,
        async write(ctx) {
            const member = await loadMember(ctx, ctx.body.membershipId);
            const rates = await ratesOf(ctx.db, member.id);
            const fromMonth = (rates.length && ctx.body.fromMonth) || FROM_THE_START;
            requireFreeMonth(rates, {fromMonth});
            const rate = await putRate(ctx.db, {...ctx.body, fromMonth});
            await announceMember(ctx, member.id);
            return presentRate(rate);
        },
    },
    {
        route: 'PATCH /pay-rates/:id',
        summary: 'Corrects a pay entry',
        access: 'director',
        show: showRate,
        body: ratePatchInput,
        async write(ctx) {
            const rate = {...(await loadRate(ctx, ctx.params.id)), ...ctx.body};
            requireFreeMonth(await ratesOf(ctx.db, rate.membershipId), rate);
            await updateRow(ctx.db, 'pay_rates', rate.id, rate);
            await announceMember(ctx, rate.membershipId);
            return presentRate(rate);
        },
    },
    {
        route: 'DELETE /pay-rates/:id',
        summary: 'Removes a pay entry; the one before it then holds for its months',
        access: 'director',
        async write(ctx) {
            const rate = await loadRate(ctx, ctx.params.id);
            await ctx.db.deleteFrom('pay_rates').where('id', '=', rate.id).execute();
            await announceMember(ctx, rate.membershipId);
        },
    },
];

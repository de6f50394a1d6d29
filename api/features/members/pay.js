import {refusalAt} from '../../../domain/errors/index.js';
import {FROM_THE_START, rateIn} from '../../../domain/members.js';
import {monthOf} from '../../../domain/time.js';
import {loadRates} from './store.js';

const ratesOf = async (db, membershipId) => (await loadRates(db, [membershipId])).get(membershipId) ?? [];

/** The first pay holds from the start. A change holds from its month on, in place of any later one. */
export const setPay = async ({db, now}, membershipId, {payType, payAmount, payFrom = monthOf(now)}) => {
    if (payType === undefined && payAmount === undefined) throw refusalAt('payAmount', 'required');
    const rates = await ratesOf(db, membershipId);
    const before = rateIn(rates, payFrom);
    const rate = {
        membershipId,
        fromMonth: rates.length ? payFrom : FROM_THE_START,
        payType: payType ?? before?.payType,
        payAmount: payAmount ?? before?.payAmount,
    };
    const missing = ['payType', 'payAmount'].find((field) => rate[field] === undefined);
    if (missing) throw refusalAt(missing, 'required');

    await db
        .deleteFrom('pay_rates')
        .where('membershipId', '=', membershipId)
        .where('fromMonth', '>=', rate.fromMonth)
        .execute();
    await db.insertInto('pay_rates').values(rate).execute();
};

/** Pay entered on an invite becomes a change of a returning member's pay, so earlier months keep theirs. */
export const movePay = async (tx, fromId, toId) => {
    const month = monthOf(tx.now);
    for (const rate of await ratesOf(tx.db, fromId))
        await setPay(tx, toId, {...rate, payFrom: rate.fromMonth > month ? rate.fromMonth : month});
    await tx.db.deleteFrom('pay_rates').where('membershipId', '=', fromId).execute();
};

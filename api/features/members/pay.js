import {refusalAt} from '../../../domain/errors/index.js';
import {FROM_THE_START, maskBankAccount, rateIn} from '../../../domain/members.js';
import {monthOf} from '../../../domain/time.js';
import {newId, updateRow} from '../../db/queries.js';
import {loadRates} from './store.js';

export const ratesOf = async (db, membershipId) => (await loadRates(db, [membershipId])).get(membershipId) ?? [];

/** Enters a pay that holds from its month until the next change, in place of any entry of that same month. */
export const putRate = (db, {membershipId, fromMonth, payType, payAmount}) =>
    db
        .insertInto('pay_rates')
        .values({id: newId(), membershipId, fromMonth, payType, payAmount})
        .onConflict((conflict) => conflict.columns(['membershipId', 'fromMonth']).doUpdateSet({payType, payAmount}))
        .returningAll()
        .executeTakeFirst();

/** The first pay holds from the start. What a change leaves out stays as it was in its month. */
const setPay = async ({db, now}, membershipId, {payType, payAmount, payFrom = monthOf(now)}) => {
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
    await putRate(db, rate);
};

/** Applies those fields of `memberPayInput` that an edit of a member has. */
export const editPayAndBank = async (tx, membershipId, {payType, payAmount, payFrom, bankAccount}) => {
    if ((payType ?? payAmount ?? payFrom) !== undefined) await setPay(tx, membershipId, {payType, payAmount, payFrom});
    if (bankAccount !== undefined)
        await updateRow(tx.db, 'memberships', membershipId, {bankMasked: bankAccount && maskBankAccount(bankAccount)});
};

/** Pay entered on an invite becomes a change of a returning member's pay, so earlier months keep theirs. */
export const movePay = async (tx, fromId, toId) => {
    const month = monthOf(tx.now);
    for (const rate of await ratesOf(tx.db, fromId))
        await setPay(tx, toId, {...rate, payFrom: rate.fromMonth > month ? rate.fromMonth : month});
    await tx.db.deleteFrom('pay_rates').where('membershipId', '=', fromId).execute();
};

import {refusalAt} from '../../../domain/errors/index.js';
import {addMonths, startOfDay} from '../../../domain/time.js';
import {allow, isDirector} from '../../http/access.js';
import {loadMember} from '../members/queries.js';

/** A month's first instant, and the next month's. */
export const boundsOf = (month) => [month, addMonths(month, 1)].map((each) => startOfDay(`${each}-01`));

/** A record belongs to the Seoul month of its clock-in. */
export const inMonth = (academyId, month) => (eb) => {
    const [start, end] = boundsOf(month);
    return eb.and([eb('academyId', '=', academyId), eb('clockIn', '>=', start), eb('clockIn', '<', end)]);
};

/** The rows of a table that the caller may read: the academy's for a director, else their own. */
export const selectReadable = ({db, caller}, table) =>
    db
        .selectFrom(table)
        .selectAll()
        .where('academyId', '=', caller.academyId)
        .$if(!isDirector(caller), (own) => own.where('membershipId', '=', caller.membershipId));

/** A director writes the time of any instructor who has joined, and an instructor only their own. */
export const requireWorker = async (ctx, membershipId) => {
    if (!isDirector(ctx.caller)) return allow(membershipId === ctx.caller.membershipId);
    if (!membershipId) throw refusalAt('membershipId', 'required');
    const member = await loadMember(ctx, membershipId);
    if (isDirector(member) || !member.joinedAt) throw refusalAt('membershipId', 'not_an_instructor');
};

import {refusalAt} from '../../../domain/errors/index.js';
import {hasDatesInOrder} from '../../../domain/inputs/contracts.js';
import {loadRow, updateRow} from '../../db/queries.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {allow, isDirector} from '../../http/access.js';
import {loadMember} from '../members/store.js';
import {presentContract} from './present.js';
import {requirePrintable} from './printable.js';

/** A contract that the caller may read. An instructor knows of a draft only if it was once sent. */
export const loadContract = async (ctx, id = ctx.params.id) => {
    const contract = await loadRow(ctx, 'contracts', id);
    if (!isDirector(ctx.caller)) {
        allow(contract.membershipId === ctx.caller.membershipId);
        allow(contract.status !== 'draft', 'contract_withdrawn');
    }
    return contract;
};

export const loadDraft = async (ctx) => {
    const contract = await loadContract(ctx);
    allow(contract.status === 'draft', 'contract_frozen');
    return contract;
};

/** The columns that the document is drawn from: the director's fields, and the parties' names as they are now. */
export const contentOf = async (ctx, fields) => {
    const {membershipId, startDate, endDate = null, payType, payAmount, language = 'ko'} = fields;
    const member = await loadMember(ctx, membershipId);
    // An invite's row is deleted when a returning instructor redeems it, so nothing may refer to it.
    if (!member.joinedAt || isDirector(member)) throw refusalAt('membershipId', 'contract_needs_instructor');
    if (!hasDatesInOrder(fields)) throw refusalAt('endDate', 'end_before_start');
    const employer = await ctx.db
        .selectFrom('academies as a')
        .innerJoin('users as u', 'u.id', 'a.ownerId')
        .select(['a.name as academyName', 'u.displayName as directorName'])
        .where('a.id', '=', ctx.caller.academyId)
        .executeTakeFirstOrThrow();
    const content = {
        membershipId,
        startDate,
        endDate,
        payType,
        payAmount,
        weeklyHours: String(fields.weeklyHours),
        duties: fields.duties ?? '',
        terms: fields.terms ?? '',
        language,
        ...employer,
        instructorName: member.displayName,
    };
    requirePrintable(content);
    return content;
};

/** What `edits` and the parties' present names change in a draft, or null. A change discards its PDF. */
export const revisionOf = async (ctx, draft, edits) => {
    const content = await contentOf(ctx, {...draft, ...edits});
    const isSame = Object.keys(content).every((column) => content[column] === draft[column]);
    return isSame ? null : {...content, version: draft.version + 1, pdfId: null};
};

/** A contract as it is `stored`, and as it is to be printed: a draft takes the parties' present names. */
export const loadForPrint = async (ctx) => {
    const stored = await loadContract(ctx);
    const revision = stored.status === 'draft' ? await revisionOf(ctx, stored) : null;
    return {stored, revision, contract: {...stored, ...revision}};
};

export const announce = ({emit, caller}, userIds = []) =>
    emit(toDirectorsAnd(caller.academyId, userIds, changed('contracts')));

/** `userIds` hear of the change besides the director. */
export const changeContract = async (tx, contract, changes, userIds) => {
    await updateRow(tx.db, 'contracts', contract.id, changes);
    announce(tx, userIds);
    return presentContract({...contract, ...changes});
};

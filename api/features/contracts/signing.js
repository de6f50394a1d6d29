/** The steps between a draft and a signed contract. */
import {contractTitle} from '../../../domain/contracts.js';
import {allow} from '../../http/access.js';
import {putRate} from '../members/pay.js';
import {announceMember} from '../members/present.js';
import {loadMember, ownerOf} from '../members/store.js';
import {notify, settleAlerts} from '../notifications/store.js';
import {storeRendered, writeDraft} from './pdfs.js';
import {changeContract, loadContract, loadForPrint, revisionOf} from './store.js';

/** Each step's alert takes the place of the last one's. */
const alert = async (tx, contract, fields) => {
    await settleAlerts(tx, {subjectId: contract.id});
    await notify(tx, [
        {academyId: contract.academyId, subjectId: contract.id, title: contractTitle(contract), ...fields},
    ]);
};

/** What is frozen has the parties' names of this moment, in its PDF too. */
export const send = async (ctx, write) => {
    const {stored, revision, contract} = await loadForPrint(ctx);
    const pdfId = contract.pdfId ? null : await storeRendered(ctx, contract);
    const freeze = async (tx, draft) => {
        const {userId, status} = await loadMember(tx, draft.membershipId);
        allow(status === 'active', 'contract_instructor_removed');
        allow(!(await revisionOf(tx, contract)), 'contract_changed');
        await alert(tx, draft, {userId, type: 'contract:sent'});
        const changes = {...revision, status: 'sent', sentAt: tx.now, pdfId: pdfId ?? draft.pdfId};
        return changeContract(tx, draft, changes, [userId]);
    };
    return writeDraft(ctx, write, freeze, {version: stored.version, pdfId});
};

/** The version rises, so that an agreement to what was on screen before cannot sign what is sent next. */
export const withdraw = async (tx) => {
    const contract = await loadContract(tx);
    allow(contract.status === 'sent', contract.status === 'signed' ? 'contract_signed' : 'contract_not_sent');
    const {userId} = await loadMember(tx, contract.membershipId);
    await alert(tx, contract, {userId, type: 'contract:withdrawn'});
    return changeContract(tx, contract, {status: 'draft', sentAt: null, version: contract.version + 1}, [userId]);
};

export const agree = async (tx) => {
    const {db, caller, now} = tx;
    const contract = await loadContract(tx);
    const {membershipId, payType, payAmount} = contract;
    allow(membershipId === caller.membershipId);
    allow(contract.status === 'sent', 'contract_signed');

    const payFrom = contract.startDate.slice(0, 7);
    await putRate(db, {membershipId, fromMonth: payFrom, payType, payAmount});
    await announceMember(tx, membershipId);
    const userId = await ownerOf(db, caller.academyId);
    await alert(tx, contract, {userId, type: 'contract:agreed', details: {payType, payAmount, payFrom}});
    return changeContract(tx, contract, {status: 'signed', signedAt: now}, [caller.userId]);
};

import {fileForm} from '../../client.js';
import {draftContract} from '../../contracts.js';
import {DIRECTORS_RECORD, EMPTY, kept, OWN_LIST, OWN_RECORD, OWNERS_STEP} from '../outcomes.js';
import {DAY, listing, ofMember, on, PDF, plain} from './tools.js';

const draft = ({director, owner}) => draftContract(director, owner);
const printed = async (cast) =>
    cast.director.post(`/contracts/${(await draft(cast)).id}/pdf`, fileForm(PDF.name, PDF.bytes));
const sent = async (cast) => cast.director.post(`/contracts/${(await printed(cast)).id}/send`);
const pdfOf = (make) => async (cast) => {
    const {id, pdfUrl} = await make(cast);
    return {params: {id, pdfId: pdfUrl.split('/').at(-1)}};
};
const contractFields = (cast) => ({
    ...ofMember(cast),
    startDate: DAY,
    endDate: '2027-12-31',
    payType: 'monthly',
    payAmount: 2500000,
    weeklyHours: 40,
    duties: 'Teaching',
    terms: 'Payday is the 10th',
});

export default {
    'GET /contracts': [kept(OWN_LIST), listing(sent, ofMember)],
    'GET /contracts of drafts': [{...OWN_LIST, owner: EMPTY, removed: EMPTY}, listing(draft)],
    'GET /contracts/:id': [kept(OWN_RECORD), on(sent)],
    'GET /contracts/:id of a draft': [DIRECTORS_RECORD, on(draft)],
    'GET /contracts/:id/pdf/:pdfId': [kept(OWN_RECORD), pdfOf(sent)],
    'GET /contracts/:id/pdf/:pdfId of a draft': [DIRECTORS_RECORD, pdfOf(printed)],
    'POST /contracts': [DIRECTORS_RECORD, plain(contractFields)],
    'PATCH /contracts/:id': [DIRECTORS_RECORD, on(draft, contractFields)],
    'DELETE /contracts/:id': [DIRECTORS_RECORD, on(draft)],
    'POST /contracts/:id/pdf': [DIRECTORS_RECORD, async (cast) => ({...(await on(draft)(cast)), file: PDF})],
    'POST /contracts/:id/send': [DIRECTORS_RECORD, on(printed)],
    'POST /contracts/:id/withdraw': [DIRECTORS_RECORD, on(sent)],
    'POST /contracts/:id/agree': [OWNERS_STEP, on(sent)],
};

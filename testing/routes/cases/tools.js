import {seoulIso} from '../../academy.js';
import {PARENT} from '../../parents.js';
import {drawWorksheet} from '../../pictures.js';

export const MEMO = 'Doyun failed the sample test';

export const PHOTO = {name: 'sheet.jpg', bytes: await drawWorksheet(0, {width: 30, height: 40})};
export const PDF = {name: 'contract.pdf', bytes: Buffer.from('%PDF-1.7\n%%EOF\n')};
export const DAY = '2027-03-01';
export const DUE = seoulIso(`${DAY} 22:00`);

const valueOf = (given, ...context) => (typeof given === 'function' ? given(...context) : given);

/** A request without a record, one on the record that `make` gives, and a list that shows it. */
export const plain = (body) => async (cast) => ({body: await valueOf(body, cast)});
export const on = (make, body) => async (cast) => {
    const record = await make(cast);
    return {params: {id: record.id}, body: await valueOf(body, cast, record)};
};
export const listing = (make, query) => async (cast) => {
    const record = await make(cast);
    return {shows: record.id, query: {limit: 50, ...valueOf(query, cast, record)}};
};

export const ofMember = ({owner}) => ({membershipId: owner.membership.id});
export const invite = async ({director}) =>
    (await director.post('/invites', {name: 'Choi', phone: PARENT.phone})).membership;
export const member = ({owner}) => owner.membership;

import {memberInput} from '../../../domain/inputs/accounts.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {paginate, updateRow} from '../../db/queries.js';
import {allow, isDirector} from '../../http/access.js';
import {editPayAndBank} from './pay.js';
import payRoutes from './payRoutes.js';
import {announceMember, presentMembers, showMember} from './present.js';
import {loadMember, selectMembers} from './store.js';

const showTrusted = async (ctx) => {
    const member = await showMember(ctx, ctx.params.id);
    allow(isDirector(ctx.caller) || member.id === ctx.caller.membershipId);
    return member;
};

export default [
    {
        route: 'GET /members',
        summary: 'The roster',
        access: 'staff',
        query: listQuery(),
        handle(ctx) {
            const members = selectMembers(ctx.db, ctx.caller.academyId).$if(!isDirector(ctx.caller), (query) =>
                query.where('m.joinedAt', 'is not', null),
            );
            return paginate(members, ctx.query, {by: ['m.id']}, (rows) => presentMembers(ctx, rows));
        },
    },
    {
        route: 'GET /members/:id',
        summary: 'One member, for the director or that member',
        access: 'staff',
        handle: showTrusted,
    },
    {
        route: 'PATCH /members/:id',
        summary: 'Sets a member’s pay, bank account or phone; an instructor sets only their own phone',
        access: 'staff',
        show: showTrusted,
        async current(ctx) {
            const member = await showTrusted(ctx);
            return {...member, bankAccount: member.bankMasked};
        },
        body: memberInput,
        async write(ctx) {
            const {id} = await loadMember(ctx, ctx.params.id);
            const {phone, ...payAndBank} = ctx.body;
            allow(isDirector(ctx.caller) || (id === ctx.caller.membershipId && !Object.keys(payAndBank).length));
            if (phone !== undefined) await updateRow(ctx.db, 'memberships', id, {phone});
            await editPayAndBank(ctx, id, payAndBank);
            return announceMember(ctx, id);
        },
    },
    ...payRoutes,
];

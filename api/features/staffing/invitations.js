import {composeInvitation} from '../../../domain/messages.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {linkTo} from '../../http/links.js';
import {academyNameOf, languageOf, queueDelivery} from '../outgoing/store.js';
import {addressesOf} from './addresses.js';

/** Sends an invite's code wherever it can be sent. A renewed code replaces the last, and keeps its language. */
export const sendInviteCode = async (ctx, member) => {
    const {db, services, body} = ctx;
    const [earlier] = await db
        .deleteFrom('deliveries')
        .where('inviteId', '=', member.id)
        .returning('language')
        .execute();
    const language = body.language ?? earlier?.language ?? languageOf(ctx);
    const content = composeInvitation({
        academy: await academyNameOf(ctx),
        name: member.displayName,
        code: member.inviteCode,
        link: linkTo(services, '/app/'),
        language,
    });
    for (const {channel, to} of addressesOf(services, member))
        await queueDelivery(ctx, {inviteId: member.id, channel, language, content: {...content, to}});
    ctx.emit(toDirectorsAnd(member.academyId, [], changed('parents')));
};

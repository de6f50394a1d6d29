import {ADDRESS_FIELD, channelsOf, composeInvitation} from '../../../domain/messages.js';
import {changed, toDirectorsAnd} from '../../gateways/events.js';
import {academyNameOf, languageOf, queueDelivery} from '../outgoing/store.js';

/** Sends an invite's code to its phone and its e-mail. A renewed code replaces the last, and keeps its language. */
export const sendInviteCode = async (ctx, member) => {
    const {db, req, body} = ctx;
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
        link: `${req.protocol}://${req.host}/app/`,
        language,
    });
    for (const channel of channelsOf(member)) {
        const to = member[ADDRESS_FIELD[channel]];
        await queueDelivery(ctx, {inviteId: member.id, channel, language, content: {...content, to}});
    }
    ctx.emit(toDirectorsAnd(member.academyId, [], changed('parents')));
};

import {refusalAt} from '../../../domain/errors/index.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {messageInput} from '../../../domain/inputs/parents.js';
import {
    ADDRESS_FIELD,
    channelsOf,
    composeMessage,
    countSmsParts,
    MOST_SMS_PARTS,
    senderLabelOf,
} from '../../../domain/messages.js';
import {each, loadRow, paginate, updateRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {loadMember} from '../members/store.js';
import {settleAlerts} from '../notifications/store.js';
import {announceMessage, presentMessage} from '../outgoing/present.js';
import {academyNameOf, doubtedTryOf, languageOf, queueDelivery} from '../outgoing/store.js';
import {addMessage} from './store.js';

const showMessage = async (ctx, id) => presentMessage(await loadRow(ctx, 'messages', id));

/** Queues a message for the contact's present number or address, and gives its new state. */
const queueMessage = async (ctx, contact, {channel, language, senderLabel, body}, earlierId = null) => {
    const to = contact[ADDRESS_FIELD[channel]];
    if (!to) throw refusalAt('channel', `parent_has_no_${ADDRESS_FIELD[channel]}`);
    if (!channelsOf(contact).includes(channel)) throw refusalAt('channel', 'parent_has_landline');
    const content = composeMessage({
        academy: await academyNameOf(ctx),
        student: contact.studentName,
        senderLabel,
        body,
        language,
    });
    const parts = channel === 'sms' ? countSmsParts(content.text) : 0;
    if (parts > MOST_SMS_PARTS) throw refusalAt('body', 'sms_too_long', {parts, max: MOST_SMS_PARTS});
    return queueDelivery(ctx, {contactId: contact.id, channel, language, earlierId, content: {...content, to}});
};

export default [
    {
        route: 'GET /parents/:id/messages',
        summary: 'A conversation, newest first',
        access: 'staff',
        query: listQuery(),
        async handle(ctx) {
            const {id} = await loadRow(ctx, 'parent_contacts', ctx.params.id);
            const messages = ctx.db.selectFrom('messages').selectAll().where('contactId', '=', id);
            return paginate(messages, ctx.query, {by: ['createdAt', 'id'], direction: 'desc'}, each(presentMessage));
        },
    },
    {
        route: 'POST /parents/:id/messages',
        summary: 'Queues a message to a parent, under the caller’s name',
        access: 'staff',
        show: showMessage,
        body: messageInput,
        status: 201,
        async write(ctx) {
            const contact = await loadRow(ctx, 'parent_contacts', ctx.params.id);
            const sender = await loadMember(ctx, ctx.caller.membershipId);
            const language = languageOf(ctx);
            const fields = {
                ...ctx.body,
                language,
                direction: 'out',
                senderUserId: sender.userId,
                senderLabel: senderLabelOf(sender, language),
            };
            const message = await addMessage(ctx, contact, {...fields, ...(await queueMessage(ctx, contact, fields))});
            await settleAlerts(ctx, {subjectId: contact.id, types: ['parent:replied']});
            return announceMessage(ctx, 'message:status', message);
        },
    },
    {
        route: 'POST /messages/:id/resend',
        summary: 'Queues a failed message again',
        access: 'staff',
        show: showMessage,
        async write(ctx) {
            const message = await loadRow(ctx, 'messages', ctx.params.id);
            allow(message.status === 'failed', 'message_not_failed');
            const contact = await loadRow(ctx, 'parent_contacts', message.contactId);
            const state = await queueMessage(ctx, contact, message, await doubtedTryOf(ctx, message));
            await updateRow(ctx.db, 'messages', message.id, state);
            await settleAlerts(ctx, {subjectId: contact.id, types: ['message:failed']});
            return announceMessage(ctx, 'message:status', {...message, ...state});
        },
    },
];

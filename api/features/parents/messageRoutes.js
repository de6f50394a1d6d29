import {refusalAt} from '../../../domain/errors/index.js';
import {listQuery} from '../../../domain/inputs/fields.js';
import {messageInput} from '../../../domain/inputs/parents.js';
import {ADDRESS_FIELD, composeMessage, senderLabelOf} from '../../../domain/messages.js';
import {each, loadRow, paginate, updateRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {loadMember} from '../members/store.js';
import {announceMessage, presentMessage} from '../outgoing/present.js';
import {academyNameOf, languageOf, queueDelivery} from '../outgoing/store.js';
import {addMessage} from './store.js';

const showMessage = async (ctx, id) => presentMessage(await loadRow(ctx, 'messages', id));

/** Queues a message for the contact's present number or address, and gives its new state. */
const queueMessage = async (ctx, contact, {channel, language, senderLabel, body}) => {
    const to = contact[ADDRESS_FIELD[channel]];
    if (!to) throw refusalAt('channel', `parent_has_no_${ADDRESS_FIELD[channel]}`);
    const content = composeMessage({
        academy: await academyNameOf(ctx),
        student: contact.studentName,
        senderLabel,
        body,
        language,
    });
    return queueDelivery(ctx, {contactId: contact.id, channel, language, content: {...content, to}});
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
            const state = await queueMessage(ctx, await loadRow(ctx, 'parent_contacts', message.contactId), message);
            await updateRow(ctx.db, 'messages', message.id, state);
            return announceMessage(ctx, 'message:status', {...message, ...state});
        },
    },
];

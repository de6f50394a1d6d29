import {sql} from 'kysely';
import {found, loadRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {sendStored} from '../../http/upload.js';
import {thumbnailKey} from '../attachments/store.js';
import {loadVisibleTask, selectTasks} from './store.js';

/** Whether one of the caller's tasks has it among its files to work from. */
const isGivenTo = ({db, caller}, {id}) =>
    selectTasks(db, caller.academyId)
        .select('assigneeId')
        .where('assigneeId', '=', caller.userId)
        .where('attachmentIds', '<>', sql.lit('[]'))
        .where('attachmentIds', 'like', `%"${id}"%`)
        .limit(1)
        .executeTakeFirst();

const loadReadable = async (ctx) => {
    const attachment = await loadRow(ctx, 'attachments', ctx.params.id);
    if (attachment.uploaderId === ctx.caller.userId || (attachment.isKept && (await isGivenTo(ctx, attachment))))
        return attachment;
    allow(attachment.taskId);
    await loadVisibleTask(ctx, attachment.taskId);
    return attachment;
};

export default [
    {
        route: 'GET /attachments/:id',
        summary: 'An attachment’s content',
        access: 'staff',
        async handle(ctx) {
            const attachment = await loadReadable(ctx);
            await sendStored(ctx, attachment.id, {...attachment, isInline: attachment.kind === 'image'});
        },
    },
    {
        route: 'GET /attachments/:id/thumbnail',
        summary: 'A photo’s small image',
        access: 'staff',
        async handle(ctx) {
            const {id, kind} = await loadReadable(ctx);
            found(kind === 'image');
            await sendStored(ctx, thumbnailKey(id), {name: 'thumbnail.jpg', contentType: 'image/jpeg', isInline: true});
        },
    },
];

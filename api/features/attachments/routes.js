import {found, loadRow} from '../../db/queries.js';
import {allow} from '../../http/access.js';
import {sendStored, withUpload} from '../../http/upload.js';
import {loadTask, maySee} from '../tasks/store.js';
import {presentAttachment, removeFiles, storeUpload, thumbnailKey} from './store.js';

const loadReadable = async (ctx) => {
    const attachment = await loadRow(ctx, 'attachments', ctx.params.id);
    if (attachment.uploaderId !== ctx.caller.userId)
        allow(attachment.taskId && maySee(ctx.caller, await loadTask(ctx, attachment.taskId)));
    return attachment;
};

export default [
    {
        route: 'POST /attachments',
        summary: 'Uploads a photo or a file',
        access: 'staff',
        multipart: true,
        status: 201,
        handle: (ctx, write) =>
            withUpload(ctx, async (file, fields) => {
                const stored = await storeUpload(ctx.services.files, file, fields);
                const reply = await write(async ({db, now, caller}) => {
                    await db
                        .insertInto('attachments')
                        .values({...stored, academyId: caller.academyId, uploaderId: caller.userId, createdAt: now})
                        .execute();
                    return presentAttachment(stored);
                });
                if (reply.id !== stored.id) await removeFiles(ctx.services.files, stored.id);
                return reply;
            }),
    },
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

import {found, loadRow, newId} from '../../db/queries.js';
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

/** The files go again unless their row may have been committed: after a refusal, a failure or a repeat. */
const saveUpload = async (files, write, file, fields) => {
    const id = newId();
    let hasRow = false;
    try {
        const stored = await storeUpload(files, id, file, fields);
        return await write(async ({db, now, caller}) => {
            await db
                .insertInto('attachments')
                .values({...stored, academyId: caller.academyId, uploaderId: caller.userId, createdAt: now})
                .execute();
            hasRow = true;
            return presentAttachment(stored);
        });
    } finally {
        if (!hasRow) await removeFiles(files, id);
    }
};

export default [
    {
        route: 'POST /attachments',
        summary: 'Uploads a photo or a file',
        access: 'staff',
        multipart: true,
        status: 201,
        handle: (ctx, write) => withUpload(ctx, (file, fields) => saveUpload(ctx.services.files, write, file, fields)),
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

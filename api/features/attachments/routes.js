import {loadRow, newId} from '../../db/queries.js';
import {withUpload} from '../../http/upload.js';
import {presentAttachment} from './present.js';
import {removeFiles} from './store.js';
import {storeUpload} from './upload.js';

/** The files go again unless their row may have been committed: after a refusal, a failure or a repeat. */
const saveUpload = async (ctx, write, file, fields) => {
    const id = newId();
    let hasRow = false;
    try {
        const stored = await storeUpload(ctx, id, file, fields);
        return await write(async ({db, now, caller}) => {
            await db
                .insertInto('attachments')
                .values({...stored, academyId: caller.academyId, uploaderId: caller.userId, createdAt: now})
                .execute();
            hasRow = true;
            return presentAttachment(stored);
        });
    } finally {
        if (!hasRow) await removeFiles(ctx.services.files, id);
    }
};

export default [
    {
        route: 'POST /attachments',
        summary: 'Uploads a photo or a file',
        access: 'staff',
        show: async (ctx, id) => presentAttachment(await loadRow(ctx, 'attachments', id)),
        multipart: true,
        status: 201,
        handle: (ctx, write) => withUpload(ctx, (file, fields) => saveUpload(ctx, write, file, fields)),
    },
];

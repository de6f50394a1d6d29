import {DAY, toIso} from '../../../domain/time.js';
import {removeFiles} from './store.js';

const KEPT_DAYS = 30;

/** Removes uploads that no report took. The row goes first, so that no attachment lacks its file. */
export const removeUnusedUploads = async ({database, transact, files, clock}) => {
    const unused = await database.read
        .selectFrom('attachments')
        .select(['id', 'academyId'])
        .where('taskId', 'is', null)
        .where('createdAt', '<', toIso(clock() - KEPT_DAYS * DAY))
        .execute();
    for (const {id, academyId} of unused) {
        const {numDeletedRows} = await transact([academyId], ({db}) =>
            db.deleteFrom('attachments').where('id', '=', id).where('taskId', 'is', null).executeTakeFirst(),
        );
        if (numDeletedRows) await removeFiles(files, id);
    }
    await files.clearScratch(DAY);
};

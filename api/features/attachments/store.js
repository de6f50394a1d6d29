import {writeFile} from 'node:fs/promises';
import {Refusal, refusalAt} from '../../../domain/errors/index.js';
import {checkInput} from '../../../domain/inputs/check.js';
import {uploadInput} from '../../../domain/inputs/tasks.js';
import {preparePhoto} from '../../gateways/photos.js';
import {presentAttachment} from './present.js';

export const thumbnailKey = (id) => `${id}.thumbnail`;

export const removeFiles = (files, id) => Promise.all([files.remove(id), files.remove(thumbnailKey(id))]);

// A name cannot hold a folder or a line break.
const plainName = (name) => name.replace(/[/\\\p{Cc}]/gu, '_');

const storeBytes = async (files, key, bytes, scratchFile) => {
    await writeFile(scratchFile, bytes);
    await files.keep(scratchFile, key);
};

/** Puts an upload on disk, and returns the row that describes it. The field `name` overrides the part's file name. */
export const storeUpload = async (files, id, file, fields) => {
    if (!file) throw new Refusal('file_missing');
    if (!file.size) throw new Refusal('file_empty');
    const name = plainName(checkInput(uploadInput, {name: fields.name ?? file.originalname}).name);

    const picture = await preparePhoto(file.path);
    if (!picture) {
        await files.keep(file.path, id);
        return {id, name, kind: 'file', contentType: 'application/octet-stream', sizeBytes: file.size};
    }
    await storeBytes(files, id, picture.photo, file.path);
    await storeBytes(files, thumbnailKey(id), picture.thumbnail, file.path);
    return {
        id,
        name: picture.isConverted ? name.replace(/(\.\w{3,4})?$/, '.jpg') : name,
        kind: 'image',
        contentType: picture.contentType,
        sizeBytes: picture.photo.length,
    };
};

/** Ties the caller's uploads to a task. A later report on the same task may take them again. */
export const takeAttachments = async ({db, caller}, ids, taskId) => {
    if (!ids.length) return [];
    const rows = await db
        .selectFrom('attachments')
        .selectAll()
        .where('id', 'in', ids)
        .where('academyId', '=', caller.academyId)
        .execute();
    if (rows.length < ids.length) throw refusalAt('attachmentIds', 'attachment_unknown');
    if (rows.some((row) => row.uploaderId !== caller.userId)) throw refusalAt('attachmentIds', 'attachment_not_yours');
    if (rows.some((row) => row.taskId && row.taskId !== taskId)) throw refusalAt('attachmentIds', 'attachment_taken');
    await db.updateTable('attachments').set({taskId}).where('id', 'in', ids).execute();
    return ids.map((id) => presentAttachment(rows.find((row) => row.id === id)));
};

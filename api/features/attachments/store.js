import {refusalAt} from '../../../domain/errors/index.js';
import {presentAttachment} from './present.js';

export const thumbnailKey = (id) => `${id}.thumbnail`;

export const removeFiles = (files, id) => Promise.all([files.remove(id), files.remove(thumbnailKey(id))]);

const selectAttachments = (db, ids) => db.selectFrom('attachments').selectAll().where('id', 'in', ids);

const inOrder = (ids, rows) => ids.map((id) => presentAttachment(rows.find((row) => row.id === id)));

/** The attachments that a task or a template names, as replies show them. */
export const loadAttachments = async (db, ids) =>
    ids.length ? inOrder(ids, await selectAttachments(db, ids).execute()) : [];

const loadOwnUploads = async ({db, caller}, ids, field) => {
    const rows = await selectAttachments(db, ids).where('academyId', '=', caller.academyId).execute();
    if (rows.length < ids.length) throw refusalAt(field, 'attachment_unknown');
    if (rows.some((row) => row.uploaderId !== caller.userId)) throw refusalAt(field, 'attachment_not_yours');
    return rows;
};

/** Keeps the caller's uploads for good, as files to work from. Any number of tasks and templates may name them. */
export const requireAttachable = async (ctx, ids, field = 'attachmentIds') => {
    if (!ids?.length) return;
    await loadOwnUploads(ctx, ids, field);
    await ctx.db.updateTable('attachments').set({isKept: 1}).where('id', 'in', ids).execute();
};

/** Ties the caller's uploads to a task, for a report or a comment. A later one on the same task may take them again. */
export const takeAttachments = async (ctx, ids, taskId) => {
    if (!ids?.length) return [];
    const rows = await loadOwnUploads(ctx, ids, 'attachmentIds');
    if (rows.some((row) => row.taskId && row.taskId !== taskId)) throw refusalAt('attachmentIds', 'attachment_taken');
    await ctx.db.updateTable('attachments').set({taskId}).where('id', 'in', ids).execute();
    return inOrder(ids, rows);
};

import {Refusal} from '../../../domain/errors/index.js';
import {checkInput} from '../../../domain/inputs/check.js';
import {uploadInput} from '../../../domain/inputs/tasks.js';
import {preparePhoto} from '../../gateways/photos.js';
import {thumbnailKey} from './store.js';

// A name cannot hold a folder or a line break.
const plainName = (name) => name.replace(/[/\\\p{Cc}]/gu, '_');

/** Puts an upload on disk, and returns the row that describes it. The field `name` overrides the part's file name. */
export const storeUpload = async (ctx, id, file, fields) => {
    const {files} = ctx.services;
    if (!file) throw new Refusal('file_missing');
    if (!file.size) throw new Refusal('file_empty');
    const name = plainName(checkInput(uploadInput, {name: fields.name ?? file.originalname}).name);

    const picture = await preparePhoto(ctx, file.path);
    if (!picture) {
        await files.keep(file.path, id);
        return {id, name, kind: 'file', contentType: 'application/octet-stream', sizeBytes: file.size};
    }
    await files.put(id, picture.photo);
    await files.put(thumbnailKey(id), picture.thumbnail);
    return {
        id,
        name: picture.isConverted ? name.replace(/(\.\w{3,4})?$/, '.jpg') : name,
        kind: 'image',
        contentType: picture.contentType,
        sizeBytes: picture.photo.length,
    };
};

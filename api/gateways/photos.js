import {fileTypeFromFile} from 'file-type';
import {inSideProcess} from './sideProcess.js';

const PHOTO_TYPES = /^image\/(jpeg|png|webp|avif|gif|tiff|hei[cf](-sequence)?)$/;
const RENDERER = new URL('./renderPhoto.js', import.meta.url);

const renderSmall = inSideProcess(RENDERER);
const renderLarge = inSideProcess(RENDERER, {idleMs: 0});

/**
 * If the file's content is a photo, gives it upright, shrunk and without metadata, with a thumbnail;
 * otherwise null. Large photos have a queue of their own, so that no small one waits for them. At
 * most one of each is decoded at a time, which bounds memory.
 */
export const preparePhoto = async (ctx, file) => {
    const mime = (await fileTypeFromFile(file))?.mime;
    if (!PHOTO_TYPES.test(mime)) return null;
    const small = await renderSmall(ctx, {file, mime, isSmallOnly: true});
    return small?.isLarge ? renderLarge(ctx, {file, mime}) : small;
};

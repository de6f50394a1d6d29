import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {fileTypeFromFile} from 'file-type';
import {Refusal} from '../../domain/errors/index.js';
import {LIMITS} from '../../domain/limits.js';

const THUMBNAIL_SIDE = 320;
// Optimised coding would hold the whole picture once more, for a slightly smaller file.
const PHOTO_JPEG = {quality: 85, optimiseCoding: false};
const HEIC_TYPES = ['image/heic', 'image/heif', 'image/heic-sequence', 'image/heif-sequence'];
const SHARP_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/avif', 'image/gif', 'image/tiff'];

let loading;
const loadSharp = () =>
    (loading ??= import('sharp').then(({default: sharp}) => {
        sharp.cache(false);
        return sharp;
    }));

const tooLarge = () => new Refusal('image_too_large', {max: LIMITS.imagePixels / 1e6});

/** sharp has no HEVC decoder. The WebAssembly one blocks its thread and keeps its memory, so it gets a worker. */
const openHeic = async (sharp, file) => {
    const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
        workerData: {file, mostPixels: LIMITS.imagePixels},
        execArgv: [],
    });
    const [{data, width, height}] = await once(worker, 'message').finally(() => worker.terminate());
    if (!data) throw tooLarge();
    return sharp(data, {raw: {width, height, channels: 4}});
};

/** Null for an animation or a scan of several pages, which a single picture would cut short. */
const openPicture = async (sharp, file) => {
    const image = sharp(file, {limitInputPixels: false, failOn: 'truncated'});
    const {width, height, pages = 1} = await image.metadata();
    if (width * height > LIMITS.imagePixels) throw tooLarge();
    return pages > 1 ? null : image;
};

const render = async (file, mime) => {
    const sharp = await loadSharp();
    try {
        const image = await (HEIC_TYPES.includes(mime) ? openHeic : openPicture)(sharp, file);
        if (!image) return null;
        image.autoOrient().resize(LIMITS.imageSide, LIMITS.imageSide, {fit: 'inside', withoutEnlargement: true});
        const isPng = mime === 'image/png';
        const photo = await (isPng ? image.png() : image.flatten({background: 'white'}).jpeg(PHOTO_JPEG)).toBuffer();
        const thumbnail = await sharp(photo)
            .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {withoutEnlargement: true})
            .flatten({background: 'white'})
            .jpeg({quality: 70})
            .toBuffer();
        return {
            photo,
            thumbnail,
            contentType: isPng ? 'image/png' : 'image/jpeg',
            isConverted: !isPng && mime !== 'image/jpeg',
        };
    } catch (error) {
        if (error instanceof Refusal) throw error;
        // Any text that starts with these three letters is taken for a GIF.
        if (mime === 'image/gif') return null;
        throw new Refusal('image_unreadable');
    }
};

let lastTurn = Promise.resolve();

/**
 * If the file's content is a photo, gives it upright, shrunk and without metadata, with a
 * thumbnail; otherwise null. Photos are decoded one at a time, which bounds memory.
 */
export const preparePhoto = async (file) => {
    const mime = (await fileTypeFromFile(file))?.mime;
    if (!SHARP_TYPES.includes(mime) && !HEIC_TYPES.includes(mime)) return null;
    const result = lastTurn.then(() => render(file, mime));
    lastTurn = result.catch(() => {});
    return result;
};

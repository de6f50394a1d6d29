// Runs in a side process.
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {Refusal} from '../../domain/errors/index.js';
import {LIMITS} from '../../domain/limits.js';
import {isScrollCapture, storedSize} from '../../domain/pictures.js';
import {isShortOfMemory} from './sideProcess.js';

const THUMBNAIL_SIDE = 320;
const HEIC_BYTES_PER_PIXEL = 13;
// Optimised coding would hold the whole picture once more, for a slightly smaller file.
const PHOTO_JPEG = {quality: 85, optimiseCoding: false};
// Like a phone or a browser, show what there is of a picture with a flaw.
const OPENING = {failOn: 'none', limitInputPixels: false, autoOrient: true};

sharp.cache(false);

/** A small picture is one of the size that the app sends, or a camera's usual JPEG, which shrinks as it is read. */
const mostSmallPixels = (mime) => LIMITS.imageSide ** 2 * (mime === 'image/jpeg' ? 4 : 1);

const decodeHeic = async ({width, height, decode}) => {
    try {
        return sharp((await decode()).data, {raw: {width, height, channels: 4}});
    } catch (error) {
        // The decoder fails alike on damage and on a lack of memory. This throws only on the second.
        Buffer.allocUnsafe(width * height * HEIC_BYTES_PER_PIXEL);
        throw error;
    }
};

/** sharp has no HEVC decoder, so a WebAssembly one gives it the pixels. */
const withHeic = async (file, use) => {
    const {default: decoder} = await import('heic-decode');
    const images = await decoder.all({buffer: await readFile(file)});
    return use(images[0], () => decodeHeic(images[0])).finally(images.dispose);
};

const withPicture = async (file, use) => {
    const image = sharp(file, OPENING);
    const {autoOrient, pages} = await image.metadata();
    return use({...autoOrient, pages}, () => image);
};

const render = async (image, size, mime) => {
    const isPng = mime === 'image/png';
    image.resize({...storedSize(size), fit: 'fill'}).flatten({background: 'white'});
    const photo = await (isPng ? image.png() : image.jpeg(PHOTO_JPEG)).toBuffer();
    const position = isScrollCapture(size) ? 'top' : 'centre';
    const thumbnail = await sharp(photo)
        .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {withoutEnlargement: true, position})
        .jpeg({quality: 70})
        .toBuffer();
    const contentType = isPng ? mime : 'image/jpeg';
    return {photo, thumbnail, contentType, isConverted: contentType !== mime};
};

/** Whether what cannot be decoded here is kept as a plain file, which another program may well show. */
const isWorthKeeping = async (file, mime) => {
    // Any text that starts with "GIF" is taken for one, and TIFF holds much besides photos.
    if (mime === 'image/gif' || mime === 'image/tiff') return true;
    const header = await sharp(file, OPENING)
        .metadata()
        .catch(() => null);
    // These two can hold a location.
    return Boolean(header) && !header.exif && !header.xmp;
};

export default async ({file, mime, isSmallOnly}) => {
    const isHeic = /hei[cf]/.test(mime);
    try {
        return await (isHeic ? withHeic : withPicture)(file, async ({width, height, pages}, decode) => {
            if (width * height > LIMITS.imagePixels)
                throw new Refusal('image_too_large', {max: LIMITS.imagePixels / 1e6});
            // A single picture would cut an animation or a scan of several pages short.
            if (pages > 1) return null;
            if (isSmallOnly && width * height > mostSmallPixels(mime)) return {isLarge: true};
            return render(await decode(), {width, height}, mime);
        });
    } catch (error) {
        if (error instanceof Refusal || error.syscall || isShortOfMemory(error)) throw error;
        if (!isHeic && (await isWorthKeeping(file, mime))) return null;
        throw new Refusal('image_unreadable');
    }
};

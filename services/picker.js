import {getDocumentAsync} from 'expo-document-picker';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import {Refusal} from '@/domain/errors';
import {LIMITS} from '@/domain/limits';
import {Failure} from './failure';
import {newId} from './ids';
import {keep, sizeOf} from './localFiles';

/** Every phone and browser can draw these, so a draft previews them. The server goes by the content. */
const PREVIEWED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const PICKERS = {
    async camera() {
        if (!(await requestCameraPermissionsAsync()).granted) throw new Failure('permission_denied');
        return launchCameraAsync({mediaTypes: ['images']});
    },
    // The system's photo picker needs no permission, but a managed device can still forbid it.
    library: (selectionLimit) =>
        launchImageLibraryAsync({mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit}),
    files: () => getDocumentAsync({multiple: true, base64: false}),
};

/** Opens the camera, the library or the file picker. Gives nothing when the user backs out. */
export const pick = async (source, room) => {
    try {
        return (await PICKERS[source](room)).assets ?? [];
    } catch (cause) {
        throw new Failure(/permission/i.test(cause.code) ? 'permission_denied' : 'pick_failed', {cause});
    }
};

/** What the camera or the library gave after Android had closed the app behind it. It can be taken once. */
export const takeStranded = async () => (await getPendingResultAsync())?.assets ?? [];

const compress = async ({uri, width, height}) => {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LIMITS.imageSide)
        context.resize({[width > height ? 'width' : 'height']: LIMITS.imageSide});
    const image = await context.renderAsync();
    const saved = await image.saveAsync({format: SaveFormat.JPEG, compress: 0.85});
    [image, context].forEach((held) => held.release());
    return saved.uri;
};

/**
 * Compresses a picked photo, and copies it or any other file to lasting storage. What has no width
 * came from the file picker, or is a format that this browser cannot draw; the server converts those.
 */
export const keepPicked = async (asset) => {
    const isPhoto = asset.width > 0;
    const picked = (asset.name ?? asset.fileName ?? 'photo.jpg').normalize('NFC');
    const name = isPhoto ? picked.replace(/(\.\w{3,4})?$/, '.jpg') : picked;
    const failWith = (code) => (cause) => Promise.reject(new Failure(code, {details: {name: picked}, cause}));

    const uri = isPhoto ? await compress(asset).catch(failWith('compress_failed')) : asset.uri;
    const sizeBytes = await sizeOf(uri);
    if (!sizeBytes) throw new Refusal('file_empty');
    if (sizeBytes > LIMITS.attachmentBytes)
        throw new Refusal('file_too_large', {max: LIMITS.attachmentBytes / 1024 / 1024});

    const id = newId();
    await keep(id, uri).catch(failWith('device_full'));
    const kind = isPhoto || PREVIEWED_TYPES.includes(asset.mimeType) ? 'image' : 'file';
    return {id, uploadKey: id, isLocal: true, name, sizeBytes, kind};
};

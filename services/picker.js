import {reloadAppAsync} from 'expo';
import {getDocumentAsync} from 'expo-document-picker';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import {Platform} from 'react-native';
import {Refusal} from '@/domain/errors';
import {LIMITS} from '@/domain/limits';
import {storedSize} from '@/domain/pictures';
import {Failure} from './failure';
import {newId} from './ids';
import {discard, keep} from './localFiles';
import {loadIfReadable, remove, save} from './storage';

const STRANDED = 'stranded-photos';
const JPEG_FIRST_BYTE = 0xff;
const IS_ANDROID = Platform.OS === 'android';

/** Every phone and browser can draw these, so a draft previews them. The server goes by the content. */
const PREVIEWED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** These can have transparent parts, which a JPEG would turn black. The server lays them on white. */
const TRANSPARENT_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/avif', 'image/svg+xml'];

let isAwaitingPhoto = false;

const awaitPhoto = (launched) => {
    isAwaitingPhoto = true;
    return launched.finally(() => (isAwaitingPhoto = false));
};

const PICKERS = {
    async camera() {
        if (!(await requestCameraPermissionsAsync()).granted) throw new Failure('permission_denied');
        return awaitPhoto(launchCameraAsync({mediaTypes: ['images']}));
    },
    // The system's photo picker needs no permission, but a managed device can still forbid it.
    library: (selectionLimit) =>
        awaitPhoto(launchImageLibraryAsync({mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit})),
    // Android can read the original, and in Expo Go its copy would lie where the app may not read.
    files: () => getDocumentAsync({multiple: true, base64: false, copyToCacheDirectory: !IS_ANDROID}),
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
export const takeStranded = async () => {
    const assets = (await getPendingResultAsync())?.assets ?? (await loadIfReadable(STRANDED)) ?? [];
    if (!IS_ANDROID || !isAwaitingPhoto) {
        if (assets.length) await remove(STRANDED);
        return assets;
    }
    // Android closed only the app's activity. The picker never answers then, and refuses to open until a reload.
    isAwaitingPhoto = false;
    await save(STRANDED, assets);
    await reloadAppAsync();
    return [];
};

/** The bounds make it shrink while it decodes, so the full-size picture is never drawn. */
const compress = async (asset, format) => {
    const {width, height} = storedSize(asset);
    const context = ImageManipulator.manipulate(asset.uri, {maxWidth: width, maxHeight: height});
    const image = await context.renderAsync();
    const saved = await image.saveAsync({format, compress: 0.85});
    [image, context].forEach((held) => held.release());
    return saved.uri;
};

/** A browser's `file` has its type from its name, and a picture that was saved as `.jpg` need not be one. */
const mayBeTransparent = async ({mimeType, file}) =>
    file && mimeType === 'image/jpeg'
        ? new Uint8Array(await file.slice(0, 1).arrayBuffer())[0] !== JPEG_FIRST_BYTE
        : TRANSPARENT_TYPES.includes(mimeType);

const tooLarge = () => new Refusal('file_too_large', {max: LIMITS.attachmentBytes / 1024 / 1024});

/**
 * Compresses a picked photo, and copies it or any other file to lasting storage. What has no width
 * came from the file picker, or is a format that this browser cannot draw; the server converts those.
 */
export const keepPicked = async (asset) => {
    const isPhoto = asset.width > 0;
    const picked = (asset.name ?? asset.fileName ?? 'photo.jpg').normalize('NFC');
    const [format, extension] = (await mayBeTransparent(asset)) ? [SaveFormat.PNG, '.png'] : [SaveFormat.JPEG, '.jpg'];
    const name = isPhoto ? picked.replace(/(\.\w{3,4})?$/, extension) : picked;
    const failWith = (code) => (cause) => Promise.reject(new Failure(code, {details: {name: picked}, cause}));
    if (asset.size > LIMITS.attachmentBytes) throw tooLarge();

    const id = newId();
    const uri = isPhoto ? await compress(asset, format).catch(failWith('compress_failed')) : asset.uri;
    // A cloud drive need not state a file's size, so the copy decides.
    const sizeBytes = await keep(id, uri).catch(failWith('device_full'));
    if (!sizeBytes || sizeBytes > LIMITS.attachmentBytes) {
        await discard(id);
        throw sizeBytes ? tooLarge() : new Refusal('file_empty');
    }
    const kind = isPhoto || PREVIEWED_TYPES.includes(asset.mimeType) ? 'image' : 'file';
    return {id, uploadKey: id, isLocal: true, name, sizeBytes, kind};
};

import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Image} from 'react-native';
import {Failure} from './failure';
import {storableName} from './fileName';
import {locate} from './http';
import {newId} from './ids';

/** Whether `show` and `offer` differ. */
export const CAN_SHARE_FILES = true;

const downloads = () => new Directory(Paths.cache, 'downloads');

const placeFor = (name) => {
    const folder = new Directory(downloads(), newId());
    folder.create({intermediates: true});
    // `new File(folder, name)` leaves [, ] and | unescaped, and Android's URI.create refuses those.
    return new File(`${folder.uri}/${encodeURIComponent(storableName(name))}`);
};

const copyAs = async (uri, name) => {
    const copy = placeFor(name);
    await new File(uri).copy(copy);
    return copy;
};

/** An Image source for a picture on the server. */
export const imageSource = async (path) => {
    const {uri, headers} = locate(path);
    return {uri, headers};
};

export const measureImage = ({uri, headers = {}}) => Image.getSizeWithHeaders(uri, headers);

/** A phone's image cache bounds itself. */
export const release = () => {};

/** Downloads a file of the server, and gives its local address. */
export const download = async (path) => {
    const {uri, headers} = locate(path);
    const file = await File.downloadFileAsync(uri, placeFor('download'), {headers}).catch((cause) =>
        Promise.reject(new Failure('download_failed', {cause})),
    );
    return file.uri;
};

/** Offers a local file, under its own name, to other apps. */
export const offer = async (uri, name) => shareAsync((await copyAs(uri, name)).uri);

/** Opens a local file in the system's viewer. One that no viewer takes is offered to other apps. */
export const show = async (uri, name) => {
    const file = await copyAs(uri, name);
    await ((await file.canPreview()) ? file.preview() : shareAsync(file.uri));
};

export const forgetDownloads = () => {
    if (downloads().exists) downloads().delete();
};

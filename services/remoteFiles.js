import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Failure} from './failure';
import {locate} from './http';
import {newId} from './ids';

const downloads = () => new Directory(Paths.cache, 'downloads');

const placeFor = (name) => {
    const folder = new Directory(downloads(), newId());
    folder.create({intermediates: true});
    return new File(folder, name);
};

/** An Image source for a picture on the server. */
export const imageSource = async (path) => {
    const {uri, headers} = locate(path);
    return {uri, headers};
};

/** Downloads a file of the server, and gives its local address. */
export const download = async (path, name) => {
    const {uri, headers} = locate(path);
    const file = await File.downloadFileAsync(uri, placeFor(name), {headers}).catch((cause) =>
        Promise.reject(new Failure('download_failed', {cause})),
    );
    return file.uri;
};

/** Offers a local file, under its own name, to other apps. */
export const offer = async (uri, name) => {
    const copy = placeFor(name);
    await new File(uri).copy(copy);
    await shareAsync(copy.uri);
};

export const forgetDownloads = () => {
    if (downloads().exists) downloads().delete();
};

import {Image} from 'react-native';
import {IS_IN_KAKAOTALK} from './appShell';
import {Failure} from './failure';
import {storableName} from './fileName';
import {request} from './http';

// Safari asks before it saves, and reads the file only after the answer.
const SAVE_WITHIN_MS = 60_000;

export const CAN_SHARE_FILES = false;

/** Downloads a file of the server, and gives its local address. A page cannot put a token on a link. */
export const download = async (path) =>
    URL.createObjectURL(await request({url: path, responseType: 'blob', timeout: 0}));

/** A local address holds its file in memory until it is released. */
export const release = (uri) => URL.revokeObjectURL(uri);

/** An Image source for a picture on the server. */
export const imageSource = async (path) => ({uri: await download(path)});

export const measureImage = ({uri}) =>
    new Promise((resolve, reject) =>
        Image.getSize(
            uri,
            (width, height) => resolve({width, height}),
            () => reject(new Failure('picture_unreadable')),
        ),
    );

/** Saves a local file under its own name, and releases it. */
export const offer = async (href, name) => {
    setTimeout(release, SAVE_WITHIN_MS, href);
    if (IS_IN_KAKAOTALK) throw new Failure('in_app_browser');
    Object.assign(document.createElement('a'), {href, download: storableName(name)}).click();
};

export const show = offer;

/** A page keeps no downloads. */
export const forgetDownloads = () => {};

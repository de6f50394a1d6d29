import {request} from './http';

const objectUrls = new Map();

/** Downloads a file of the server, and gives its local address. A page cannot put a token on a link. */
export const download = (path) => {
    if (!objectUrls.has(path)) {
        const url = request({url: path, responseType: 'blob', timeout: 0}).then(URL.createObjectURL);
        objectUrls.set(path, url);
        url.catch(() => objectUrls.delete(path));
    }
    return objectUrls.get(path);
};

/** An Image source for a picture on the server. */
export const imageSource = async (path) => ({uri: await download(path)});

/** Saves a local file under its own name. */
export const offer = async (href, name) => Object.assign(document.createElement('a'), {href, download: name}).click();

export const forgetDownloads = () => {
    objectUrls.forEach((url) => url.then(URL.revokeObjectURL, () => {}));
    objectUrls.clear();
};

import {uriOf} from '@/services/localFiles';
import {download, imageSource, offer} from '@/services/remoteFiles';
import {useRead} from './queries';

export {IS_IN_KAKAOTALK, openInRealBrowser} from '@/services/appShell';
export {copyText, shareText} from '@/services/share';

/** An Image source for an attachment, or for a picked photo that is still on the device. */
export const usePicture = (file, size) => {
    const path = size === 'thumbnail' ? file.thumbnailUrl : file.blobUrl;
    const fetch = async () => (file.isLocal ? {uri: await uriOf(file.id)} : imageSource(path));
    return useRead(['pictures', file.id, path], fetch, {staleTime: Infinity});
};

/** Opens or saves an attachment, or a picked file, under its own name. */
export const openFile = async (file) =>
    offer(await (file.isLocal ? uriOf(file.id) : download(file.blobUrl, file.name)), file.name);

import {uriOf} from '@/services/localFiles';
import {download, imageSource, measureImage, offer, release, show} from '@/services/remoteFiles';
import {queryClient, useRead} from './queries';

export {IS_IN_KAKAOTALK, openInRealBrowser} from '@/services/appShell';
export {CAN_SHARE_FILES} from '@/services/remoteFiles';
export {copyText, shareText} from '@/services/share';

/** A picture never changes. It is held while any open screen draws it, and briefly after, for paging back. */
const WHILE_DRAWN = {staleTime: ({state}) => (state.data ? 'static' : 0), subscribed: true, gcTime: 20_000};

queryClient.getQueryCache().subscribe(({type, query: {queryKey, state}}) => {
    if (type === 'removed' && queryKey[0] === 'pictures' && state.data?.uri) release(state.data.uri);
});

/** An Image source for an attachment, or for a picked photo that is still on the device. */
export const usePicture = (file, size) => {
    const path = size === 'thumbnail' ? file.thumbnailUrl : file.blobUrl;
    const fetch = async () => (file.isLocal ? {uri: await uriOf(file.id)} : imageSource(path));
    return useRead(['pictures', file.id, path], fetch, WHILE_DRAWN);
};

/** `{width, height}` of such a source. */
export const usePictureSize = (source) =>
    useRead(['pictures', 'size', source?.uri], () => measureImage(source), {...WHILE_DRAWN, enabled: Boolean(source)});

const localUriOf = (file) => (file.isLocal ? uriOf(file.id) : download(file.blobUrl));

/** An attachment or a picked file, under its own name: a phone opens or shares it, and a browser saves it. */
export const openFile = async (file) => show(await localUriOf(file), file.name);
export const shareFile = async (file) => offer(await localUriOf(file), file.name);

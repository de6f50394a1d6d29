import {lazy} from 'react';

// One import for all of them: Metro moves what two lazy chunks share back into the first load.
const part = (name) => lazy(async () => ({default: (await import('./gestureParts'))[name]}));

export const PhotoViewer = part('PhotoViewer');
export const SubItemList = part('SubItemList');

/** Everything that needs the gesture and animation libraries. Import these through ./lazyParts. */
export {default as PhotoViewer} from './PhotoViewer';
export {default as SubItemList} from './SubItemList';

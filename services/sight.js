import {isInBackground, onForeground} from './device';

/** Runs `work` now, or when the app or the browser's tab comes to the front. Returns the function that stops waiting. */
export const whenInSight = (work) => (isInBackground() ? onForeground(work) : void work());

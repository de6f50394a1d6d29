import {createContext} from 'react';

/** Scrolls a view of the surrounding ScrollBody into sight. */
export const RevealContext = createContext(() => {});

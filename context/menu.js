import {createContext} from 'react';

/** The screens that More lists for the signed-in role. */
export const MenuContext = createContext([]);

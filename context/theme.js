import {createContext, useContext} from 'react';
import {PALETTES} from '@/constants/palettes';

export const PaletteContext = createContext(PALETTES.light);

export const paletteFor = ({isDark, isColourBlind}) =>
    PALETTES[`${isDark ? 'dark' : 'light'}${isColourBlind ? 'Blue' : ''}`];

export const useColors = () => useContext(PaletteContext);

const sheets = new WeakMap();

/** `makeStyles(colors)` runs once per palette, however many components use it. */
export const useStyles = (makeStyles) => {
    const colors = useColors();
    if (!sheets.has(makeStyles)) sheets.set(makeStyles, new Map());
    const byPalette = sheets.get(makeStyles);
    if (!byPalette.has(colors)) byPalette.set(colors, makeStyles(colors));
    return byPalette.get(colors);
};

import {LIMITS} from './limits.js';

const SCROLL_CAPTURE_RATIO = 4;
// The longest side that every phone and browser can draw.
const LONGEST_SIDE = 16_384;

/** A screenshot of a whole page or chat. Sizes here are in pixels, with the picture upright. */
export const isScrollCapture = ({width, height}) => height > width * SCROLL_CAPTURE_RATIO;

/**
 * The size at which a picture is kept: at most 2048 px on its long side. A scroll capture would end too
 * narrow to read, so it keeps the area of that square instead. A picture of this size stays as it is.
 */
export const storedSize = ({width, height}) => {
    const scale = isScrollCapture({width, height})
        ? Math.min(LIMITS.imageSide / Math.sqrt(width * height), LONGEST_SIDE / height)
        : LIMITS.imageSide / Math.max(width, height);
    const round = isScrollCapture({width, height}) ? Math.floor : Math.round;
    const shrink = (side) => Math.max(1, round(side * Math.min(scale, 1)));
    return {width: shrink(width), height: shrink(height)};
};

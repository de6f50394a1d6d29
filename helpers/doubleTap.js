import {DOUBLE_TAP} from '@/constants/tokens';

let last = {at: -Infinity};

/** Makes a second tap at this tap's place do nothing, whatever is there by then. */
export const guardPlace = (event) => {
    last = {at: performance.now(), x: event?.nativeEvent.pageX, y: event?.nativeEvent.pageY};
};

/** A screen reader's or a keyboard's press has no place, and always counts. */
export const isGuarded = (event) =>
    performance.now() - last.at < DOUBLE_TAP.ms &&
    Math.abs(event?.nativeEvent.pageX - last.x) <= DOUBLE_TAP.reach &&
    Math.abs(event?.nativeEvent.pageY - last.y) <= DOUBLE_TAP.reach;

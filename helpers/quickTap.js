/**
 * For the web. A browser's click follows the finger's lift by several hit tests and emulated mouse events, which take a
 * slow phone longer than drawing a mark does.
 */
import {guardPlace} from './doubleTap';

const LONGEST_TAP_MS = 400;
const SCROLL_STEP_MS = 150;

let touchedAt = -Infinity;
let isStill = false;
let scrolledAt = -Infinity;
let glidedAt = -Infinity;

const watch = (type, listener) => document.addEventListener(type, listener, {capture: true, passive: true});

// One scroll event alone is a jump, as when the page keeps its place under a card that grew.
watch('scroll', ({timeStamp}) => {
    if (timeStamp - scrolledAt < SCROLL_STEP_MS) glidedAt = timeStamp;
    scrolledAt = timeStamp;
});
watch('touchstart', ({timeStamp, touches}) => {
    touchedAt = timeStamp;
    isStill = touches.length === 1;
});
watch('touchmove', () => (isStill = false));

/**
 * A `<label>`'s `onTouchEnd`. A tap clicks its control at once, and a touch that stops a gliding page clicks nothing.
 * One that moves, is held or has a second finger is left to the browser.
 */
export const clickOnLift = (event) => {
    const isGliding = touchedAt - glidedAt < SCROLL_STEP_MS;
    const isTap = isStill && event.timeStamp - touchedAt < LONGEST_TAP_MS;
    if (!event.cancelable || !(isGliding || isTap)) return;
    event.preventDefault();
    if (isGliding) return;
    event.currentTarget.control.click();
    guardPlace(event);
};

/** A browser's own inputs never ask the app, so an unseen cover takes the second tap. */
import {DOUBLE_TAP} from '@/constants/tokens';

const {ms, reach} = DOUBLE_TAP;

const cover = document.body.appendChild(document.createElement('div'));
cover.hidden = true;
cover.style.cssText = `position: fixed; z-index: 2147483647; margin: ${-reach}px; padding: ${reach}px;
    touch-action: manipulation; -webkit-tap-highlight-color: transparent`;
// The focus stays where it is.
cover.onmousedown = (event) => event.preventDefault();

let timer;

/** A keyboard's click has no place. */
export const guardPlace = ({nativeEvent}) => {
    const {clientX, clientY} = nativeEvent?.changedTouches?.[0] ?? nativeEvent ?? {};
    if (!clientX && !clientY) return;
    Object.assign(cover.style, {left: `${clientX}px`, top: `${clientY}px`});
    cover.hidden = false;
    clearTimeout(timer);
    timer = setTimeout(() => (cover.hidden = true), ms);
};

export const isGuarded = () => false;

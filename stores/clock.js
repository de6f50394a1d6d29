import {create} from 'zustand';
import {dateOf, MINUTE} from '@/domain/time';
import {isOpenedByAddress} from '@/services/appShell';
import {isServerReachable} from '@/services/http';
import {loadIfReadable, save} from '@/services/storage';

const KEY = 'clock-offset';
const CONFIRM_MS = 2000;

let offset = 0;
let storedOffset = 0;

/** The server's clock is the official one, so the device's is corrected by each reply. */
export const serverNow = () => Date.now() + offset;

const read = () => ({now: serverNow(), today: dateOf(serverNow())});

export const useClock = create(read);

/** Updates the store when the minute has changed. */
export const tickClock = () => {
    if (Math.floor(serverNow() / MINUTE) !== Math.floor(useClock.getState().now / MINUTE)) useClock.setState(read());
};

export const setServerTime = (instant) => {
    offset = Date.parse(instant) - Date.now();
    tickClock();
    if (Math.abs(offset - storedOffset) < MINUTE) return;
    storedOffset = offset;
    save(KEY, offset).catch(() => (storedOffset = 0));
};

/** A start without a connection uses the last correction. */
export const restoreClock = async () => {
    offset = storedOffset = (await loadIfReadable(KEY)) ?? 0;
    tickClock();
};

/** Home follows the clock, but an editor reads "today" once. So a page that may start on one waits briefly for a reply. */
export const confirmClock = async () => {
    if (isOpenedByAddress())
        await Promise.race([isServerReachable(), new Promise((resolve) => setTimeout(resolve, CONFIRM_MS))]);
};

/** Milliseconds, renewed each minute. */
export const useNow = () => useClock((state) => state.now);
export const useToday = () => useClock((state) => state.today);

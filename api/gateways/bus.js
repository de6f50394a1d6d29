import {openRelay} from './relay.js';

/**
 * Carries live events from a committed write to the sockets: at once in this process, and through
 * PostgreSQL to the others. `onGap` handlers run when events may have been missed.
 */
export const openBus = async (database, log, options) => {
    const handlers = new Set();
    const gapHandlers = new Set();
    const deliver = (events) => handlers.forEach((handler) => handler(events));
    const reportGap = () => gapHandlers.forEach((handler) => handler());
    const relay =
        database.kind === 'postgres' ? await openRelay({database, log, deliver, reportGap, ...options}) : null;

    return {
        publish(events) {
            deliver(events);
            relay?.send(events);
        },
        subscribe: (handler) => handlers.add(handler),
        onGap: (handler) => gapHandlers.add(handler),
        async close() {
            handlers.clear();
            gapHandlers.clear();
            await relay?.close();
        },
    };
};

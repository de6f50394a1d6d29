/** Carries live events from a committed write to the sockets. */
export const openBus = async () => {
    const handlers = new Set();
    return {
        publish: (events) => handlers.forEach((handler) => handler(events)),
        subscribe: (handler) => handlers.add(handler),
        close: async () => handlers.clear(),
    };
};

import {post} from './http';
import {newSubmission} from './submission';

const handlers = new Set();

/** The app's alerts. There is no vendor: the live socket calls `deliver`, and so can a test. */
export const PushGateway = {
    register: (token) => post('/me/push-tokens', {token}, newSubmission()),
    /** Returns the function that stops listening. */
    onReceive(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
    },
    deliver: (notification) => handlers.forEach((handler) => handler(notification)),
};

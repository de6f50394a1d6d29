/** A submission is one thing that a user asked for, over all its tries. It is the function that sends its writes. */
import {Failure} from './failure';
import {exchange, request} from './http';
import {newId} from './ids';

export const savedBefore = (details) => new Failure('saved_before', {details});

/** For a queued item, whose content and key never change. */
export const withKey = (key) => (config) => request({...config, key});

/**
 * For a form or a tap. It makes at most one POST count, however often that is tried, and whatever was corrected in
 * between. When the try that counted had other content, it fails with `saved_before`, whose details are that try's
 * `input` and the `record`. An edit or a deletion keeps its key only while it is repeated unchanged.
 */
export const newSubmission = () => {
    const key = newId();
    const posts = [];
    const edits = [];

    const edit = (config) => {
        if (edits.at(-1) !== JSON.stringify(config)) edits.push(JSON.stringify(config));
        return request({...config, key: `${key}-${edits.length}`});
    };

    const create = async (config) => {
        const headers = {'Idempotency-Try': posts.push(config.data)};
        const reply = await exchange({...config, key, headers}).catch((error) =>
            Promise.reject(error.code === 'key_reused' ? savedBefore() : error),
        );
        const input = posts[(reply.headers['idempotency-saved-try'] ?? posts.length) - 1];
        if (JSON.stringify(input) === JSON.stringify(config.data)) return reply.data;
        throw savedBefore({input, record: reply.data});
    };

    return (config) => (config.method === 'post' ? create : edit)(config);
};

import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';

/** A chat completion, in the shape that llama.cpp and Ollama give. */
export const completion = (content, finishReason = 'stop') => ({
    object: 'chat.completion',
    choices: [{index: 0, finish_reason: finishReason, message: {role: 'assistant', content}}],
});

/** A stand-in for a self-hosted model, on loopback. `answer(res)` replies; `requests` holds what it was sent. */
export const startModelServer = async (answer) => {
    const requests = [];
    const server = createServer(async (req, res) => {
        requests.push({route: `${req.method} ${req.url}`, headers: req.headers, body: await json(req)});
        answer(res);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const close = () => {
        server.close();
        server.closeAllConnections();
    };
    return {url: `http://127.0.0.1:${server.address().port}`, requests, close};
};

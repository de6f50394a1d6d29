// The web app with fast refresh, against the sample academy. One address leads to both Metro and the backend.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createProxyMiddleware} from 'http-proxy-middleware';
import {announce} from './demo/announce.js';
import {startDemo} from './demo/index.js';
import {runExpo, step} from './lib/run.js';

const METRO_PATHS = /^\/(app|assets|_expo|hot|message|symbolicate|favicon)\b/;
const BUNDLE = /^[^?]*\.(bundle|map)\b/;
const PORT = process.env.PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';

const demo = await step('Filling the sample academy', () => startDemo({port: '0'}));
const proxy = createProxyMiddleware({
    router: ({url}) => (METRO_PATHS.test(url) || BUNDLE.test(url) ? `http://localhost:${METRO_PORT}` : demo.url),
    // Metro serves the page and public/ at its root.
    pathRewrite: (url) => (BUNDLE.test(url) ? url : url.replace(/^\/app\//, '/')),
});
const front = createServer(proxy).on('upgrade', proxy.upgrade);
await once(front.listen(Number(PORT), '127.0.0.1'), 'listening');
announce({...demo, url: `http://localhost:${front.address().port}`});

// Ctrl+C reaches Expo too; the rest closes once Expo has.
process.on('SIGINT', () => {});
await runExpo(['start', '--port', METRO_PORT, ...process.argv.slice(2)]).finally(() => {
    front.close().closeAllConnections();
    return demo.close();
});

import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';

export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));

// HTTPS is the proxy's job; an academy may also serve plain HTTP on its own network.
const pageHeaders = helmet({
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
        directives: {
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'data:', 'blob:'],
            frameSrc: ["'self'", 'blob:'],
            upgradeInsecureRequests: null,
        },
    },
});

const hasContentHash = (file) => /[0-9a-f]{32}/.test(path.basename(file));

/** Serves the built web app. Any path that is no file is a screen, and gets the app's page. */
export const webApp = () => {
    const page = path.join(WEB_DIR, 'index.html');
    const setHeaders = (res, file) =>
        res.setHeader('Cache-Control', hasContentHash(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    // Home's address is /app, without the slash, which lies above the service worker's own folder.
    const router = express.Router().use(pageHeaders, (_req, res, next) => {
        res.setHeader('Service-Worker-Allowed', '/app');
        next();
    });
    if (!existsSync(page))
        return router.use((_req, res) => res.status(404).type('text').send('The web app is not built. Run: npm start'));

    return router
        .use(serveCompressed(WEB_DIR, {enableBrotli: true, orderPreference: ['br'], serveStatic: {setHeaders}}))
        .get('/{*screen}', (req, res, next) =>
            path.extname(req.path) ? next() : res.set('Cache-Control', 'no-cache').sendFile(page, {dotfiles: 'allow'}),
        );
};

// Keeps the app's own files, so that it opens without a connection. It never sees the API.
// The build puts VERSION and FILES above this line.
const PAGE = '/app/index.html';
const PAGE_WAIT_MS = 3000;

self.addEventListener('install', (event) => {
    event.waitUntil(
        caches
            .open(VERSION)
            .then((cache) => cache.addAll(FILES))
            .then(() => self.skipWaiting()),
    );
});

// The previous version is kept, for tabs that still run it.
const forgetOldVersions = async () => {
    const older = (await caches.keys()).filter((name) => name !== VERSION);
    await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
};

self.addEventListener('activate', (event) => event.waitUntil(forgetOldVersions().then(() => self.clients.claim())));

const openPage = async () => {
    const fresh = await fetch(PAGE, {signal: AbortSignal.timeout(PAGE_WAIT_MS)}).catch(() => null);
    return fresh?.ok ? fresh : ((await caches.match(PAGE, {cacheName: VERSION, ignoreVary: true})) ?? Response.error());
};

const openFile = async (request) => (await caches.match(request, {ignoreVary: true})) ?? fetch(request);

self.addEventListener('fetch', (event) => {
    const {request} = event;
    if (!request.url.startsWith(self.registration.scope)) return;
    event.respondWith(request.mode === 'navigate' ? openPage() : openFile(request));
});

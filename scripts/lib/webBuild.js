import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {ROOT, runExpo, step} from './run.js';

const SOURCES = [
    'app',
    'assets',
    'components',
    'constants',
    'context',
    'domain',
    'helpers',
    'locales',
    'public',
    'services',
    'stores',
    'app.config.js',
    'babel.config.cjs',
    'index.js',
    'metro.config.cjs',
    'package-lock.json',
    'scripts/lib/webBuild.js',
];
const WEB_DIR = path.join(ROOT, 'dist/web');
const STAMP = 'version.txt';

const filesUnder = (place) =>
    statSync(place).isDirectory()
        ? readdirSync(place)
              .sort()
              .flatMap((name) => filesUnder(path.join(place, name)))
        : [place];

const hashSources = () => {
    const hash = createHash('sha256');
    const files = SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source))).filter(
        (file) => !file.includes('__tests__'),
    );
    for (const file of files) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
    return hash.digest('hex');
};

const completeServiceWorker = (folder, version) => {
    const worker = path.join(folder, 'service-worker.js');
    const files = filesUnder(folder)
        .filter((file) => file !== worker)
        .map((file) => `/app/${path.relative(folder, file).replaceAll(path.sep, '/')}`);
    writeFileSync(
        worker,
        `const VERSION = '${version}';\nconst FILES = ${JSON.stringify(files)};\n${readFileSync(worker)}`,
    );
};

const compress = (folder) => {
    for (const file of filesUnder(folder).filter((name) => /\.(js|css|ttf)$/.test(name))) {
        writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
        writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), {level: 9}));
    }
};

/** Builds the web app, unless the last build came from the same sources. */
export const ensureWebBuilt = async () => {
    const version = hashSources();
    const stamp = path.join(WEB_DIR, STAMP);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === version) return;

    await step('Building the web app', async () => {
        const folder = `${WEB_DIR}-next`;
        await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
            WEB_BASE_URL: '/app',
            NODE_ENV: 'production',
        });
        rmSync(path.join(folder, 'metadata.json'));
        completeServiceWorker(folder, version);
        compress(folder);
        writeFileSync(path.join(folder, STAMP), version);
        rmSync(WEB_DIR, {recursive: true, force: true});
        renameSync(folder, WEB_DIR);
    });
};

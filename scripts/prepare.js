// npm runs this before it packs the project, and after an install in a checkout or from a git URL.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {ensureInstalled} from './lib/install.js';
import {ROOT} from './lib/run.js';
import {ensureWebBuilt} from './lib/webBuild.js';

const isGlobal = process.env.npm_config_global === 'true';

// npm sets this variable while it prepares a git URL. With --global it would report success and leave a dead link.
if (isGlobal && process.env._PACOTE_NO_PREPARE_) {
    console.error(
        'npm cannot build a git URL for --global. Run `npm pack <the URL>`, and install the file that it makes.',
    );
    process.exit(1);
}

if (isGlobal || ['pack', 'publish'].includes(process.env.npm_command)) await ensureInstalled();

// `npm ci --omit=dev` installs the backend alone, which cannot build the app.
const canBuild = existsSync(path.join(ROOT, 'node_modules/expo'));
if (canBuild && !process.env.SKIP_WEB_BUILD) await ensureWebBuilt();

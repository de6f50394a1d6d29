// npm runs this before it packs the project, and after an install in a checkout or from a git URL.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {ensureInstalled} from './lib/install.js';
import {ROOT} from './lib/run.js';
import {ensureWebBuilt} from './lib/webBuild.js';

if (['pack', 'publish'].includes(process.env.npm_command)) await ensureInstalled();

// `npm ci --omit=dev` installs the backend alone, which cannot build the app.
const canBuild = existsSync(path.join(ROOT, 'node_modules/expo'));
if (canBuild && !process.env.SKIP_WEB_BUILD) await ensureWebBuilt();

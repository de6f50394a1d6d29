// Installs what is missing. With --web it also builds the web app when that is stale.
import {ensureInstalled} from './lib/install.js';
import {ensureWebBuilt} from './lib/webBuild.js';

await ensureInstalled();
if (process.argv.includes('--web')) await ensureWebBuilt();

import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT, runNode, step} from './run.js';

const packagesIn = (file) => JSON.parse(readFileSync(path.join(ROOT, file), 'utf8')).packages;

// npm writes this file last, so an interrupted install leaves none.
const INSTALLED = 'node_modules/.package-lock.json';

const isInstalled = () => {
    if (!existsSync(path.join(ROOT, INSTALLED))) return false;
    const installed = packagesIn(INSTALLED);
    return Object.entries(packagesIn('package-lock.json')).every(
        ([name, {version, optional, devOptional}]) =>
            !name || installed[name]?.version === version || ((optional || devOptional) && !installed[name]),
    );
};

// The npm command that runs this script passes its own options down, such as --global or --dry-run.
const NPM_CI = [
    'ci',
    '--include=dev',
    '--global=false',
    '--dry-run=false',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
];

/** Installs the locked packages, unless they are there. */
export const ensureInstalled = async () => {
    if (isInstalled()) return;
    await step('Installing packages (a few minutes, the first time)', () =>
        runNode([process.env.npm_execpath, ...NPM_CI], {
            SKIP_WEB_BUILD: '1',
        }),
    );
};

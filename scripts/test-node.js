// Runs the domain and backend tests. Node 20 takes no file patterns, so the files are listed here.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {ROOT, runNode} from './lib/run.js';

const files = ['domain', 'api'].flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), {recursive: true})
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => path.join(folder, file)),
);

await runNode(['--test', '--test-reporter=spec', ...files.sort()]);

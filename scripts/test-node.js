// Runs the domain and backend tests. Node 20 takes no file patterns, so the files are listed here.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {ROOT, runNode} from './lib/run.js';

const endings = process.env.TEST_DATABASE_URL ? ['.test.js', '.postgres.js'] : ['.test.js'];
const files = ['domain', 'api'].flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), {recursive: true})
        .filter((file) => endings.some((ending) => file.endsWith(ending)))
        .map((file) => path.join(folder, file)),
);

await runNode(['--test', '--test-reporter=spec', ...files.sort()]);

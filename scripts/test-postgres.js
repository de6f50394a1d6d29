// Runs the backend tests, or the test files given, on TEST_DATABASE_URL or on a throw-away PostgreSQL.
import {startPostgres} from '../testing/postgres.js';
import {runNode} from './lib/run.js';

const files = process.argv.slice(2);
const postgres = process.env.TEST_DATABASE_URL ? null : await startPostgres();
try {
    await runNode(
        files.length ? ['--test', '--test-reporter=spec', ...files] : ['scripts/test-node.js'],
        postgres && {TEST_DATABASE_URL: postgres.url},
    );
} finally {
    postgres?.stop();
}

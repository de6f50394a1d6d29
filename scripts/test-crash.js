// Kills the server 100 times, on the embedded database and then on PostgreSQL.
import {runNode} from './lib/run.js';

const TEST = 'api/__tests__/crash.test.js';
const env = {CRASH_ROUNDS: process.env.CRASH_ROUNDS ?? '100'};

await runNode(['--test', '--test-reporter=spec', TEST], {...env, TEST_DATABASE_URL: ''});
await runNode(['scripts/test-postgres.js', TEST], env);

// The thread that `gatherStatistics` starts, with a connection of its own. It answers once it has run a statement.
import {parentPort, workerData} from 'node:worker_threads';
import Database from 'better-sqlite3';

const handle = new Database(workerData);

parentPort.on('message', (statement) => {
    handle.exec(statement);
    parentPort.postMessage('done');
});

// The thread that `gatherStatistics` starts. It answers once it is ready, and then after each index.
import {parentPort, workerData} from 'node:worker_threads';
import Database from 'better-sqlite3';
import {SAMPLE} from './sqliteStatistics.js';

const handle = new Database(workerData).exec(`${SAMPLE}; pragma wal_autocheckpoint = 0`);

parentPort.on('message', (index) => {
    handle.exec(`analyze "${index}"`);
    parentPort.postMessage(index);
});
parentPort.postMessage('ready');

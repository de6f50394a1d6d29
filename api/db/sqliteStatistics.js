import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

// Names each table that has no statistics, or has grown or shrunk tenfold, and analyzes none.
const LIST_OUTDATED = 'pragma optimize(0x10003)';
// A limit also leaves out the histograms, with which SQLite would plan a statement anew for each value.
const SAMPLE = 'pragma analysis_limit = 10000';

const outdatedIndexes = (handle) =>
    handle
        .prepare(LIST_OUTDATED)
        .pluck()
        .all()
        .map((statement) => /"(\w+)"$/.exec(statement)[1])
        .flatMap((table) => handle.pragma(`index_list("${table}")`).map((index) => index.name));

/**
 * Brings the planner's statistics up to date. That reads each index whole, so another thread does it.
 * Reads go on, and writes wait for one index at most.
 */
export const gatherStatistics = async ({handle, write, betweenWrites}, signal) => {
    const indexes = await write([], () => outdatedIndexes(handle));
    if (!indexes.length) return;
    if (handle.memory) return write([], () => void handle.exec(`${SAMPLE}; analyze`));

    const worker = new Worker(new URL('./sqliteAnalyzer.js', import.meta.url), {workerData: handle.name, execArgv: []});
    const run = (statement) => {
        worker.postMessage(statement);
        return once(worker, 'message');
    };
    try {
        await run(`${SAMPLE}; pragma wal_autocheckpoint = 0`);
        for (const index of indexes) {
            if (signal?.aborted) return;
            // Fetches the index from the disk while no write has to wait for that.
            await run(`select count(*) from dbstat where name = '${index}'`);
            await betweenWrites(() => run(`analyze "${index}"`));
        }
    } finally {
        await worker.terminate();
    }
    // Makes this connection load them.
    await write([], () => handle.exec('analyze sqlite_schema'));
};

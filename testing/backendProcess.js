// `startBackend` in a process of its own, for Jest. It answers `[method, ...args]` messages.
import {startBackend} from './backend.js';

const backend = await startBackend(JSON.parse(process.argv[2]));
const methods = {advance: backend.advance, runJob: backend.jobs.runNow};

process.on('message', async ([method, ...args]) => process.send({result: await methods[method](...args)}));
process.once('disconnect', backend.close);
process.send({url: backend.url});

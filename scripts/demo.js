import {announce} from './demo/announce.js';
import {startDemo} from './demo/index.js';
import {step} from './lib/run.js';

const demo = await step('Filling the sample academy', () => startDemo({port: process.env.PORT}));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, demo.close);

announce(demo);

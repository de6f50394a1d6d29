#!/usr/bin/env node
import {startServer} from './server.js';
import {readSettings} from './settings.js';

try {
    const server = await startServer(readSettings(process.env));
    console.log(`Academy Staff is running at ${server.url}/app/`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}

// Serves the backend on the local network, and starts Expo with that address built in.
import {networkInterfaces} from 'node:os';
import {startServer} from '../api/server.js';
import {readSettings} from '../api/settings.js';
import {runExpo} from './lib/run.js';

const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => address);
const host = process.env.PHONE_HOST ?? addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
if (!host) throw new Error('This computer is on no network that a phone could reach. Join one, or set PHONE_HOST.');

const server = await startServer(readSettings({HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env}));
const url = `http://${host}:${server.port}`;
console.log(`The backend is at ${url}. Scan the code below with a phone on the same network.`);

// Ctrl+C reaches Expo too; the backend closes once Expo has.
process.on('SIGINT', () => {});
await runExpo(['start', '--go', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
}).finally(server.close);

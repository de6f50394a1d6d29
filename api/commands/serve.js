import {startServer} from '../server.js';

const PARENT_CHECK_MS = 200;

const untilAskedToStop = () =>
    new Promise((resolve) => {
        // The handlers stay, since Ctrl+C under npm can arrive twice.
        process.on('SIGINT', resolve).on('SIGTERM', resolve);
        // `npm start` passes SIGTERM to its shell alone, which ends and would leave the server running.
        if (process.env.npm_lifecycle_script?.endsWith('cli.js serve'))
            setInterval((parent) => process.ppid === parent || resolve(), PARENT_CHECK_MS, process.ppid).unref();
    });

export default {
    name: 'serve',
    summary: 'Runs the backend and serves the web app',
    help: `Runs the backend and serves the web app. SIGTERM or Ctrl+C lets the requests under way finish.

  PORT          4000
  HOST          127.0.0.1; 0.0.0.0 accepts other machines
  PUBLIC_URL    The address that staff open, for links in invites: https://staff.example.com
  TRUST_PROXY   Your reverse proxy: loopback, its address, or the number of proxies
  LOG_LEVEL     debug, info (the default), warn, error or silent

docs/operating.md lists every setting.`,
    async run(settings) {
        const server = await startServer(settings);
        const asked = untilAskedToStop();
        console.log(`Academy Staff is running at ${server.url}/app/`);
        await asked;
        await server.close();
    },
};

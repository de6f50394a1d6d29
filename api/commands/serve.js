import {startServer} from '../server.js';

export default {
    name: 'serve',
    summary: 'Runs the backend and serves the web app',
    help: `Runs the backend and serves the web app. SIGTERM or Ctrl+C lets the requests under way finish.

  PORT          4000
  HOST          127.0.0.1; 0.0.0.0 accepts other machines
  TRUST_PROXY   Your reverse proxy: loopback, its address, or the number of proxies
  LOG_LEVEL     debug, info (the default), warn, error or silent

docs/operating.md lists every setting.`,
    async run(settings) {
        const server = await startServer(settings);
        // The handlers stay, since Ctrl+C under npm arrives twice.
        const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
        console.log(`Academy Staff is running at ${server.url}/app/`);
        await signalled;
        await server.close();
    },
};

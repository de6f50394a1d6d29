// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import {runExpo} from './lib/run.js';

// Hermes' compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones', ...bytecode]);

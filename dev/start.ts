// Usage: tsx dev/start.ts [--live] [options of `expo start`]
import path from 'node:path';
import { runDevProcesses } from './launcher/runDevProcesses';

const SERVER_PATH = path.join(__dirname, 'server.ts');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
/** Metro calls `Promise.withResolvers` on a reload, and Node 20 lacks it. */
const POLYFILL_PATH = require.resolve('core-js/actual/promise/with-resolvers');

const options = process.argv.slice(2);
const serverOptions = options.filter((option) => option === '--live');
const expoOptions = options.filter((option) => option !== '--live');

runDevProcesses({
  serverArguments: ['--import', 'tsx', SERVER_PATH, ...serverOptions],
  expoArguments: ['--require', POLYFILL_PATH, EXPO_CLI_PATH, 'start', __dirname, ...expoOptions],
}).then((exitCode) => {
  process.exitCode = exitCode;
});

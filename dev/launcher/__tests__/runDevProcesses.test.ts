import { spawn } from 'node:child_process';
import { once } from 'node:events';

const RUN_FOREVER = 'setInterval(() => {}, 1000);';
const SERVER_SCRIPT = `
  console.log('server pid ' + process.pid);
  console.log('API listening on http://localhost:' + process.env.PORT);
  ${RUN_FOREVER}`;
const EXPO_SCRIPT = `
  const { EXPO_PUBLIC_DEV_API_PORT, PORT, EXPO_OFFLINE } = process.env;
  console.log('expo pid ' + process.pid);
  console.log(JSON.stringify({ EXPO_PUBLIC_DEV_API_PORT, PORT, EXPO_OFFLINE }));
  console.log('Waiting on http://localhost:8082');
  process.stdin.on('data', (exitCode) => process.exit(Number(exitCode)));
  ${RUN_FOREVER}`;

let launcher;
let output;
let closePromise;

/** Runs the launcher in its own process, with scripts in place of the server and Expo. */
function startLauncher(serverScript) {
  const commands = { serverArguments: ['-e', serverScript], expoArguments: ['-e', EXPO_SCRIPT] };
  const script = `require(${JSON.stringify(require.resolve('../runDevProcesses'))})
    .runDevProcesses(${JSON.stringify(commands)})
    .then((exitCode) => { process.exitCode = exitCode; });`;
  launcher = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    env: { ...process.env, PORT: '4567', EXPO_OFFLINE: undefined, NODE_NO_WARNINGS: '1' },
  });
  output = '';
  for (const stream of [launcher.stdout, launcher.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  closePromise = once(launcher, 'close');
}

async function waitForOutput(text) {
  while (!output.includes(text)) await once(launcher.stdout, 'data');
}

async function waitForExitCode() {
  await closePromise;
  return launcher.exitCode;
}

function getPid(name) {
  return Number(new RegExp(`${name} pid (\\d+)`).exec(output)[1]);
}

function expectStopped(...names) {
  for (const name of names) expect(() => process.kill(getPid(name), 0)).toThrow('ESRCH');
}

afterEach(async () => {
  launcher.kill();
  await closePromise;
});

test('a server that fails to start leaves only its own message and exit code', async () => {
  startLauncher("console.error('Cannot reach PostgreSQL'); process.exit(3);");
  expect(await waitForExitCode()).toBe(3);
  expect(output).toBe('Cannot reach PostgreSQL\n');
});

test('a signal before the server listens stops it without starting Expo', async () => {
  startLauncher(`console.log('server pid ' + process.pid); ${RUN_FOREVER}`);
  await waitForOutput('server pid');
  launcher.kill('SIGINT');
  expect(await waitForExitCode()).toBe(0);
  expect(output).not.toContain('expo pid');
  expectStopped('server');
});

describe('with both processes running', () => {
  beforeEach(async () => {
    startLauncher(SERVER_SCRIPT);
    await waitForOutput('Web preview');
  });

  test('Expo runs offline and gets the API port, but not as PORT', () => {
    expect(output).toContain('{"EXPO_PUBLIC_DEV_API_PORT":"4567","EXPO_OFFLINE":"1"}');
  });

  test('the web preview address has the port that Expo chose', () => {
    expect(output).toContain('Web preview: http://localhost:8082');
  });

  test.each(['SIGINT', 'SIGTERM'])('%s stops both', async (signal) => {
    launcher.kill(signal);
    expect(await waitForExitCode()).toBe(0);
    expectStopped('server', 'expo');
  });

  test('a key command that ends Expo stops the server', async () => {
    launcher.stdin.write('7');
    expect(await waitForExitCode()).toBe(7);
    expectStopped('server');
  });

  test('a server crash stops Expo', async () => {
    process.kill(getPid('server'), 'SIGKILL');
    expect(await waitForExitCode()).toBe(1);
    expectStopped('expo');
  });
});

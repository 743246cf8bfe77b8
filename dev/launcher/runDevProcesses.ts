import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
/** The line that dev/server.ts prints once it accepts requests. */
const API_PORT_PATTERN = /^API listening on http:\/\/localhost:(\d+)/;
const EXPO_URL_PATTERN = /^Waiting on (\S+)/;

/** The arguments of each Node process. */
interface DevCommands {
  serverArguments: string[];
  expoArguments: string[];
}

/** Copies `output` to standard output, and resolves to the group of the first match of `pattern`. */
function forwardAndMatch(output: Readable, pattern: RegExp): Promise<string> {
  return new Promise((resolve) => {
    createInterface(output).on('line', (line) => {
      console.log(line);
      const match = pattern.exec(line);
      if (match) resolve(match[1]);
    });
  });
}

async function waitForExitCode(child: ChildProcess): Promise<number> {
  await once(child, 'exit');
  // A process that a signal ended has no exit code; that is a failure unless it was stopped here.
  return child.exitCode ?? (child.killed ? 0 : 1);
}

function startExpo(expoArguments: string[], apiPort: string): ChildProcess {
  const expo = spawn(process.execPath, expoArguments, {
    // On a terminal Expo prints the web address beside its QR code; elsewhere it does not label it.
    stdio: ['inherit', process.stdout.isTTY ? 'inherit' : 'pipe', 'inherit'],
    env: { EXPO_OFFLINE: '1', ...process.env, PORT: undefined, EXPO_PUBLIC_DEV_API_PORT: apiPort },
  });
  if (expo.stdout) {
    forwardAndMatch(expo.stdout, EXPO_URL_PATTERN).then((url) =>
      console.log(`Web preview: ${url}`),
    );
  }
  return expo;
}

/**
 * Runs the API server and, once it listens, Expo. Stops both when either ends or on a signal, and
 * resolves to the exit code of the one that ended first.
 */
export async function runDevProcesses({
  serverArguments,
  expoArguments,
}: DevCommands): Promise<number> {
  const server = spawn(process.execPath, serverArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const children: ChildProcess[] = [server];
  const stopChildren = (): void => children.forEach((child) => child.kill());
  for (const signal of STOP_SIGNALS) process.on(signal, stopChildren);

  const serverExit = waitForExitCode(server);
  const apiPort = await Promise.race([
    forwardAndMatch(server.stdout, API_PORT_PATTERN),
    serverExit.then(() => null),
  ]);
  if (apiPort === null || server.killed) return serverExit;

  const expo = startExpo(expoArguments, apiPort);
  children.push(expo);
  const exits = [serverExit, waitForExitCode(expo)];
  const exitCode = await Promise.race(exits);
  stopChildren();
  await Promise.all(exits);
  return exitCode;
}

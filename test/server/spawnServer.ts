import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Upstream } from '@/test/upstream';
import { waitUntil } from './waitUntil';

const LISTENING_PATTERN = /listening on http:\/\/localhost:(\d+)/;

export interface ServerProcess {
  /** Resolves to null when a signal killed the process. */
  exitCode: Promise<number | null>;
  /** Returns the standard output and error so far. */
  getOutput(): string;
  /** Rejects if the process exits before it listens. */
  waitForPort(): Promise<number>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the server entry at `entryPath`, relative to the repository, on a free port. */
export function spawnServer(entryPath: string, variables: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, PORT: '0', ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);

  return {
    exitCode,
    getOutput: () => output,
    async waitForPort() {
      await waitUntil(() => LISTENING_PATTERN.test(output) || child.exitCode !== null);
      const match = LISTENING_PATTERN.exec(output);
      if (!match) throw new Error(`${entryPath} exited with code ${child.exitCode}: ${output}`);
      return Number(match[1]);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs the production server against the simulator, with its clock fixed at `now`. */
export function spawnLoopbackServer(
  databaseUrl: string,
  { endpoints, policies }: Pick<Upstream, 'endpoints' | 'policies'>,
  now: Date,
): ServerProcess {
  return spawnServer('test/server/loopbackMain.ts', {
    DATABASE_URL: databaseUrl,
    UPSTREAM: JSON.stringify({ endpoints, policies }),
    NOW: now.toISOString(),
  });
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runIngestionLoop } from './ingestion/runIngestion';
import type { ServerContext } from './ServerContext';
import type { ServerSettings } from './settings';
import { waitWithTimeout } from './waitWithTimeout';

const SHUTDOWN_TIMEOUT_MS = 9_000;

export interface RunningServer {
  port: number;
  /** Finishes the running requests and ingestion steps, then closes the pool. */
  stop(): Promise<void>;
}

/** Serves `app` on all interfaces and runs ingestion in the background. */
export async function startServer(
  app: RequestListener,
  context: ServerContext,
  settings: Pick<ServerSettings, 'port' | 'ingestionIntervalMs'>,
): Promise<RunningServer> {
  const server = createServer(app).listen(settings.port);
  await once(server, 'listening');
  const stopController = new AbortController();
  const ingestion = runIngestionLoop(context, settings.ingestionIntervalMs, stopController.signal);
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      context.logger.info('Server stopping');
      stopController.abort();
      await Promise.all([once(server.close(), 'close'), ingestion]);
      await context.pool.end();
    },
  };
}

/** Work that outlasts the shutdown timeout is abandoned, which is safe since writes are atomic. */
export function exitOnSignals(server: RunningServer): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      shutdown ??= waitWithTimeout(server.stop(), SHUTDOWN_TIMEOUT_MS).then(() => process.exit(0));
    });
  }
}

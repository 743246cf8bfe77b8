import type { Logger } from 'pino';
import { createApp } from './createApp';
import { createPool } from './database/pool';
import { createCooldownStore } from './repositories/cooldowns';
import { acquireSourcePermit } from './repositories/sourcePermits';
import type { ServerContext } from './ServerContext';
import type { ServerSettings } from './settings';
import { createLiveQuoteSource, type LiveSourceOptions } from './sources';
import { startServer, type RunningServer } from './startServer';

type SourceOptions = Pick<LiveSourceOptions, 'endpoints' | 'clock' | 'policies'>;

export function createLiveContext(
  databaseUrl: string,
  sourceOptions: SourceOptions,
  logger: Logger,
): ServerContext {
  const pool = createPool(databaseUrl, logger);
  const quoteSource = createLiveQuoteSource({
    ...sourceOptions,
    cooldownStore: createCooldownStore(pool),
    acquireSharedPermit: (provider, intervalMs) => acquireSourcePermit(pool, provider, intervalMs),
  });
  return { pool, quoteSource, clock: sourceOptions.clock, logger };
}

/** Starts the production server on a migrated database. */
export function startLiveServer(
  settings: ServerSettings,
  sourceOptions: SourceOptions,
  logger: Logger,
): Promise<RunningServer> {
  const context = createLiveContext(settings.databaseUrl, sourceOptions, logger);
  return startServer(createApp({ ...context, limits: settings.limits }), context, settings);
}

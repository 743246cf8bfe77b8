import type { Logger } from 'pino';
import { createApp } from './createApp';
import { createPool } from './database/pool';
import { createCooldownStore } from './repositories/cooldowns';
import type { ServerContext } from './ServerContext';
import type { ServerSettings } from './settings';
import { createLiveQuoteSource } from './sources';
import { startServer, type RunningServer } from './startServer';

type LiveSourceOptions = Omit<Parameters<typeof createLiveQuoteSource>[0], 'cooldownStore'>;

export function createLiveContext(
  databaseUrl: string,
  sourceOptions: LiveSourceOptions,
  logger: Logger,
): ServerContext {
  const pool = createPool(databaseUrl, logger);
  const cooldownStore = createCooldownStore(pool);
  const quoteSource = createLiveQuoteSource({ ...sourceOptions, cooldownStore });
  return { pool, quoteSource, clock: sourceOptions.clock, logger };
}

/** Starts the production server on a migrated database. */
export function startLiveServer(
  settings: ServerSettings,
  sourceOptions: LiveSourceOptions,
  logger: Logger,
): Promise<RunningServer> {
  const context = createLiveContext(settings.databaseUrl, sourceOptions, logger);
  return startServer(createApp({ ...context, limits: settings.limits }), context, settings);
}

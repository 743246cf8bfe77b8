import { pino } from 'pino';
import { systemClock } from './clock';
import { migrateDatabase } from './database/migrateDatabase';
import { readSettings } from './settings';
import { LIVE_ENDPOINTS } from './sources';
import { startLiveServer } from './startLiveServer';
import { exitOnSignals } from './startServer';

const logger = pino();

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.databaseUrl, logger);
  const sourceOptions = { endpoints: LIVE_ENDPOINTS, clock: systemClock };
  const server = await startLiveServer(settings, sourceOptions, logger);
  exitOnSignals(server);
  logger.info({ port: server.port }, 'Server listening');
}

main().catch((error: unknown) => {
  logger.fatal(error);
  process.exit(1);
});

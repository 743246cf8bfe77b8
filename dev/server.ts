// Usage: tsx dev/server.ts [--live]
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { systemClock, type Clock } from '@/server/clock';
import { createApp } from '@/server/createApp';
import { migrateDatabase } from '@/server/database/migrateDatabase';
import { createPool } from '@/server/database/pool';
import { runDueTask } from '@/server/ingestion/runDueTask';
import type { ServerContext } from '@/server/ServerContext';
import { readSettings } from '@/server/settings';
import { LIVE_ENDPOINTS } from '@/server/sources';
import { createLiveContext } from '@/server/startLiveServer';
import { exitOnSignals, startServer } from '@/server/startServer';
import { createDatabaseIfMissing } from './database/createDatabase';
import { getDatabaseName, getDevDatabaseUrl, replaceDatabaseName } from './database/databaseUrl';
import { prepareDataset } from './database/prepareDataset';
import { createDevQuoteSource } from './market/createDevQuoteSource';

interface DevBackend {
  context: ServerContext;
  isSample: boolean;
}

// Progress messages would scroll Expo's QR code out of the terminal.
const logger = pino({ level: 'warn' });

async function setUpDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
}

/** Returns the system clock, set forward if needed so that `date` is a finished day in Seoul. */
function createClockAfter(date: string): Clock {
  const offsetMs = Math.max(0, Date.parse(`${date}T23:59:00+09:00`) - Date.now());
  return { getTime: () => new Date(Date.now() + offsetMs) };
}

async function createStandInBackend(databaseUrl: string): Promise<DevBackend> {
  await setUpDatabase(databaseUrl);
  const { quoteSource, datasetId, isSample } = createDevQuoteSource(process.env);
  const endDate = (await quoteSource.fetchTradingDays()).at(-1);
  if (!endDate) throw new Error('The market data has no candle; check MARKET_DATA_END_DATE');
  await prepareDataset(databaseUrl, { datasetId, endDate });
  const pool = createPool(databaseUrl, logger);
  const context = { pool, quoteSource, clock: createClockAfter(endDate), logger };
  // A stand-in answers at once, so the first response can already have sectors and English names.
  while (await runDueTask(context)) continue;
  return { context, isSample };
}

async function createLiveBackend(standInUrl: string): Promise<DevBackend> {
  const databaseUrl = replaceDatabaseName(standInUrl, `${getDatabaseName(standInUrl)}_live`);
  await setUpDatabase(databaseUrl);
  const sourceOptions = { endpoints: LIVE_ENDPOINTS, clock: systemClock };
  const context = createLiveContext(databaseUrl, sourceOptions, logger);
  await prepareDataset(databaseUrl, { datasetId: 'live', endDate: null });
  return { context, isSample: false };
}

async function main(): Promise<void> {
  const settings = readSettings({ ...process.env, DATABASE_URL: getDevDatabaseUrl() });
  const createBackend = process.argv.includes('--live') ? createLiveBackend : createStandInBackend;
  const { context, isSample } = await createBackend(settings.databaseUrl);

  const app = express();
  app.use(cors({ exposedHeaders: 'Retry-After' }));
  app.get('/dev/source', (_request, response) => response.json({ isSample }));
  app.use(createApp({ ...context, limits: settings.limits }));

  const server = await startServer(app, context, settings);
  exitOnSignals(server);
  console.log(`API listening on http://localhost:${server.port}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

// server/main.ts on the simulator: UPSTREAM holds its endpoints and policies, NOW the fixed time.
import { pino } from 'pino';
import { migrateDatabase } from '@/server/database/migrateDatabase';
import { readSettings } from '@/server/settings';
import { startLiveServer } from '@/server/startLiveServer';
import { exitOnSignals } from '@/server/startServer';
import { FakeClock } from '@/test/FakeClock';

async function main(): Promise<void> {
  const logger = pino();
  const settings = { ...readSettings(process.env), ingestionIntervalMs: 50 };
  await migrateDatabase(settings.databaseUrl, logger);
  const { endpoints, policies } = JSON.parse(process.env.UPSTREAM!);
  const clock = new FakeClock(process.env.NOW);
  const server = await startLiveServer(settings, { endpoints, policies, clock }, logger);
  exitOnSignals(server);
  process.on('exit', () => console.log(`maxRSS ${process.resourceUsage().maxRSS} KiB`));
  console.log(`API listening on http://localhost:${server.port}`);
}

main();

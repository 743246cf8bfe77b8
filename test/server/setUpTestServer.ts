import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import { createApp } from '@/server/createApp';
import { runDueTask } from '@/server/ingestion/runDueTask';
import { runIngestion } from '@/server/ingestion/runIngestion';
import type { ServerContext } from '@/server/ServerContext';
import { createLiveContext } from '@/server/startLiveServer';
import { FakeClock } from '@/test/FakeClock';
import { startUpstream, type Upstream, type UpstreamStock } from '@/test/upstream';
import { TestClient } from './TestClient';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import {
  addRequiredStocks,
  advanceMarket,
  createHistory,
  FRIDAY,
  getSeoulInstant,
} from './testMarket';

export const silentLogger = pino({ level: 'silent' });

/** The app with the live adapters on the simulator. Ingestion runs only when a test asks for it. */
class TestServer {
  readonly clock = new FakeClock(getSeoulInstant(FRIDAY, '21:00'));
  database!: TestDatabase;
  upstream!: Upstream;
  context!: ServerContext;
  client!: TestClient;
  private contexts: ServerContext[] = [];
  private httpServers: Server[] = [];

  /** Returns the dependencies of one more server process on the same database. */
  createContext() {
    const { endpoints, policies } = this.upstream;
    const sourceOptions = { endpoints, policies, clock: this.clock };
    const context = createLiveContext(this.database.url, sourceOptions, silentLogger);
    this.contexts.push(context);
    return context;
  }

  async startApp(options: Parameters<typeof createApp>[0]) {
    const httpServer = createApp(options).listen(0, '127.0.0.1');
    this.httpServers.push(httpServer);
    await once(httpServer, 'listening');
    return new TestClient((httpServer.address() as AddressInfo).port);
  }

  addStock(code: string, fields: Partial<UpstreamStock> = {}) {
    return this.upstream.market.addStock({ code, candles: createHistory(), ...fields });
  }

  runIngestion() {
    return runIngestion(this.context);
  }

  /** Runs ingestion without its series updates. */
  async runDueTasks() {
    while (await runDueTask(this.context)) continue;
  }

  /** Moves the clock and the market to `time` on the trading day `date`. */
  advanceTo(date: string, time: string) {
    this.clock.setTime(getSeoulInstant(date, time));
    advanceMarket(this.upstream.market, date, time);
  }

  ingestAt(date: string, time: string) {
    this.advanceTo(date, time);
    return this.runIngestion();
  }

  async start() {
    this.upstream = await startUpstream();
    addRequiredStocks(this.upstream.market);
    this.advanceTo(FRIDAY, '21:00');
    this.context = this.createContext();
    await this.context.pool.query(
      'TRUNCATE stocks, candles, trading_days, task_runs, source_cooldowns CASCADE',
    );
    this.client = await this.startApp(this.context);
  }

  async stop() {
    for (const httpServer of this.httpServers.splice(0)) httpServer.close().closeAllConnections();
    await this.upstream.close();
    await Promise.all(this.contexts.splice(0).map(({ pool }) => pool.end()));
  }
}

/** Gives each test of the calling file empty tables and a market that closed on `FRIDAY`. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(async () => {
    server.database = await createTestDatabase();
  });
  beforeEach(() => server.start());
  afterEach(() => server.stop());
  afterAll(() => server.database.drop());
  return server;
}

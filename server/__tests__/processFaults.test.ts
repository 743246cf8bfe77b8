import { MINUTE_MS } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import { spawnLoopbackServer } from '@/test/server/spawnServer';
import { TestClient } from '@/test/server/TestClient';
import { createHistory, MONDAY } from '@/test/server/testMarket';
import { waitUntil } from '@/test/server/waitUntil';
import { listCandles } from '../repositories/series';

const APPLICATION_NAME = 'spawned_server';
const server = setUpTestServer();

describe('a server process', () => {
  const serverProcesses = [];
  afterEach(async () => {
    await Promise.all(serverProcesses.splice(0).map((process) => process.stop('SIGKILL')));
    // A killed process holds its locks until PostgreSQL has noticed the closed connections.
    await waitUntil(async () => (await queryConnections('pid')) === 0);
  });

  async function startProcess() {
    const databaseUrl = new URL(server.database.url);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    const serverProcess = spawnLoopbackServer(
      databaseUrl.href,
      server.upstream,
      server.clock.getTime(),
    );
    serverProcesses.push(serverProcess);
    return { serverProcess, client: new TestClient(await serverProcess.waitForPort()) };
  }

  /** Evaluates `expression` for each matching connection of the process; returns their count. */
  async function queryConnections(expression, condition = 'true') {
    const { rowCount } = await server.context.pool.query(
      `SELECT ${expression} FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1 AND ${condition}`,
      [APPLICATION_NAME],
    );
    return rowCount;
  }

  const dropConnections = () => queryConnections('pg_terminate_backend(pid)');

  describe('that is replacing a series', () => {
    let stock;
    let blocker;
    let serverProcess;
    let client;

    const listStoredCandles = () => listCandles(server.context.pool, stock.code);
    const unblockInsert = () => blocker.query('ROLLBACK');

    // An uncommitted row with the same key blocks the process between its DELETE and its COMMIT.
    beforeEach(async () => {
      stock = server.addStock('000660', { marketCap: 1 });
      await server.runIngestion();
      stock.candles = createHistory(2000);
      server.advanceTo(MONDAY, '21:00');
      blocker = await server.context.pool.connect();
      await blocker.query(
        `BEGIN; INSERT INTO candles VALUES ('000660', '${MONDAY}', 0, 0, 0, 0, 0)`,
      );
      ({ serverProcess, client } = await startProcess());
      await waitUntil(() => queryConnections('pid', "wait_event = 'transactionid'"));
      await waitUntil(async () => (await client.getBody('/health')).outdatedSeriesCount === 1);
    });
    afterEach(() => blocker.release(true));

    test('finishes the series on SIGTERM and exits with code 0', async () => {
      const exitCode = serverProcess.stop('SIGTERM');
      await waitUntil(() => serverProcess.getOutput().includes('Server stopping'));
      await unblockInsert();

      expect(await exitCode).toBe(0);
      expect(await listStoredCandles()).toEqual(stock.candles);
    });

    test('loses nothing on SIGKILL, and the next process resumes with that series', async () => {
      await serverProcess.stop('SIGKILL');
      await unblockInsert();
      expect(await listStoredCandles()).toEqual(createHistory());

      server.upstream.requests.length = 0;
      server.clock.advanceTime(MINUTE_MS);
      await (await startProcess()).client.waitUntilIngested();

      expect(await listStoredCandles()).toEqual(stock.candles);
      expect(new Set(server.upstream.requests.map(({ target }) => target))).toEqual(
        new Set([stock.code]),
      );
    });

    test('loses nothing and keeps serving when its connections are dropped', async () => {
      await dropConnections();
      await waitUntil(() => serverProcess.getOutput().includes('Series update failed'));
      await unblockInsert();

      expect(await listStoredCandles()).toEqual(createHistory());
      await waitUntil(async () => (await client.get('/health')).status === 200);
    });
  });

  test('answers every request and recovers when connections are dropped under load', async () => {
    const { client } = await startProcess();
    await waitUntil(async () => (await client.get('/candles?code=005930')).status === 200);
    const expectedBody = await client.getBody('/candles?code=005930');

    const responses = [];
    let isUnderLoad = true;
    const workers = Array.from({ length: 20 }, async () => {
      while (isUnderLoad) responses.push(await client.get('/candles?code=005930'));
    });
    await waitUntil(async () => {
      await dropConnections();
      return responses.filter(({ status }) => status !== 200).length >= 20;
    });
    isUnderLoad = false;
    await Promise.all(workers);

    for (const { status, body } of responses) {
      expect(body).toEqual(status === 200 ? expectedBody : { error: 'Internal server error' });
    }
    await waitUntil(async () => (await client.get('/candles?code=005930')).status === 200);
  });
});

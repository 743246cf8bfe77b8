import { decodeCandles } from '@/src/api/wire';
import { setUpTestServer, silentLogger } from '@/test/server/setUpTestServer';
import { TestClient } from '@/test/server/TestClient';
import { createCandle, FRIDAY, MONDAY, TUESDAY, WEDNESDAY } from '@/test/server/testMarket';
import { waitUntil } from '@/test/server/waitUntil';
import { readSettings } from '../settings';
import { startLiveServer } from '../startLiveServer';

const server = setUpTestServer();

describe('the production server', () => {
  const runningServers = [];
  afterEach(() => Promise.all(runningServers.splice(0).map((running) => running.stop())));

  async function startProductionServer() {
    const { endpoints, policies } = server.upstream;
    const settings = readSettings({ DATABASE_URL: server.database.url, PORT: '0' });
    const running = await startLiveServer(
      { ...settings, ingestionIntervalMs: 20 },
      { endpoints, policies, clock: server.clock },
      silentLogger,
    );
    runningServers.push(running);
    return new TestClient(running.port);
  }

  function waitUntilCurrent(client) {
    return waitUntil(async () => {
      const health = await client.getBody('/health');
      return health.quoteAgeSeconds === 0 && health.outdatedSeriesCount === 0;
    });
  }

  test('follows a split, a halt and a delisting from an empty database', async () => {
    const [splitStock, haltedStock, delistedStock] = ['0126Z0', '00088K', '005390'].map((code) =>
      server.addStock(code),
    );
    const client = await startProductionServer();
    const advanceTo = (date, time) => {
      server.advanceTo(date, time);
      return waitUntilCurrent(client);
    };
    await waitUntilCurrent(client);
    expect(await client.getStocks('KOSPI')).toHaveLength(4);

    await advanceTo(MONDAY, '10:00');
    await advanceTo(MONDAY, '21:00');
    const { cursor } = await client.getSeries(splitStock.code);
    expect(cursor.lastFinishedDate).toBe(MONDAY);

    splitStock.candles.push(createCandle(TUESDAY, 2020));
    splitStock.basePrice = 2000;
    haltedStock.status = 'halted';
    delistedStock.status = 'delisted';
    await advanceTo(TUESDAY, '10:00');
    expect(await client.getSeries(splitStock.code, cursor)).toMatchObject({
      stock: { quote: { close: 2020, changePct: 1, date: TUESDAY } },
      candles: { D: { date: [MONDAY], close: [10_000] } },
    });

    splitStock.candles = splitStock.candles.map((candle) =>
      candle.date < TUESDAY ? createCandle(candle.date, 2000) : candle,
    );
    splitStock.basePrice = undefined;
    await advanceTo(TUESDAY, '21:00');
    expect((await client.getStock(delistedStock.code)).listed).toBe(true);

    await advanceTo(WEDNESDAY, '10:00');
    await advanceTo(WEDNESDAY, '21:00');
    const splitOutcome = await client.getSeries(splitStock.code, cursor);
    expect(splitOutcome.incrementFrom).toBeNull();
    expect(decodeCandles(splitOutcome.candles.D)).toEqual(splitStock.candles);
    const haltedOutcome = await client.getSeries(haltedStock.code);
    expect(haltedOutcome.stock).toMatchObject({ halted: true, quote: { date: MONDAY } });
    expect(haltedOutcome.candles.D.date.slice(-2)).toEqual([FRIDAY, MONDAY]);
    expect((await client.getStock(delistedStock.code)).listed).toBe(false);
    expect(await client.getStocks('KOSPI')).toHaveLength(3);
  });

  test('ingests once when two servers share a database', async () => {
    const clients = await Promise.all([startProductionServer(), startProductionServer()]);
    await Promise.all(clients.map(waitUntilCurrent));

    expect(server.upstream.getRequests('directory', 'KOSPI')).toHaveLength(1);
    expect(server.upstream.getRequests('polling')).toHaveLength(1);
    expect(server.upstream.getRequests('dayChart', '247540')).toHaveLength(1);
  });
});

test("servers on one database together stay within a provider's rate", async () => {
  const requestIntervalMs = 100;
  server.upstream.policies = { naver: { requestIntervalMs } };
  const sources = Array.from({ length: 3 }, () => server.createContext().quoteSource);
  const startTime = performance.now();

  await Promise.all(
    Array.from({ length: 12 }, (_, index) => sources[index % 3].fetchTradingDays()),
  );

  expect(performance.now() - startTime).toBeGreaterThanOrEqual(11 * requestIntervalMs);
});

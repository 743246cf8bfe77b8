import { MINUTE_MS } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import { createCandle, createHaltedCandle, FRIDAY, HISTORY_LENGTH } from '@/test/server/testMarket';
import { FAULTS } from '@/test/upstream';

const server = setUpTestServer();

test.each(['000660', '0126Z0', '00088K'])('loads %s on its first request', async (code) => {
  const prices = { open: 53_000, high: 54_100, low: 52_800, close: 53_900, volume: 4.9e9 };
  server.addStock(code, { candles: [{ date: FRIDAY, ...prices }] });
  await server.runDueTasks();

  expect(await server.client.getBody(`/candles?code=${code}&tf=D`)).toEqual([
    { code, tf: 'D', date: FRIDAY, ...prices },
  ]);
});

test('returns whole weeks and months that end on or after "from"', async () => {
  await server.runIngestion();

  const weeks = await server.client.getBody('/candles?code=005930&tf=W&from=2026-10-29');
  const months = await server.client.getBody('/candles?code=005930&tf=M&from=2026-10-29');

  expect(weeks).toMatchObject([
    { tf: 'W', date: '2026-10-30', volume: 5000 },
    { tf: 'W', date: FRIDAY, volume: 5000 },
  ]);
  expect(months).toMatchObject([
    { tf: 'M', date: '2026-10-30', volume: 22_000 },
    { tf: 'M', date: FRIDAY, volume: 5000 },
  ]);
});

test('never serves a day whose open, high, low and volume are 0', async () => {
  const candles = [
    createCandle('2026-11-04', 500),
    createHaltedCandle('2026-11-05', 500),
    createCandle(FRIDAY, 510),
  ];
  server.addStock('000660', { candles });
  await server.runIngestion();

  const { D, W } = (await server.client.getSeries('000660')).candles;

  expect(D.date).toEqual(['2026-11-04', FRIDAY]);
  expect(W.low).toEqual([500]);
  expect(await server.client.getBody('/candles?code=000660')).toHaveLength(2);
});

test('makes one upstream request for 100 simultaneous requests to two servers', async () => {
  await server.runDueTasks();
  const clients = [server.client, await server.startApp(server.createContext())];

  const results = await Promise.all(
    Array.from({ length: 100 }, (_, index) => clients[index % 2].getDailyColumns('247540')),
  );

  expect(results.map(({ date }) => date.length)).toEqual(Array(100).fill(HISTORY_LENGTH));
  expect(server.upstream.getRequests('dayChart', '247540')).toHaveLength(1);
});

test('answers 404 for an unknown code without calling the source', async () => {
  await server.runDueTasks();

  await server.client
    .get('/candles?code=999999')
    .expect(404, { error: 'Unknown stock code 999999' });

  expect(server.upstream.getRequests('dayChart', '999999')).toEqual([]);
});

describe('with both history sources down and nothing stored', () => {
  beforeEach(async () => {
    await server.runDueTasks();
    server.upstream.injectFault('dayChart', FAULTS.serverError);
    server.upstream.injectFault('yahooChart', FAULTS.serverError);
  });

  test('answers 502 with the source and status', async () => {
    const response = await server.client.get('/candles?code=247540');

    expect(response.status).toBe(502);
    expect(response.body.error).toMatch(/naver.*500/i);
  });

  test('calls the sources again only after a minute', async () => {
    await server.client.get('/candles?code=247540');
    server.upstream.clearFaults();

    expect((await server.client.get('/candles?code=247540')).status).toBe(502);
    server.clock.advanceTime(MINUTE_MS);
    expect((await server.client.get('/candles?code=247540')).status).toBe(200);
  });
});

import * as fc from 'fast-check';
import { listWeekdays } from '@/dev/market/generateCandles';
import { decodeCandleSet } from '@/src/api/wire';
import { addDays, applyIncrement } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import { createCandle, createHistory, FRIDAY, MONDAY } from '@/test/server/testMarket';
import { FAULTS } from '@/test/upstream';

const server = setUpTestServer();

test('sends 330 daily, 310 weekly and all monthly candles', async () => {
  server.addStock('000660', { candles: createHistory(10_000, 2610) });
  await server.runIngestion();

  const { candles, incrementFrom, cursor } = await server.client.getSeries('000660');

  expect([candles.D, candles.W, candles.M].map(({ date }) => date.length)).toEqual([330, 310, 121]);
  expect(incrementFrom).toBeNull();
  expect(cursor.lastFinishedDate).toBe(FRIDAY);
});

test('gives each code its own outcome, in request order', async () => {
  server.addStock('000660', { yahooCandles: null });
  server.upstream.injectFault('dayChart', FAULTS.serverError, { target: '000660' });
  await server.runIngestion();

  expect(await server.client.getBatch('999999,247540,000660,005930')).toMatchObject([
    { code: '999999', status: 'failed', error: 'Unknown stock code 999999' },
    { code: '247540', status: 'ready' },
    { code: '000660', status: 'failed', error: expect.stringContaining('HTTP 500') },
    { code: '005930', status: 'ready' },
  ]);
});

test('reports a slow series as pending and keeps loading it', async () => {
  await server.runDueTasks();
  let resolveHistory;
  const history = new Promise((resolve) => (resolveHistory = resolve));
  const fetchHistory = jest.spyOn(server.context.quoteSource, 'fetchHistory');
  fetchHistory.mockReturnValue(history);

  const response = await server.client.get('/candles/batch?stocks=247540');
  resolveHistory([createCandle(FRIDAY, 10_000)]);

  expect(response.body).toEqual([{ code: '247540', status: 'pending' }]);
  expect(response.headers['cache-control']).toBe('no-store');
  expect((await server.client.getDailyColumns('247540')).date).toEqual([FRIDAY]);
  expect(fetchHistory.mock.calls).toMatchObject([[{ priority: 'client' }]]);
});

test('sends an increment from the last finished day of the client', async () => {
  await server.runIngestion();
  const { cursor } = await server.client.getSeries('005930');
  await server.ingestAt(MONDAY, '21:00');

  expect(await server.client.getSeries('005930', cursor)).toMatchObject({
    incrementFrom: FRIDAY,
    cursor: { revision: cursor.revision, lastFinishedDate: MONDAY },
    candles: {
      D: { date: [FRIDAY, MONDAY] },
      W: { date: [FRIDAY, MONDAY] },
      M: { date: [MONDAY] },
    },
  });
});

test.each([
  ['another revision', { revision: 'other' }],
  ['a date after the last stored day', { lastFinishedDate: MONDAY }],
  ['a date before the candles that are sent', { lastFinishedDate: '2025-06-02' }],
])('sends all candles to a client with %s', async (_, cursorFields) => {
  server.addStock('000660', { candles: createHistory(10_000, 400) });
  await server.runIngestion();
  const download = await server.client.getSeries('000660');

  const outcome = await server.client.getSeries('000660', { ...download.cursor, ...cursorFields });

  expect(outcome).toEqual(download);
});

test('compresses the response only for a client that accepts gzip', async () => {
  await server.runIngestion();
  const getBatch = (encoding) =>
    server.client.get('/candles/batch?stocks=005930').set('Accept-Encoding', encoding);

  const [gzipped, plain] = [await getBatch('gzip'), await getBatch('identity')];

  expect(gzipped.headers['content-encoding']).toBe('gzip');
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(plain.body).toEqual(gzipped.body);
});

test('any sequence of increments leaves the candles of a fresh download', async () => {
  const stock = server.addStock('000660', { candles: createHistory(10_000, 340) });
  await server.runIngestion();
  let outcome = await server.client.getSeries('000660');
  let deviceSet = decodeCandleSet(outcome.candles);
  const requestTimes = listWeekdays(20, addDays(FRIDAY, 28)).flatMap((date) =>
    ['10:00', '15:00', '21:00'].map((time) => ({ date, time })),
  );
  const steps = fc.sample(
    fc.record({ close: fc.integer({ min: 9000, max: 11_000 }), isRefreshed: fc.boolean() }),
    { seed: 1, numRuns: requestTimes.length },
  );

  for (const [index, { date, time }] of requestTimes.entries()) {
    const earlierCandles = stock.candles.filter((candle) => candle.date < date);
    stock.candles = [...earlierCandles, createCandle(date, steps[index].close)];
    await server.ingestAt(date, time);
    if (!steps[index].isRefreshed) continue;

    outcome = await server.client.getSeries('000660', outcome.cursor);
    expect(outcome.incrementFrom).not.toBeNull();
    deviceSet = applyIncrement(deviceSet, decodeCandleSet(outcome.candles), outcome.incrementFrom);
    expect(deviceSet).toEqual(decodeCandleSet((await server.client.getSeries('000660')).candles));
    expect(deviceSet.D).toEqual(stock.candles.slice(-330));
  }
});

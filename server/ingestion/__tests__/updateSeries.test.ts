import { decodeCandles } from '@/src/api/wire';
import { HOUR_MS } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import {
  createCandle,
  createHistory,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '@/test/server/testMarket';
import { FAULTS, SHORT_TIMEOUT_POLICY } from '@/test/upstream';
import { runTransaction } from '../../database/pool';
import { listCandles, saveSeries } from '../../repositories/series';

const CODE = '000660';
const server = setUpTestServer();

const listStoredCandles = (code = CODE) => listCandles(server.context.pool, code);
const listStoredCloses = async () => [
  ...new Set((await listStoredCandles()).map(({ close }) => close)),
];
const failPrimary = (fault = FAULTS.serverError) =>
  server.upstream.injectFault('dayChart', fault, { target: CODE });

describe('with a stored series', () => {
  let stock;
  let cursor;

  beforeEach(async () => {
    stock = server.addStock(CODE, { candles: createHistory(31_435), marketCap: 1e14 });
    await server.runIngestion();
    ({ cursor } = await server.client.getSeries(CODE));
  });

  test('fetches only the overlap and the new days', async () => {
    await server.ingestAt(MONDAY, '21:00');

    expect(await listStoredCandles()).toEqual(stock.candles);
    expect(server.upstream.getRequests('dayChart', CODE).slice(1)).toMatchObject([
      { parameters: { startDateTime: expect.stringMatching(/^20261023/) } },
    ]);
  });

  test('replaces the series when a close of 31,435 comes back as 31,355', async () => {
    stock.candles = createHistory(31_355);
    await server.ingestAt(MONDAY, '21:00');

    const outcome = await server.client.getSeries(CODE, cursor);

    expect(outcome.incrementFrom).toBeNull();
    expect(decodeCandles(outcome.candles.D)).toEqual(stock.candles);
  });

  test('changes the revision when only a volume is revised', async () => {
    stock.candles.at(-3).volume = 1234;
    await server.ingestAt(MONDAY, '21:00');

    const outcome = await server.client.getSeries(CODE, cursor);

    expect(outcome.incrementFrom).toBeNull();
    expect(decodeCandles(outcome.candles.D)).toEqual(stock.candles);
  });

  test.each([
    ['an empty array', { body: [] }],
    ['a redirect', FAULTS.redirect],
    ['an HTML page', FAULTS.blockPage],
    ['429', FAULTS.tooManyRequests],
  ])('keeps the history when the source answers with %s', async (_, fault) => {
    failPrimary(fault);
    await server.ingestAt(MONDAY, '21:00');

    expect(await listStoredCandles()).toEqual(createHistory(31_435));
    expect((await server.client.getSeries(CODE, cursor)).incrementFrom).toBe(FRIDAY);
    expect(server.upstream.getRequests('dayChart', CODE)).toHaveLength(2);
  });

  test('keeps the history when the source has lost the last days', async () => {
    server.advanceTo(MONDAY, '21:00');
    stock.candles = stock.candles.slice(0, -3);
    await server.runIngestion();

    expect(await listStoredCandles()).toEqual(createHistory(31_435));
  });

  test('keeps the candles of a code that times out, and goes on to the next', async () => {
    server.upstream.policies.naver = SHORT_TIMEOUT_POLICY;
    server.context = server.createContext();
    failPrimary('timeout');
    await server.ingestAt(MONDAY, '21:00');

    expect(await listStoredCandles()).toEqual(createHistory(31_435));
    expect((await listStoredCandles('005930')).at(-1)).toEqual(createCandle(MONDAY, 10_000));
    expect((await listStoredCandles('247540')).at(-1)).toEqual(createCandle(MONDAY, 10_000));
  });

  test('retries a failed series after two hours', async () => {
    failPrimary();
    await server.ingestAt(MONDAY, '21:00');
    server.upstream.clearFaults();

    await server.ingestAt(MONDAY, '22:59');
    expect((await listStoredCandles()).at(-1).date).toBe(FRIDAY);
    await server.ingestAt(MONDAY, '23:00');
    expect((await listStoredCandles()).at(-1).date).toBe(MONDAY);
  });

  test('retries a history that lacks the day of the last quoted trade', async () => {
    server.advanceTo(MONDAY, '21:00');
    await server.runDueTasks();
    const mondayCandle = stock.candles.pop();
    await server.runIngestion();

    stock.candles.push(mondayCandle);
    server.clock.advanceTime(2 * HOUR_MS);
    await server.runIngestion();

    expect(await listStoredCandles()).toEqual(stock.candles);
  });

  test('refuses an update that was prepared for an earlier revision', async () => {
    const update = {
      provider: 'primary',
      revision: 'earlier',
      baseRevision: 'earlier',
      checkedThrough: MONDAY,
      candles: [createCandle(MONDAY, 1)],
    };

    await expect(
      runTransaction(server.context.pool, (client) => saveSeries(client, CODE, update)),
    ).rejects.toThrow('no longer has revision earlier');
    expect(await listStoredCandles()).toEqual(stock.candles);
  });

  test('moves to Yahoo on the third trading day on which the Naver chart host fails', async () => {
    server.upstream.injectFault('dayChart', FAULTS.serverError);
    stock.yahooCandles = createHistory(31_400);
    const closesByNight = [];
    for (const date of [MONDAY, TUESDAY, WEDNESDAY, THURSDAY]) {
      stock.yahooCandles.push(createCandle(date, 31_400));
      await server.ingestAt(date, '21:00');
      closesByNight.push(await listStoredCloses());
    }

    expect(closesByNight).toEqual([[31_435], [31_435], [31_400], [31_400]]);
    expect(await listStoredCandles()).toEqual(stock.yahooCandles);
  });

  test('does not count server downtime as days on which Naver failed', async () => {
    for (const date of [MONDAY, TUESDAY, WEDNESDAY]) server.advanceTo(date, '21:00');
    failPrimary();
    await server.ingestAt(THURSDAY, '21:00');

    expect(server.upstream.getRequests('yahooChart')).toEqual([]);
  });
});

describe('with a history that comes back cut to 3,000 rows', () => {
  let stock;

  beforeEach(async () => {
    stock = server.addStock(CODE, { candles: createHistory(31_435, 3100) });
    await server.runIngestion();
  });

  test('appends the new day if the prices agree', async () => {
    stock.candles = createHistory(31_435, 2999);
    await server.ingestAt(MONDAY, '21:00');

    expect(await listStoredCandles()).toHaveLength(3101);
  });

  test('keeps the stored series if the prices differ', async () => {
    stock.candles = createHistory(31_355, 2999);
    await server.ingestAt(MONDAY, '21:00');

    expect(await listStoredCandles()).toEqual(createHistory(31_435, 3100));
  });
});

describe('without a stored series', () => {
  test.each([
    ['fails', FAULTS.serverError],
    ['answers with an empty array', { body: [] }],
  ])("stores Yahoo's closes on their Korean dates when Naver %s", async (_, fault) => {
    server.addStock(CODE, { yahooCandles: createHistory(9990) });
    failPrimary(fault);
    await server.runIngestion();

    expect(await listStoredCandles()).toEqual(createHistory(9990));
  });

  test("replaces Yahoo's series whole once Naver answers", async () => {
    const stock = server.addStock(CODE, { yahooCandles: createHistory() });
    stock.yahooCandles[0] = createCandle(stock.candles[0].date, 9990);
    failPrimary();
    await server.runIngestion();
    server.upstream.clearFaults();
    await server.ingestAt(MONDAY, '21:00');

    expect(await listStoredCandles()).toEqual(stock.candles);
  });

  test('serves an empty series for a stock that has never traded', async () => {
    server.addStock(CODE, { candles: [] });
    await server.runIngestion();

    expect(await server.client.getSeries(CODE)).toMatchObject({
      cursor: null,
      stock: { quote: null },
      candles: { D: { date: [] } },
    });
  });
});

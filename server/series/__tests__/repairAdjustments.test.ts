import { decodeCandles } from '@/src/api/wire';
import { analyzeStock } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import { createCandle, createHistory, MONDAY, TUESDAY } from '@/test/server/testMarket';
import { applyAdjustments, findMissedAdjustments } from '../repairAdjustments';

const LISTED_STOCK = { market: 'KOSPI', listed: true };

describe('findMissedAdjustments', () => {
  const createGap = (open, date = MONDAY) => [
    createCandle('2000-01-04', 600),
    createCandle(date, open),
  ];

  test.each([
    [359, 1],
    [360, 0],
    [1000, 0],
    [1001, 1],
  ])('a close of 600 and an open of %d give %d adjustments', (open, expectedCount) => {
    expect(findMissedAdjustments(LISTED_STOCK, createGap(open), new Map())).toHaveLength(
      expectedCount,
    );
  });

  test.each([
    ['in an ETF', { market: 'ETF', listed: true }, MONDAY],
    ['in a delisted stock', { market: 'KOSPI', listed: false }, MONDAY],
    ['before 2001', LISTED_STOCK, '2000-12-26'],
  ])('keeps a gap %s', (_, stock, date) => {
    expect(findMissedAdjustments(stock, createGap(60, date), new Map())).toEqual([]);
  });

  test('keeps a gap that a change stored in mid-session confirms', () => {
    const candles = [
      createCandle(MONDAY, 1000),
      createCandle(TUESDAY, 100, { open: 500, high: 500 }),
    ];

    expect(findMissedAdjustments(LISTED_STOCK, candles, new Map([[TUESDAY, -60]]))).toEqual([]);
  });
});

test('applyAdjustments compounds the ratios and divides the volumes', () => {
  const candles = [
    createCandle('2026-11-06', 1000),
    createCandle(MONDAY, 500),
    createCandle(TUESDAY, 100),
  ];

  const adjustments = findMissedAdjustments(LISTED_STOCK, candles, new Map());

  expect(applyAdjustments(candles, adjustments)).toEqual([
    createCandle('2026-11-06', 100, { volume: 10_000 }),
    createCandle(MONDAY, 100, { volume: 5000 }),
    createCandle(TUESDAY, 100),
  ]);
});

describe('through the API', () => {
  const server = setUpTestServer();

  describe('a stock closes at 293, then opens at 4,700 with a change of -10.65%', () => {
    let fridayCursor;

    beforeEach(async () => {
      const candles = createHistory(293, 600).map((candle) => ({ ...candle, high: 299, low: 287 }));
      const stock = server.addStock('007460', { candles });
      await server.runIngestion();
      fridayCursor = (await server.client.getSeries('007460')).cursor;
      stock.candles.push(createCandle(MONDAY, 4530, { open: 4700, high: 4700 }));
      stock.basePrice = 5070;
      await server.ingestAt(MONDAY, '21:00');
    });

    test('rescales the earlier prices, so that the stage is not greed', async () => {
      const { stock, candles } = await server.client.getSeries('007460');
      const [D, W, M] = [candles.D, candles.W, candles.M].map(decodeCandles);

      expect(stock.quote.changePct).toBe(-10.65);
      expect(candles.D.close.slice(-3)).toEqual([4700, 4700, 4530]);
      expect(analyzeStock('007460', { D, W, M }).combined).toBeLessThan(0);
    });

    test("replaces the client's candles, although the stored series was only appended to", async () => {
      const outcome = await server.client.getSeries('007460', fridayCursor);

      expect(outcome.incrementFrom).toBeNull();
      expect(outcome.cursor.revision).not.toBe(fridayCursor.revision);
    });

    test('stores the prices as the source gave them', async () => {
      const { rows } = await server.context.pool.query(
        "SELECT DISTINCT close FROM candles WHERE code = '007460' ORDER BY close",
      );

      expect(rows).toEqual([{ close: 293 }, { close: 4530 }]);
    });
  });

  test.each([
    ['a leveraged ETF that opens at 0.49 times its close', 'ETF', 10_000, 4900],
    ['a stock that falls from 82,300 to 800 before its delisting', 'KOSPI', 82_300, 800],
  ])('leaves %s as it is', async (_, market, closeBefore, closeAfter) => {
    const stock = server.addStock('000010', { market, candles: createHistory(closeBefore) });
    await server.runIngestion();
    stock.candles.push(createCandle(MONDAY, closeAfter));

    for (const [date, time] of [
      [MONDAY, '10:00'],
      [MONDAY, '21:00'],
      [TUESDAY, '21:00'],
    ]) {
      await server.ingestAt(date, time);
      expect(decodeCandles(await server.client.getDailyColumns('000010'))).toEqual(stock.candles);
    }
  });
});

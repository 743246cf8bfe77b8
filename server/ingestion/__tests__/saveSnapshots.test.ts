import { setUpTestServer } from '@/test/server/setUpTestServer';
import {
  createCandle,
  createHaltedCandle,
  FRIDAY,
  getSeoulInstant,
  MONDAY,
  TUESDAY,
} from '@/test/server/testMarket';

const server = setUpTestServer();
let stock;

const getQuote = async (code = stock.code) => (await server.client.getStock(code)).quote;
const FRIDAY_QUOTE = { close: 10_000, changePct: 25, date: FRIDAY, time: null, session: 'FINAL' };

beforeEach(async () => {
  stock = server.addStock('000660', { basePrice: 8000 });
  await server.runIngestion();
  stock.basePrice = undefined;
});

test('labels a quote with its session through the day', async () => {
  const quotes = [];
  for (const time of ['14:05', '17:10', '20:30']) {
    await server.ingestAt(MONDAY, time);
    quotes.push(await getQuote());
  }

  expect(quotes).toMatchObject([
    { date: MONDAY, time: '14:05', session: 'REGULAR' },
    { date: MONDAY, time: '17:10', session: 'AFTER_MARKET' },
    { date: MONDAY, time: null, session: 'FINAL' },
  ]);
});

test('dates a price between the regular session and the after-market at 15:30', async () => {
  server.advanceTo(MONDAY, '15:50');
  server.upstream.market.status = 'CLOSE';
  await server.runIngestion();

  expect(await getQuote()).toMatchObject({ date: MONDAY, time: '15:30', session: 'REGULAR' });
});

test('keeps the time of a regular session that is still open after 15:30', async () => {
  await server.ingestAt(MONDAY, '15:50');

  expect(await getQuote()).toMatchObject({ date: MONDAY, time: '15:50', session: 'REGULAR' });
});

test.each([
  ['14:05', { time: '14:05', session: 'REGULAR' }],
  ['17:10', { time: '15:30', session: 'REGULAR' }],
  ['20:30', { time: null, session: 'FINAL' }],
])('gives an ETF, which has no after-market, at %s the quote %j', async (time, expectedFields) => {
  server.addStock('069500', { market: 'ETF' });
  await server.ingestAt(MONDAY, time);

  expect(await getQuote('069500')).toMatchObject({ date: MONDAY, ...expectedFields });
});

describe.each(['-', '', 'N/A'])('"%s" for a number', (missingValue) => {
  test.each([
    [['closePriceRaw']],
    [['accumulatedTradingVolumeRaw']],
    [['openPriceRaw', 'highPriceRaw', 'lowPriceRaw']],
    [['compareToPreviousClosePriceRaw', 'fluctuationsRatio', 'fluctuationsRatioRaw']],
    [['marketValueRaw', 'marketValueFullRaw']],
  ])('keeps the earlier values of %j', async (fields) => {
    stock.candles.push(createCandle(MONDAY, 10_300, { open: 10_100, high: 10_400, low: 9900 }));
    await server.ingestAt(MONDAY, '10:00');
    const { candles } = await server.client.getSeries(stock.code);

    stock.rowOverrides = Object.fromEntries(fields.map((field) => [field, missingValue]));
    await server.ingestAt(MONDAY, '10:05');

    expect(await server.client.getSeries(stock.code)).toMatchObject({
      candles,
      stock: { marketCap: 1e12, quote: { close: 10_300, changePct: 3 } },
    });
  });
});

test('ignores a PREOPEN snapshot', async () => {
  server.advanceTo(MONDAY, '08:48');
  server.upstream.market.status = 'PREOPEN';
  await server.runIngestion();

  expect(server.upstream.getRequests('polling')).toHaveLength(2);
  expect(await getQuote()).toEqual(FRIDAY_QUOTE);
});

test('ignores a quote that the source updated on a day without trading', async () => {
  stock.rowOverrides = { localTradedAt: '2026-11-07T09:03:00+09:00' };
  server.clock.setTime(getSeoulInstant('2026-11-07', '09:10'));
  await server.runIngestion();

  expect(await getQuote()).toEqual(FRIDAY_QUOTE);
});

test('keeps the date of the last trade while a stock is halted', async () => {
  stock.status = 'halted';
  await server.ingestAt(MONDAY, '21:00');

  expect(await server.client.getStock(stock.code)).toMatchObject({
    halted: true,
    quote: FRIDAY_QUOTE,
  });
});

test('takes the quote of a stock that was already halted from its last traded candle', async () => {
  const candles = [createCandle('2026-11-05', 700), createHaltedCandle(FRIDAY, 700)];
  server.addStock('000010', { status: 'halted', candles });
  await server.ingestAt(MONDAY, '10:00');

  expect(await getQuote('000010')).toMatchObject({
    close: 700,
    changePct: null,
    date: '2026-11-05',
  });
});

test('finishes a mid-session quote from its candle when no later quote has a trade', async () => {
  await server.ingestAt(MONDAY, '10:00');
  stock.candles.splice(-1, 1, createCandle(MONDAY, 9500));
  stock.status = 'halted';
  await server.ingestAt(TUESDAY, '10:00');

  expect(await getQuote()).toMatchObject({
    close: 9500,
    changePct: null,
    date: MONDAY,
    session: 'FINAL',
  });
});

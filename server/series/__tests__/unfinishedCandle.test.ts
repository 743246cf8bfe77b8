import { decodeCandles } from '@/src/api/wire';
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
import { FAULTS } from '@/test/upstream';

const server = setUpTestServer();
let stock;

const getCandles = async () => decodeCandles(await server.client.getDailyColumns(stock.code));
const getLastDate = async () => (await getCandles()).at(-1).date;

beforeEach(async () => {
  stock = server.addStock('000660');
  await server.runIngestion();
});

test("appends today's quote after the last finished day", async () => {
  stock.candles.push(createCandle(MONDAY, 10_300, { open: 10_100, high: 10_400, low: 9900 }));
  await server.ingestAt(MONDAY, '14:05');

  expect(await getCandles()).toEqual(stock.candles);
  expect(await server.client.getSeries(stock.code)).toMatchObject({
    cursor: { lastFinishedDate: FRIDAY },
    stock: {
      quote: { close: 10_300, changePct: 3, date: MONDAY, time: '14:05', session: 'REGULAR' },
    },
  });
});

test('does not store the unfinished candle of a history fetched in mid-session', async () => {
  server.addStock('000010');
  await server.ingestAt(MONDAY, '19:59');

  const { rows } = await server.context.pool.query('SELECT max(date) AS date FROM candles');

  expect(rows).toEqual([{ date: FRIDAY }]);
  expect((await server.client.getDailyColumns('000010')).date.at(-1)).toBe(MONDAY);
});

test.each([
  [8999, FRIDAY],
  [9000, MONDAY],
  [11_000, MONDAY],
  [11_001, FRIDAY],
])('after a close of 10,000, a base price of %d ends the series on %s', async (basePrice, date) => {
  stock.basePrice = basePrice;
  await server.ingestAt(MONDAY, '10:00');

  expect(await getLastDate()).toBe(date);
});

test('shows no false fall from the morning to the night of a 30% bonus issue', async () => {
  stock.candles.push(createCandle(MONDAY, 7700));
  stock.basePrice = 7692;
  await server.ingestAt(MONDAY, '09:10');
  expect(await getCandles()).toEqual(createHistory(10_000));

  stock.candles = [...createHistory(7692), createCandle(MONDAY, 7700)];
  await server.ingestAt(MONDAY, '21:00');
  expect(await getCandles()).toEqual(stock.candles);
});

describe('after three days of server downtime', () => {
  beforeEach(() => {
    for (const date of [MONDAY, TUESDAY, WEDNESDAY]) server.advanceTo(date, '21:00');
    server.advanceTo(THURSDAY, '10:00');
  });

  test('a request fetches the missing days ahead of the job', async () => {
    await server.runDueTasks();

    expect(await server.client.getBody(`/candles?code=${stock.code}`)).toMatchObject(stock.candles);
  });

  test('the quote is not appended while the missing days cannot be fetched', async () => {
    server.upstream.injectFault('dayChart', FAULTS.serverError, { target: stock.code });
    await server.runIngestion();

    expect(await getLastDate()).toBe(FRIDAY);
    expect((await server.client.getStock(stock.code)).quote.date).toBe(THURSDAY);
  });

  test('the quote is not appended while the trading days are unknown', async () => {
    server.upstream.injectFault('dayChart', FAULTS.serverError);
    server.upstream.injectFault('yahooChart', FAULTS.serverError);
    await server.runIngestion();

    expect(await getLastDate()).toBe(FRIDAY);
    expect((await server.client.getStock(stock.code)).quote.date).toBe(THURSDAY);
  });
});

test('does not append a directory price, which has no open, high or low', async () => {
  server.upstream.injectFault('polling', FAULTS.serverError);
  await server.ingestAt(MONDAY, '10:00');

  expect(await getLastDate()).toBe(FRIDAY);
});

test('appends the quote on the day that a halt ends', async () => {
  stock.status = 'halted';
  await server.ingestAt(MONDAY, '21:00');
  stock.status = 'tradable';
  await server.ingestAt(TUESDAY, '10:00');

  expect((await getCandles()).slice(-2)).toMatchObject([{ date: FRIDAY }, { date: TUESDAY }]);
});

test('serves a stock on its first day, without a cursor', async () => {
  server.addStock('0200A0', { candles: [createCandle(MONDAY, 30_000)], basePrice: 15_000 });
  await server.ingestAt(MONDAY, '10:00');

  expect(await server.client.getSeries('0200A0')).toMatchObject({
    cursor: null,
    candles: { D: { date: [MONDAY] } },
  });
});

import { generateCandles } from '@/dev/market/generateCandles';
import { sectorsResponseSchema } from '@/src/api/wire';
import { analyzeStock, buildCandleSet } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import { createCandle, FRIDAY, MONDAY } from '@/test/server/testMarket';

const server = setUpTestServer();

function addBank(code, changePct, endDate = FRIDAY) {
  const candles = generateCandles({ seed: Number(code), candleCount: 600, endDate });
  const basePrice = Math.round(candles.at(-1).close / (1 + changePct / 100));
  return server.addStock(code, { sector: '은행', marketCap: 1e12, candles, basePrice });
}

const computeScore = ({ code, candles }) => analyzeStock(code, buildCandleSet(candles)).combined;
const getSectors = async () => sectorsResponseSchema.parse(await server.client.getBody('/sectors'));
const getBankSector = async () =>
  (await getSectors()).sectors.find(({ sector }) => sector === '은행');

test('averages the stocks that traded on the latest day and sums every market cap', async () => {
  const [first, second] = [addBank('000010', 2), addBank('000020', -5)];
  addBank('000030', 20, '2026-11-04');
  await server.runIngestion();

  expect(await getBankSector()).toEqual({
    sector: '은행',
    stockCount: 3,
    marketCap: 3e12,
    averageChangePct: -1.5,
    averageScore: expect.closeTo((computeScore(first) + computeScore(second)) / 2, 9),
  });
});

test('leaves out ETFs and stocks without a sector', async () => {
  server.addStock('069500', { market: 'ETF' });
  server.addStock('00088K', { sector: null });
  await server.runIngestion();

  expect(await getSectors()).toMatchObject({
    asOf: { date: FRIDAY, time: null, session: 'FINAL' },
    sectors: [{ sector: '기계', stockCount: 2 }],
  });
});

test('reads stored scores and loads no series', async () => {
  addBank('000010', 2);
  await server.runDueTasks();

  expect(await getBankSector()).toMatchObject({ averageChangePct: 2, averageScore: null });
  expect(server.upstream.getRequests('dayChart', '000010')).toEqual([]);
});

test("scores today's unfinished candle", async () => {
  const stock = addBank('000010', 2);
  await server.runIngestion();
  const fridayScore = computeScore(stock);
  stock.basePrice = undefined;
  stock.candles.push(createCandle(MONDAY, Math.round(stock.candles.at(-1).close * 1.25)));
  await server.ingestAt(MONDAY, '14:05');

  expect((await getSectors()).asOf).toEqual({ date: MONDAY, time: '14:05', session: 'REGULAR' });
  expect((await getBankSector()).averageScore).toBeCloseTo(computeScore(stock), 9);
  expect(computeScore(stock)).not.toBe(fridayScore);
});

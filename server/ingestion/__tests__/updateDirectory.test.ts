import { setUpTestServer } from '@/test/server/setUpTestServer';
import { HISTORY_LENGTH, MONDAY, TUESDAY, WEDNESDAY } from '@/test/server/testMarket';
import { FAULTS } from '@/test/upstream';
import { buildDirectoryRow } from '@/test/upstream/naverRows';

const server = setUpTestServer();
let stock;

const isListed = async () => (await server.client.getStock(stock.code)).listed;

async function ingestTwoTradingDays() {
  await server.ingestAt(MONDAY, '21:00');
  await server.ingestAt(TUESDAY, '21:00');
}

beforeEach(async () => {
  stock = server.addStock('000660', { nameKo: '옛이름' });
  await server.runIngestion();
});

test('lists a new preferred share that has no sector or English name', async () => {
  server.addStock('00088K', { sector: null, nameEn: null });
  await server.ingestAt(MONDAY, '09:10');

  expect(await server.client.getStocks('KOSPI')).toContainEqual(
    expect.objectContaining({ code: '00088K', sector: null, nameEn: null }),
  );
  expect((await server.client.getDailyColumns('00088K')).date).toHaveLength(HISTORY_LENGTH + 1);
});

test('follows a new name and a move to another market', async () => {
  Object.assign(stock, { nameKo: '새이름', market: 'KOSDAQ' });
  await server.ingestAt(MONDAY, '09:10');

  expect(await server.client.getStock(stock.code)).toMatchObject({
    nameKo: '새이름',
    market: 'KOSDAQ',
  });
});

test('keeps a sector that the source no longer gives', async () => {
  stock.sector = null;
  await server.ingestAt(MONDAY, '21:00');

  expect((await server.client.getStock(stock.code)).sector).toBe('기계');
});

test('delists a stock on the second trading day of its absence', async () => {
  stock.status = 'delisted';
  await server.ingestAt(MONDAY, '09:10');
  await server.ingestAt(MONDAY, '21:00');
  expect(await isListed()).toBe(true);

  await server.ingestAt(TUESDAY, '09:10');
  expect(await isListed()).toBe(false);
});

test('keeps the name and candles of a delisted stock, but not in lists or search', async () => {
  stock.status = 'delisted';
  await ingestTwoTradingDays();

  const outcome = await server.client.getSeries(stock.code);

  expect(outcome.stock).toMatchObject({ nameKo: '옛이름', listed: false });
  expect(outcome.candles.D.date).toHaveLength(HISTORY_LENGTH);
  expect(await server.client.getStocks('KOSPI')).toMatchObject([{ code: '005930' }]);
  expect(await server.client.getBody(`/search?q=${stock.code}`)).toEqual([]);
});

test('lists a delisted stock again when it reappears', async () => {
  stock.status = 'delisted';
  await ingestTwoTradingDays();
  stock.status = 'tradable';
  await server.ingestAt(WEDNESDAY, '09:10');

  expect(await isListed()).toBe(true);
});

test('requires the two absences to be consecutive', async () => {
  for (const [date, status] of [
    [MONDAY, 'delisted'],
    [TUESDAY, 'tradable'],
    [WEDNESDAY, 'delisted'],
  ]) {
    stock.status = status;
    await server.ingestAt(date, '21:00');
  }

  expect(await isListed()).toBe(true);
});

test('delists nothing when the confirmation fails', async () => {
  stock.status = 'delisted';
  server.upstream.injectFault('integration', FAULTS.serverError);
  await ingestTwoTradingDays();

  expect(await isListed()).toBe(true);
});

test('delists nothing when directory pages repeat and skip rows', async () => {
  const { market } = server.upstream;
  const row = buildDirectoryRow(market, market.findStock('005930'));
  const body = { stocks: [row, row], totalCount: 2, page: 1, pageSize: 100, marketStatus: 'CLOSE' };
  server.upstream.injectFault('directory', { body }, { target: 'KOSPI' });
  await ingestTwoTradingDays();

  expect(await isListed()).toBe(true);
  expect(server.upstream.getRequests('integration')).toEqual([]);
});

test('does not delist a stock that is missing from Yahoo', async () => {
  server.addStock('000010', { yahooCandles: null });
  server.upstream.injectFault('dayChart', FAULTS.serverError, { target: '000010' });
  await ingestTwoTradingDays();

  expect(server.upstream.getRequests('yahooChart', '000010')).not.toEqual([]);
  expect((await server.client.getStocks('KOSPI')).map(({ code }) => code)).toContain('000010');
});

import { setUpTestServer } from '@/test/server/setUpTestServer';
import { FRIDAY, MONDAY } from '@/test/server/testMarket';
import { FAULTS } from '@/test/upstream';

const server = setUpTestServer();

test('lists the stocks of one market by descending market cap', async () => {
  server.addStock('000010', { marketCap: null });
  server.addStock('00088K', { marketCap: 1e9 });
  server.addStock('0126Z0', { marketCap: 2e9 });
  server.addStock('069500', { market: 'ETF' });
  await server.runDueTasks();

  const stocks = await server.client.getStocks('KOSPI');

  expect(stocks.map(({ code }) => code)).toEqual(['005930', '0126Z0', '00088K', '000010']);
});

test("gives the exchange's change, which can differ from the ratio of two candles", async () => {
  server.upstream.market.findStock('005930').basePrice = 8000;
  await server.runIngestion();

  expect(await server.client.getStocks('KOSPI')).toEqual([
    {
      code: '005930',
      nameKo: '삼성전자',
      nameEn: 'Stock 005930',
      market: 'KOSPI',
      sector: '기계',
      marketCap: 1.7e15,
      listed: true,
      halted: false,
      quote: { close: 10_000, changePct: 25, date: FRIDAY, time: null, session: 'FINAL' },
    },
  ]);
});

test.each([
  '/stocks?market=KOSPI',
  '/search?q=a',
  '/sectors',
  '/candles?code=005930',
  '/candles/batch?stocks=005930',
])('%s answers 503 with Retry-After while the directory loads', async (path) => {
  const response = await server.client.get(path);

  expect(response.status).toBe(503);
  expect(response.headers).toMatchObject({ 'retry-after': '1', 'cache-control': 'no-store' });
  expect(response.body).toEqual({ error: 'The stock directory is still loading' });
});

test('answers 502 with the source and status when the first directory fetch fails', async () => {
  server.upstream.injectFault('directory', FAULTS.serverError);
  await server.runDueTasks();

  const response = await server.client.get('/stocks?market=KOSPI');

  expect(response.status).toBe(502);
  expect(response.body.error).toMatch(/naver.*500/i);
});

test('serves the directory without sectors and English names', async () => {
  server.upstream.injectFault('industries', FAULTS.serverError);
  server.upstream.injectFault('krxMaster', FAULTS.logout);
  await server.runDueTasks();

  expect(await server.client.getStocks('KOSPI')).toMatchObject([{ sector: null, nameEn: null }]);
});

test.each([
  '/stocks?market=KOSPI',
  '/search?q=005930',
  '/sectors',
  '/candles?code=005930',
  '/candles/batch?stocks=005930',
])('%s answers 304 to its ETag until the data changes', async (path) => {
  await server.runIngestion();
  const { headers } = await server.client.get(path);
  const getRevalidationStatus = async () =>
    (await server.client.get(path).set('If-None-Match', headers.etag)).status;

  expect(headers['cache-control']).toBe('public, max-age=0, s-maxage=30');
  expect(await getRevalidationStatus()).toBe(304);
  await server.ingestAt(MONDAY, '10:00');
  expect(await getRevalidationStatus()).toBe(200);
});

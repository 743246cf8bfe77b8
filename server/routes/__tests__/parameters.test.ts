import { setUpTestServer } from '@/test/server/setUpTestServer';

const server = setUpTestServer();

test.each([
  ['/stocks?market=KOSPI', 'KOSPI', ['kospi', ' Kospi ', 'ＫＯＳＰＩ']],
  ['/candles?code=0126Z0', '0126Z0', ['0126z0', 'A0126Z0', '0126Z0.KS', '0126Z0&tf=&from=']],
  ['/candles?code=005930&tf=W', 'W', ['w', ' W']],
  [
    '/candles?code=005930&from=2026-11-02',
    '2026-11-02',
    ['20261102', '2026.11.02', '2026/11/2', '2026. 11. 2.', '2026년 11월 2일'],
  ],
  ['/candles/batch?stocks=005930,0126Z0', '005930,0126Z0', ['005930, 0126z0', '005930,0126Z0,']],
])('%s has the same result however it is typed', async (path, cleanText, spellings) => {
  server.addStock('0126Z0');
  await server.runIngestion();
  const expectedBody = await server.client.getBody(path);

  for (const spelling of spellings) {
    const typedPath = encodeURI(path.replace(cleanText, spelling));
    expect(await server.client.getBody(typedPath)).toEqual(expectedBody);
  }
});

test.each([
  ['/stocks', '"market" must be one of KOSPI, KOSDAQ, ETF'],
  ['/stocks?market=NYSE', '"market" must be one of'],
  ['/stocks?market[a]=KOSPI', '"market" must be one of'],
  ["/stocks?market=KOSPI'%20OR%201=1--", '"market" must be one of'],
  ['/stocks?market=KOSPI&market=ETF', '"market" must be given once'],
  ['/candles', '"code" is required'],
  ['/candles?code=5930', '"code" must be a six-character code'],
  ['/candles?code=%E0%A4%A', '"code" must be a six-character code'],
  ['/candles?code=005930%00', '"code" must not contain a NUL character'],
  ['/candles?code=005930&tf=Y', '"tf" must be one of D, W, M'],
  ['/candles?code=005930&from=01/10/2025', '"from" must be a four-digit year, a month and a day'],
  ['/candles?code=005930&from=25.01.10', '"from" must be a four-digit year'],
  ['/candles?code=005930&from=2025111', '"from" must be a four-digit year'],
  ['/candles?code=005930&from=2025-02-30', '"from" is 2025-02-30, which is not a calendar date'],
  ['/candles/batch?stocks=,', '"stocks" is required'],
  ['/candles/batch?stocks=005930,samsung', '"stocks" item 2 must be'],
  ['/candles/batch?stocks=005930:ab12', '"stocks" item 1 must be'],
  ['/candles/batch?stocks=005930:ab12:2026-13-01', '"stocks" item 1 must be'],
  ['/search?q=%20', '"q" is required'],
  ['/search?q=a%00', '"q" must not contain a NUL character'],
  [`/search?q=${'a'.repeat(101)}`, '"q" must have at most 100 characters'],
])('%s gets a 400 that names the cause', async (path, expectedCause) => {
  const { status, body } = await server.client.get(path);

  expect(status).toBe(400);
  expect(body).toEqual({ error: expect.stringContaining(expectedCause) });
});

test('accepts a batch of 50 stocks and answers 413 to one of 51', async () => {
  await server.runIngestion();
  const formatStocks = (count) => Array(count).fill('005930').join(',');

  expect(await server.client.getBatch(formatStocks(50))).toHaveLength(50);
  await server.client
    .get(`/candles/batch?stocks=${formatStocks(51)}`)
    .expect(413, { error: 'Parameter "stocks" has 51 stocks; the limit is 50' });
});

test('answers 431 to a URL over 16 KB', async () => {
  expect((await server.client.get(`/search?q=${'a'.repeat(17_000)}`)).status).toBe(431);
});

test.each(['/unknown', '/%E0%A4%A'])('answers 404 in JSON for %s', async (path) => {
  const { status, body } = await server.client.get(path);

  expect({ status, body }).toEqual({ status: 404, body: { error: 'Unknown method or path' } });
});

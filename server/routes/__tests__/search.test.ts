import { setUpTestServer } from '@/test/server/setUpTestServer';
import { HISTORY_LENGTH, MONDAY } from '@/test/server/testMarket';
import { waitUntil } from '@/test/server/waitUntil';
import { FAULTS } from '@/test/upstream';

const server = setUpTestServer();

const requestSearch = (query) => server.client.get('/search').query({ q: query });
const searchCodes = async (query) => (await requestSearch(query)).body.map(({ code }) => code);

beforeEach(async () => {
  server.addStock('0126Z0', { nameKo: '삼성에피스홀딩스' });
  server.addStock('00088K', { nameKo: '한화3우B' });
  await server.runDueTasks();
});

test.each([
  ['삼성', ['005930', '0126Z0']],
  ['ㅅㅅㅈㅈ', ['005930']],
  [' 0126z0 ', ['0126Z0']],
  ['00088K', ['00088K']],
])('finds "%s" in the directory without a live lookup', async (query, expectedCodes) => {
  expect(await searchCodes(query)).toEqual(expectedCodes);
  expect(server.upstream.getRequests('autocomplete')).toEqual([]);
});

test('finds a renamed stock by its new name', async () => {
  await searchCodes('한화');
  server.upstream.market.findStock('00088K').nameKo = '푸른물산';
  await server.ingestAt(MONDAY, '09:10');

  expect(await searchCodes('ㅍㄹㅁㅅ')).toEqual(['00088K']);
});

test('adds a stock that the live lookup finds to the directory', async () => {
  server.addStock('0200A0', { nameKo: '새내기로봇', market: 'KOSDAQ' });

  const { body } = await requestSearch('새내기');

  expect(body).toMatchObject([{ code: '0200A0', listed: true, quote: { close: 10_000 } }]);
  expect(await server.client.getStocks('KOSDAQ')).toContainEqual(body[0]);
  expect(await searchCodes('ㅅㄴㄱㄹㅂ')).toEqual(['0200A0']);
  expect((await server.client.getDailyColumns('0200A0')).date).toHaveLength(HISTORY_LENGTH);
});

test('a live lookup that finds a stored stock takes one request', async () => {
  server.upstream.market.findStock('00088K').nameKo = '푸른물산';
  server.upstream.requests.length = 0;

  expect(await searchCodes('푸른물산')).toEqual(['00088K']);
  expect(server.upstream.requests).toMatchObject([{ route: 'autocomplete' }]);
});

test('returns a found stock whose quote failed', async () => {
  server.addStock('0200A0', { nameKo: '새내기로봇', market: 'KOSDAQ' });
  server.upstream.injectFault('polling', FAULTS.serverError);

  expect((await requestSearch('새내기')).body).toMatchObject([{ code: '0200A0', quote: null }]);
});

test('looks a repeated miss up once', async () => {
  const results = await Promise.all([searchCodes('없는회사'), searchCodes('없는회사')]);

  expect(results).toEqual([[], []]);
  expect(server.upstream.getRequests('autocomplete')).toHaveLength(1);
});

test('answers 502 when the live lookup fails, and tries again on the next request', async () => {
  server.upstream.injectFault('autocomplete', FAULTS.serverError);
  expect((await requestSearch('없는회사')).status).toBe(502);

  server.upstream.clearFaults();
  expect((await requestSearch('없는회사')).status).toBe(200);
});

test('answers 429 while 20 live lookups are running', async () => {
  let resolveLookups;
  const lookupResult = new Promise((resolve) => (resolveLookups = resolve));
  const searchStocks = jest.spyOn(server.context.quoteSource, 'searchStocks');
  searchStocks.mockReturnValue(lookupResult);
  const searches = Array.from({ length: 20 }, (_, index) => searchCodes(`없는회사${index}`));
  await waitUntil(() => searchStocks.mock.calls.length === 20);

  const { status } = await requestSearch('없는회사');
  resolveLookups([]);
  await Promise.all(searches);

  expect(status).toBe(429);
  expect((await requestSearch('없는회사')).status).toBe(200);
});

test.each(["'; DROP TABLE stocks; --", '%', '\\', '&target=index#'])(
  'treats %s as text',
  async (query) => {
    expect(await searchCodes(query)).toEqual([]);
    expect(server.upstream.getRequests('autocomplete')).toMatchObject([
      { parameters: { q: query } },
    ]);
    expect(await searchCodes('삼성전자')).toEqual(['005930']);
  },
);

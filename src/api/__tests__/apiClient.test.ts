import { generateCandles } from '@/dev/market/generateCandles';
import { resampleCandles } from '@/src/domain';
import { FakeBackend } from '@/test/FakeBackend';
import { createApiClient } from '../apiClient';

const CANDLES = generateCandles({ seed: 1, candleCount: 30, endDate: '2027-01-07' });

let backend;
let client;

beforeEach(() => {
  jest.useFakeTimers();
  backend = new FakeBackend();
  client = createApiClient(backend);
});
afterEach(() => jest.useRealTimers());

async function measureSecondsUntilRejection(request) {
  const startTime = Date.now();
  await Promise.all([expect(request).rejects.toThrow(), jest.runAllTimersAsync()]);
  return Math.round((Date.now() - startTime) / 1_000);
}

it('returns search results, sectors and candles', async () => {
  const stock = backend.setStock({ code: '0126Z0', nameKo: '가람전자' }, CANDLES);
  expect(await client.searchStocks('가람')).toEqual([stock]);
  expect(await client.fetchSectors()).toEqual(backend.sectors);
  expect(await client.fetchCandles('0126Z0', 'W')).toEqual(resampleCandles(CANDLES, 'W'));
});

it.each(['<html>', '[null]', '[7]', JSON.stringify([{ ...CANDLES[0], close: '1' }])])(
  'rejects the candle body %s',
  async (body) => {
    backend.overrideResponse = () => ({ status: 200, body });
    await expect(client.fetchCandles('0126Z0', 'D')).rejects.toThrow('Expected an array of');
  },
);

it('times out after 10 s and retries once', async () => {
  backend.holdResponses();
  expect(await measureSecondsUntilRejection(client.fetchSectors())).toBe(20);
  expect(backend.requests).toHaveLength(2);
});

it.each([
  [404, 1],
  [429, 1],
  [502, 2],
])('answers status %i with %i requests in total', async (status, requestCount) => {
  backend.overrideResponse = () => ({ status, body: '{}' });
  await measureSecondsUntilRejection(client.fetchStocks('ETF', { waitsForDirectory: true }));
  expect(backend.requests).toHaveLength(requestCount);
});

it.each([
  ['0', 30],
  ['2', 60],
  ['3600', 90],
])('waits for a directory with Retry-After %s for %i s', async (retryAfter, expectedSeconds) => {
  backend.overrideResponse = () => ({
    status: 503,
    body: '{}',
    headers: { 'retry-after': retryAfter },
  });
  const request = client.fetchStocks('ETF', { waitsForDirectory: true });
  expect(await measureSecondsUntilRejection(request)).toBe(expectedSeconds);
});

it('does not retry an aborted request', async () => {
  const controller = new AbortController();
  backend.holdResponses();
  setTimeout(() => controller.abort(), 100);
  await measureSecondsUntilRejection(client.searchStocks('가', controller.signal));
  expect(backend.requests).toHaveLength(1);
});

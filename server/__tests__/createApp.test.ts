import { MINUTE_MS } from '@/src/domain';
import { setUpTestServer, silentLogger } from '@/test/server/setUpTestServer';
import { reserveTestDatabase } from '@/test/server/testDatabase';
import { FRIDAY } from '@/test/server/testMarket';
import { createPool } from '../database/pool';

const server = setUpTestServer();

describe('rate limit', () => {
  async function getStatuses(trustedProxyCount, forwardedAddresses) {
    const limits = { requestsPerMinute: 2, trustedProxyCount };
    const client = await server.startApp({ ...server.context, limits });
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await client.get('/health').set('X-Forwarded-For', address)).status);
    }
    return statuses;
  }

  test('answers 429 with the limit and Retry-After', async () => {
    const limits = { requestsPerMinute: 1, trustedProxyCount: 0 };
    const client = await server.startApp({ ...server.context, limits });
    await client.get('/health');

    const { status, body, headers } = await client.get('/health');

    expect(status).toBe(429);
    expect(body).toEqual({ error: 'More than 1 requests in a minute' });
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(await getStatuses(0, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([200, 200, 429]);
  });

  test('counts each client behind a trusted proxy', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'];

    expect(await getStatuses(1, addresses)).toEqual([200, 200, 200, 429]);
  });
});

test('/health reports the age of the data', async () => {
  await server.runDueTasks();
  server.clock.advanceTime(2 * MINUTE_MS);

  expect(await server.client.getBody('/health')).toMatchObject({
    database: 'up',
    latestTradingDay: FRIDAY,
    quoteAgeSeconds: 120,
    listedStockCount: 2,
    outdatedSeriesCount: 2,
  });
});

test.each([
  ['/health', 503, { database: 'down', error: 'The database is unavailable' }],
  ['/stocks?market=KOSPI', 500, { error: 'Internal server error' }],
  ['/candles/batch?stocks=005930', 500, { error: 'Internal server error' }],
])('%s reveals nothing about an unavailable database', async (path, status, body) => {
  const pool = createPool(reserveTestDatabase().url, silentLogger);
  const client = await server.startApp({ ...server.context, pool });

  const response = await client.get(path);

  expect(response.status).toBe(status);
  expect(response.body).toEqual(body);
});

import { MINUTE_MS } from '@/src/domain';
import { setUpTestServer } from '@/test/server/setUpTestServer';
import { getSeoulInstant, MONDAY, THURSDAY } from '@/test/server/testMarket';
import { FAULTS } from '@/test/upstream';
import { runWithIngestionLock } from '../../repositories/ingestionLock';
import { runIngestion } from '../runIngestion';

const server = setUpTestServer();

/** Returns the routes that were requested since the previous call. */
function takeRequestedRoutes() {
  return [...new Set(server.upstream.requests.splice(0).map(({ route }) => route))];
}

async function getTaskError(name) {
  const { tasks } = await server.client.getBody('/health');
  return tasks.find((task) => task.name === name).error;
}

test('follows the schedule of a trading day', async () => {
  server.clock.setTime(getSeoulInstant(MONDAY, '07:00'));
  await server.runIngestion();
  takeRequestedRoutes();
  const expectedRoutesByTime = {
    '08:59': [],
    '09:00': ['dayChart', 'polling'],
    '09:02': [],
    '09:03': ['polling'],
    '09:05': ['dayChart', 'directory', 'polling'],
    '20:00': ['polling'],
    '20:29': [],
    '20:30': ['dayChart', 'directory', 'polling', 'industries', 'industryMembers', 'etfList'],
    '23:59': [],
  };

  const routesByTime = {};
  for (const time of Object.keys(expectedRoutesByTime)) {
    await server.ingestAt(MONDAY, time);
    routesByTime[time] = takeRequestedRoutes();
  }

  expect(routesByTime).toEqual(expectedRoutesByTime);
});

test('neither polls quotes nor updates series on a weekday without trading', async () => {
  await server.runIngestion();
  takeRequestedRoutes();

  for (const time of ['09:05', '10:00', '11:00', '21:00']) {
    server.clock.setTime(getSeoulInstant(MONDAY, time));
    await server.runIngestion();
  }

  // One poll follows each of the two directory updates.
  expect(server.upstream.getRequests('polling')).toHaveLength(2);
  expect(server.upstream.getRequests('dayChart', '247540')).toEqual([]);
});

test('fetches English names weekly', async () => {
  await server.runIngestion();
  takeRequestedRoutes();

  await server.ingestAt(THURSDAY, '21:00');
  expect(takeRequestedRoutes()).not.toContain('krxMaster');
  await server.ingestAt('2026-11-13', '21:00');
  expect(takeRequestedRoutes()).toContain('krxMaster');
});

test('runs the remaining tasks once a failed first directory fetch succeeds', async () => {
  server.upstream.injectFault('directory', FAULTS.serverError);
  await server.runIngestion();
  server.upstream.clearFaults();
  server.clock.advanceTime(3 * MINUTE_MS);
  await server.runIngestion();

  expect(await server.client.getStocks('KOSPI')).toMatchObject([
    { sector: '기계', nameEn: 'Stock 005930' },
  ]);
});

test('a task that takes longer to fail than its retry delay does not block the others', async () => {
  await server.runIngestion();
  jest.spyOn(server.context.quoteSource, 'fetchDirectory').mockImplementation(async () => {
    server.clock.advanceTime(4 * MINUTE_MS);
    throw new Error('timeout');
  });

  await server.ingestAt(MONDAY, '21:00');

  expect((await server.client.getStock('005930')).quote.date).toBe(MONDAY);
});

test('does nothing while another process holds the lock', async () => {
  await runWithIngestionLock(server.createContext().pool, () => server.runIngestion());
  expect(server.upstream.requests).toEqual([]);

  await server.runIngestion();
  expect(server.upstream.requests).not.toEqual([]);
});

test.each([
  ['englishNames', 'krxMaster', 'logout', /krx.*400/i],
  ['englishNames', 'krxMaster', 'blockPage', /krx.*200/i],
  ['directory', 'directory', 'redirect', /naver.*302/i],
  ['directory', 'directory', 'blockPage', /naver.*200/i],
  ['sectors', 'industries', 'redirect', /naver.*302/i],
  ['quotes', 'polling', 'tooManyRequests', /naver.*429/i],
])('%s survives the %s fault "%s" with one request', async (task, route, fault, expectedError) => {
  await server.runIngestion();
  takeRequestedRoutes();
  server.upstream.injectFault(route, FAULTS[fault]);

  await server.ingestAt('2026-11-13', '21:00');
  await server.ingestAt('2026-11-13', '21:01');

  expect(await getTaskError(task)).toMatch(expectedError);
  expect(server.upstream.getRequests(route)).toHaveLength(1);
  expect(await server.client.getStocks('KOSPI')).toMatchObject([
    { nameEn: 'Stock 005930', sector: '기계', quote: { close: 10_000 } },
  ]);
});

test('a restarted server keeps the cooldown of a source that blocked it', async () => {
  server.upstream.injectFault('polling', FAULTS.tooManyRequests, { count: 1 });
  await server.runIngestion();

  server.clock.advanceTime(10 * MINUTE_MS);
  await runIngestion(server.createContext());
  expect(server.upstream.getRequests('polling')).toHaveLength(1);

  server.clock.advanceTime(6 * MINUTE_MS);
  await runIngestion(server.createContext());
  expect(await getTaskError('quotes')).toBeNull();
});

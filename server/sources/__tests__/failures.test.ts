import { DAY_MS, MINUTE_MS } from '@/src/domain';
import { FAULTS, SHORT_TIMEOUT_POLICY } from '@/test/upstream';
import { createLiveQuoteSource } from '..';
import { buildHistoryRequest, CANDLES, setUpSourceFixture } from './sourceFixture';

const fixture = setUpSourceFixture();

/** For each route, the name of its source and a call that requests it. */
const ROUTE_CALLS = {
  directory: ['Naver stocks', (source) => source.fetchDirectory()],
  industries: ['Naver stocks', (source) => source.fetchSectors()],
  integration: ['Naver stocks', (source) => source.fetchIsListed('005930')],
  dayChart: ['Naver chart', (source) => source.fetchHistory(buildHistoryRequest())],
  polling: ['Naver polling', (source) => source.fetchSnapshots(['005930'])],
  autocomplete: ['Naver search', (source) => source.searchStocks('삼성', new Map())],
  yahooChart: [
    'Yahoo',
    (source) => source.fetchHistory(buildHistoryRequest({ provider: 'fallback' })),
  ],
  krxMaster: ['KRX', (source) => source.fetchEnglishNames()],
};

function callRoute(route, source = fixture.source) {
  return ROUTE_CALLS[route][1](source);
}

function advanceClock(durationMs) {
  fixture.now = new Date(fixture.now.getTime() + durationMs);
}

describe.each(Object.keys(ROUTE_CALLS))('%s', (route) => {
  test.each(['logout', 'redirect', 'blockPage', 'forbidden', 'tooManyRequests'])(
    '%s names the source and status after one request',
    async (faultName) => {
      fixture.upstream.injectFault(route, FAULTS[faultName]);
      await expect(callRoute(route)).rejects.toThrow(
        `${ROUTE_CALLS[route][0]} failed with HTTP ${FAULTS[faultName].status}`,
      );
      expect(fixture.upstream.requests).toHaveLength(1);
    },
  );

  test.each(['', '{"stocks": [', '{}'])('the body %j is a failure', async (body) => {
    fixture.upstream.injectFault(route, { body });
    await expect(callRoute(route)).rejects.toMatchObject({ name: 'SourceError', status: 200 });
  });

  test("a request has the app's User-Agent and no Origin", async () => {
    await callRoute(route);
    const [{ headers }] = fixture.upstream.requests;
    expect(headers['user-agent']).toMatch(/^Mozilla\/5\.0 \(compatible; pyojeong\/[\d.]+\)$/);
    expect(headers.origin).toBeUndefined();
  });
});

describe('retries', () => {
  test.each([FAULTS.serverError, 'disconnect'])('recover from %j twice', async (fault) => {
    fixture.upstream.injectFault('dayChart', fault, { count: 2 });
    expect(await callRoute('dayChart')).toEqual(CANDLES);
  });

  test('end after the third request', async () => {
    fixture.upstream.injectFault('dayChart', FAULTS.serverError);
    await expect(callRoute('dayChart')).rejects.toMatchObject({ status: 500 });
    expect(fixture.upstream.requests).toHaveLength(3);
  });

  test('recover from a timeout', async () => {
    const policies = { naver: SHORT_TIMEOUT_POLICY };
    const source = createLiveQuoteSource({ ...fixture.options, policies });
    fixture.upstream.injectFault('dayChart', 'timeout', { count: 1 });
    expect(await callRoute('dayChart', source)).toEqual(CANDLES);
  });
});

test('a code that times out gets no candles of another code and stops no later request', async () => {
  const naver = { ...SHORT_TIMEOUT_POLICY, retryCount: 0 };
  const source = createLiveQuoteSource({ ...fixture.options, policies: { naver } });
  fixture.upstream.injectFault('dayChart', 'timeout', { target: '100000' });
  expect(await callRoute('dayChart', source)).toEqual(CANDLES);
  await expect(source.fetchHistory(buildHistoryRequest({ code: '100000' }))).rejects.toThrow(
    'Naver chart failed: timeout',
  );
  expect(await callRoute('dayChart', source)).toEqual(CANDLES);
});

describe('the cooldown', () => {
  async function failRoute(route, faultName) {
    fixture.upstream.injectFault(route, FAULTS[faultName]);
    await expect(callRoute(route)).rejects.toMatchObject({ status: FAULTS[faultName].status });
    fixture.upstream.clearFaults();
    fixture.upstream.requests.length = 0;
  }

  test.each([
    ['dayChart', 'tooManyRequests', 15 * MINUTE_MS],
    ['dayChart', 'forbidden', 15 * MINUTE_MS],
    ['dayChart', 'blockPage', 15 * MINUTE_MS],
    ['yahooChart', 'tooManyRequests', 15 * MINUTE_MS],
    ['krxMaster', 'blockPage', DAY_MS],
    ['krxMaster', 'logout', DAY_MS],
    ['krxMaster', 'serverError', DAY_MS],
  ])('of %s after %s lasts %i ms', async (route, faultName, durationMs) => {
    await failRoute(route, faultName);
    advanceClock(durationMs - 1);
    await expect(callRoute(route)).rejects.toThrow('in cooldown');
    expect(fixture.upstream.requests).toEqual([]);
    advanceClock(1);
    await expect(callRoute(route)).resolves.toBeDefined();
  });

  test('survives a restart', async () => {
    await failRoute('dayChart', 'tooManyRequests');
    await expect(callRoute('dayChart', createLiveQuoteSource(fixture.options))).rejects.toThrow(
      'in cooldown until 2027-01-07T12:15:00.000Z',
    );
    expect(fixture.upstream.requests).toEqual([]);
  });

  test('of the search host does not stop ingestion', async () => {
    await failRoute('autocomplete', 'forbidden');
    expect(await callRoute('dayChart')).toEqual(CANDLES);
  });
});

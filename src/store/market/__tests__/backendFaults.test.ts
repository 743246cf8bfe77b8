import {
  createCandles,
  createMarket,
  launchApp,
  loadApp,
  runUntilIdle,
} from '../../__tests__/storeHarness';

describe.each([
  ['is unreachable', (backend) => (backend.isOffline = true)],
  ['times out', (backend) => backend.holdResponses()],
  ...[
    ['returns HTML', { status: 200, body: '<html>Wi-Fi login</html>' }],
    ['returns truncated JSON', { status: 200, body: '[{"status":"ready","code":"10' }],
    ['returns another shape', { status: 200, body: '[{"code":1}]' }],
    ['returns 500', { status: 500, body: '{"error":"Internal error"}' }],
    ['returns 503', { status: 503, body: '{"error":"Loading"}' }],
  ].map(([name, response]) => [name, (backend) => (backend.overrideResponse = () => response)]),
])('a backend that %s', (_, breakBackend) => {
  it('leaves the cached badges in colour under the offline flag', async () => {
    const { services, backend } = createMarket(3);
    const { badgesByCode, codesByMarket } = (await launchApp(services)).state;
    breakBackend(backend);
    const { state } = await launchApp(services);
    expect(state).toMatchObject({ badgesByCode, codesByMarket, isOffline: true });
    expect(state.failedCodes).toEqual({});
    expect(state.refreshFailure).toEqual({ cause: 'unreachable' });
  });

  it('ends a first launch without a list', async () => {
    const { services, backend } = createMarket(3);
    breakBackend(backend);
    const { state } = await launchApp(services);
    expect(state).toMatchObject({
      codesByMarket: { KOSPI: null },
      isOffline: true,
      refreshProgress: null,
    });
  });
});

it('greys only the failed stocks, with one failure for each refresh', async () => {
  const { services, backend, codes } = createMarket(20);
  backend.failingCodes.add(codes[0]).add(codes[15]);
  const app = await launchApp(services);
  const { refreshFailure } = app.state;
  await app.showRows(codes);
  expect(Object.keys(app.state.failedCodes)).toEqual([codes[0], codes[15]]);
  expect(app.state.isOffline).toBe(false);
  expect(app.state.refreshFailure).toBe(refreshFailure);

  await app.refreshData();
  expect(app.state.refreshFailure).toEqual({ cause: 'someStocksFailed' });
  expect(app.state.refreshFailure).not.toBe(refreshFailure);
});

it('retries a failed stock when it is opened', async () => {
  const { services, backend, codes } = createMarket(1);
  backend.failingCodes.add(codes[0]);
  const app = await launchApp(services);
  await expect(app.state.fetchCurrentCandles(codes[0])).rejects.toThrow(codes[0]);
  backend.failingCodes.clear();
  expect((await app.state.fetchCurrentCandles(codes[0])).D).toEqual(createCandles());
  expect(app.state.failedCodes).toEqual({});
});

it('does not wait for the timeout of every queued batch', async () => {
  const { services, backend, codes } = createMarket(100);
  const app = await loadApp(services);
  backend.holdResponses();
  app.state.setVisibleCodes(codes);
  void app.state.refreshData();
  await jest.advanceTimersByTimeAsync(20_100);
  expect(app.state).toMatchObject({ isOffline: true, refreshProgress: null });
});

it('ignores the quote in a list that arrives after a newer batch', async () => {
  const { services, backend, codes } = createMarket(1);
  const app = await loadApp(services);
  backend.holdResponses(({ path }) => path === '/stocks');
  const refresh = app.state.refreshData();
  await jest.advanceTimersByTimeAsync(100);
  const newerStock = backend.setStock({ code: codes[0] }, createCandles(2));
  await app.state.fetchCurrentCandles(codes[0]);
  backend.releaseResponses();
  await runUntilIdle(refresh);
  expect(app.state.stocksByCode[codes[0]]).toEqual(newerStock);
});

it('ignores a batch that arrives after its retry', async () => {
  const { services, backend, codes } = createMarket(1);
  const app = await loadApp(services);
  backend.holdResponses(() => backend.requests.length === 1);
  const request = app.state.fetchCurrentCandles(codes[0]);
  await jest.advanceTimersByTimeAsync(100);
  backend.setStock({ code: codes[0] }, createCandles(2));
  await runUntilIdle(request);
  await runUntilIdle(backend.releaseResponses());
  expect((await app.state.readCachedCandles(codes[0])).D).toEqual(createCandles(2));
});

it('fetches a list that an interrupted refresh skipped when its tab opens', async () => {
  const { services, backend } = createMarket(1);
  backend.holdResponses(({ path }) => path === '/candles/batch');
  const app = await launchApp(services);
  expect(app.state.codesByMarket.ETF).toBeNull();
  await runUntilIdle(app.state.setVisibleMarket('ETF'));
  expect(app.state.codesByMarket.ETF).toEqual([]);
});

it('goes offline with the connection and refreshes when it returns', async () => {
  const { services, codes } = createMarket(1);
  const app = await loadApp(services);
  app.connectivity.setConnected(false);
  expect(app.state.isOffline).toBe(true);
  await runUntilIdle(app.connectivity.setConnected(true));
  expect(app.state.isOffline).toBe(false);
  expect(Object.keys(app.state.badgesByCode)).toEqual(codes);
});

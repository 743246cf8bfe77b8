import { analyzeStock, buildCandleSet, DAY_MS, rankRationale } from '@/src/domain';
import {
  createCandles,
  createMarket,
  launchApp,
  loadApp,
  runUntilIdle,
  TODAY,
} from '../../__tests__/storeHarness';

describe('first launch', () => {
  it('computes the badge from the candles', async () => {
    const { services, codes } = createMarket(1);
    const analysis = analyzeStock(codes[0], buildCandleSet(createCandles()));
    const { state } = await launchApp(services);
    expect(state.badgesByCode[codes[0]]).toEqual({
      stage: analysis.stage,
      combined: analysis.combined,
      asOf: TODAY,
      topReason: rankRationale(analysis)[0],
    });
    expect(state.latestTradingDay).toBe(TODAY);
  });

  it('fetches the visible list and its first rows before the other lists', async () => {
    const { services, backend, codes } = createMarket(30);
    await launchApp(services);
    expect(backend.requests.map(({ params }) => params.market ?? params.stocks)).toEqual([
      'KOSPI',
      codes.slice(0, 10).join(),
      'KOSDAQ',
      'ETF',
    ]);
  });

  it('starts with the selected market', async () => {
    const app = await loadApp();
    app.backend.setStock({ code: '0126Z0', market: 'ETF' }, createCandles());
    app.state.setVisibleMarket('ETF');
    await app.refreshData();
    expect(app.backend.requests[0].params).toEqual({ market: 'ETF' });
    expect(app.state.badgesByCode['0126Z0'].asOf).toBe(TODAY);
  });

  it('completes the progress without waiting for the other lists', async () => {
    const app = await loadApp(createMarket(30).services);
    const progressValues = new Set();
    app.store.subscribe((state) => progressValues.add(state.refreshProgress));
    app.backend.holdResponses(({ params }) => params.market === 'KOSDAQ');
    void app.state.refreshData();
    await jest.advanceTimersByTimeAsync(100);
    expect([...progressValues]).toEqual([0, 0.5, 1, null]);
  });

  it('waits while the server loads its stock directory', async () => {
    const { services, backend, codes } = createMarket(1);
    backend.overrideResponse = () =>
      backend.requests.length <= 5 ? { status: 503, body: '{}' } : undefined;
    const { state } = await launchApp(services);
    expect(state).toMatchObject({ codesByMarket: { KOSPI: codes }, refreshFailure: null });
  });

  it.each([
    ['too little history', createCandles(1, 10), TODAY],
    ['no trade', [], null],
  ])('gives a stock with %s a badge without a stage', async (_, candles, asOf) => {
    const { services, codes } = createMarket(1, candles);
    await launchApp(services);
    const { state } = await loadApp(services);
    expect(state.badgesByCode[codes[0]]).toMatchObject({ stage: null, combined: null, asOf });
  });
});

describe('later refreshes', () => {
  it('restores lists and badges without a request or a candle read', async () => {
    const { services, backend } = createMarket(10);
    const { badgesByCode, codesByMarket, stocksByCode } = (await launchApp(services)).state;
    backend.requests.length = 0;
    const { state, storage } = await loadApp(services);
    expect(state).toMatchObject({ badgesByCode, codesByMarket, stocksByCode });
    expect(backend.requests).toEqual([]);
    expect(storage.readKeys.filter((key) => key.startsWith('cache.candles.'))).toEqual([]);
  });

  it('shares the requests of concurrent refreshes', async () => {
    const app = await loadApp(createMarket(10).services);
    await runUntilIdle(Promise.all([app.state.refreshData(), app.state.refreshData()]));
    expect(app.backend.requests).toHaveLength(4);
    expect(app.state.refreshProgress).toBeNull();
  });

  it('does not share the responses of a refresh that was suspended for a day', async () => {
    const { services, backend, codes } = createMarket(1, createCandles().slice(0, -1));
    const app = await launchApp(services);
    backend.holdResponses();
    void app.state.refreshData();
    await jest.advanceTimersByTimeAsync(100);

    app.clock.advanceTime(DAY_MS);
    backend.setStock({ code: codes[0] }, createCandles());
    setTimeout(() => backend.releaseResponses(), 100);
    await app.refreshData();
    expect(app.state.badgesByCode[codes[0]].asOf).toBe(TODAY);
  });

  it('keeps the identity of unchanged stocks and lists', async () => {
    const { services, backend, codes } = createMarket(2);
    const app = await launchApp(services);
    const { stocksByCode, codesByMarket } = app.state;
    backend.setStock({ code: codes[1], nameKo: '새 이름' }, createCandles());
    await app.refreshData();
    expect(app.state.stocksByCode[codes[0]]).toBe(stocksByCode[codes[0]]);
    expect(app.state.stocksByCode[codes[1]].nameKo).toBe('새 이름');
    expect(app.state.codesByMarket).toBe(codesByMarket);
  });
});

describe('visible rows', () => {
  it('does not fetch rows that are visible only during a fling', async () => {
    const { services, backend, codes } = createMarket(200);
    const app = await launchApp(services);
    backend.requests.length = 0;
    for (let index = 10; index <= 190; index += 3) {
      app.state.setVisibleCodes(codes.slice(index, index + 10));
      await jest.advanceTimersByTimeAsync(16);
    }
    await runUntilIdle();
    expect(backend.listBatchItems()).toEqual(codes.slice(190));
  });

  it('drops queued rows that left the screen while the backend was slow', async () => {
    const { services, backend, codes } = createMarket(40);
    const app = await loadApp(services);
    backend.holdResponses();
    for (const index of [0, 10, 20, 30]) {
      app.state.setVisibleCodes(codes.slice(index, index + 10));
      await jest.advanceTimersByTimeAsync(500);
    }
    backend.releaseResponses();
    await runUntilIdle();
    expect(backend.listBatchItems()).toEqual([...codes.slice(0, 20), ...codes.slice(30)]);
  });

  it('fetches a row once per refresh and leaves the other badges untouched', async () => {
    const { services, backend, codes } = createMarket(11);
    const app = await launchApp(services);
    const firstBadge = app.state.badgesByCode[codes[0]];
    await app.showRows(codes);
    expect(backend.listBatchItems()).toEqual(codes);
    expect(app.state.badgesByCode[codes[0]]).toBe(firstBadge);
  });
});

describe('pending codes', () => {
  it('asks again for only the pending code', async () => {
    const { services, backend, codes } = createMarket(2);
    backend.pendingCodes.add(codes[1]);
    const app = await loadApp(services);
    const refresh = app.state.refreshData();
    await jest.advanceTimersByTimeAsync(500);
    expect(Object.keys(app.state.badgesByCode)).toEqual([codes[0]]);

    backend.pendingCodes.clear();
    await runUntilIdle(refresh);
    expect(backend.listBatchItems()).toEqual([...codes, codes[1]]);
    expect(Object.keys(app.state.badgesByCode)).toEqual(codes);
  });

  it('fails a code that stays pending', async () => {
    const { services, backend, codes } = createMarket(1);
    backend.pendingCodes.add(codes[0]);
    const { state } = await launchApp(services);
    expect(backend.listBatchItems()).toHaveLength(10);
    expect(state).toMatchObject({ failedCodes: { [codes[0]]: true }, refreshProgress: null });
  });
});

describe('stocks outside the lists', () => {
  it('keeps a delisted favourite after a restart, and can remove it', async () => {
    const {
      services,
      backend,
      codes: [code],
    } = createMarket(1);
    const app = await launchApp(services);
    await app.toggleFavorite(code);
    const delistedStock = backend.setStock({ code, listed: false }, createCandles());
    await app.refreshData();

    const restartedApp = await loadApp(services);
    expect(restartedApp.state.codesByMarket.KOSPI).toEqual([]);
    expect(restartedApp.state.stocksByCode[code]).toEqual(delistedStock);
    await restartedApp.toggleFavorite(code);
    expect(restartedApp.state.watchlist).toEqual([]);
  });

  it('keeps a recent search from the live lookup after a restart', async () => {
    const app = await launchApp();
    const stock = app.backend.setStock({ code: '00088K' }, createCandles());
    app.state.addStocks([stock]);
    await app.state.addRecentSearch(stock.code);
    expect((await loadApp(app.services)).state.stocksByCode).toEqual({ '00088K': stock });
  });
});

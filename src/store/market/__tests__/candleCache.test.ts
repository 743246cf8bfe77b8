import { array, assert, asyncProperty, boolean, integer, record } from 'fast-check';
import { generateSampleStocks } from '@/dev/market/sampleMarket';
import { buildCandleSet, trimCandleSet } from '@/src/domain';
import {
  allowWrites,
  createCandles,
  createMarket,
  failWritesAfter,
  launchApp,
  listKeys,
  loadApp,
  TODAY,
} from '../../__tests__/storeHarness';

/** About 33 KB in the cache, which therefore holds about 85 of them. */
const LONG_HISTORY = createCandles(1, 1_600);

function getExpectedSet(dailyCandles) {
  return trimCandleSet(buildCandleSet(dailyCandles));
}

function listCachedCodes({ storage }) {
  return listKeys(storage, 'cache.candles.').map((key) => key.slice(-6));
}

describe('increments', () => {
  it('sends the last finished day as its cursor', async () => {
    const { services, backend, codes } = createMarket(1, []);
    backend.setStock({ code: codes[0] }, LONG_HISTORY, { isIntraday: true });
    await launchApp(services);
    await launchApp(services);
    expect(backend.listBatchItems()).toEqual([codes[0], `${codes[0]}:1:2027-01-06`]);
  });

  it('matches a fresh download after any sequence of refreshes', async () => {
    const step = record({ dayCount: integer({ min: 0, max: 25 }), isIntraday: boolean() });
    const property = asyncProperty(array(step, { minLength: 2, maxLength: 6 }), async (steps) => {
      const { services, backend, codes } = createMarket(1, []);
      let lastIndex = 1_400;
      for (const { dayCount, isIntraday } of steps) {
        lastIndex += dayCount;
        const candles = LONG_HISTORY.slice(0, lastIndex + 1);
        if (isIntraday) candles[lastIndex] = { ...candles[lastIndex], volume: 1 };
        backend.setStock({ code: codes[0] }, candles, { isIntraday });
        const { state } = await launchApp(services);
        expect(await state.readCachedCandles(codes[0])).toEqual(getExpectedSet(candles));
      }
    });
    await assert(property, { seed: 1, numRuns: 20 });
  });

  it('drops an unfinished candle that the server withdraws', async () => {
    const { services, backend, codes } = createMarket(1, []);
    backend.setStock({ code: codes[0] }, createCandles(), { isIntraday: true });
    const app = await launchApp(services);
    const finishedCandles = createCandles().slice(0, -1);
    backend.setStock({ code: codes[0] }, finishedCandles);
    await app.refreshData();
    expect(await app.state.readCachedCandles(codes[0])).toEqual(getExpectedSet(finishedCandles));
  });

  it('replaces the whole series when the revision changes', async () => {
    const { services, backend, codes } = createMarket(1, LONG_HISTORY);
    const app = await launchApp(services);
    const revisedCandles = LONG_HISTORY.map((candle) => ({ ...candle, volume: 2 * candle.volume }));
    backend.setStock({ code: codes[0] }, revisedCandles);
    await app.refreshData();
    expect(await app.state.readCachedCandles(codes[0])).toEqual(getExpectedSet(revisedCandles));
  });

  it('opens a current stock without a request', async () => {
    const { services, backend, codes } = createMarket(1);
    const { state } = await launchApp(services);
    expect(await state.fetchCurrentCandles(codes[0])).toEqual(getExpectedSet(createCandles()));
    expect(backend.listBatchItems()).toEqual(codes);
  });
});

describe('eviction', () => {
  it('evicts the least recently used series, favourites last, and keeps every badge', async () => {
    const { services, codes } = createMarket(120, LONG_HISTORY);
    const [favoriteCode, reopenedCode, unusedCode] = codes;
    const app = await launchApp(services);
    await app.toggleFavorite(favoriteCode);
    await app.showRows(codes.slice(0, 60));
    await app.state.readCachedCandles(reopenedCode);
    await app.showRows(codes.slice(60));
    expect(listCachedCodes(app)).toEqual(expect.arrayContaining([favoriteCode, reopenedCode]));
    expect(listCachedCodes(app)).not.toContain(unusedCode);
    expect(Object.keys((await loadApp(services)).state.badgesByCode)).toEqual(codes);
  });

  async function launchWithExcessFavorites() {
    const { services, codes } = createMarket(130, LONG_HISTORY);
    const app = await launchApp(services);
    await app.showRows([]);
    for (const code of codes) await app.toggleFavorite(code);
    return app;
  }

  it('requests an increment for every cached favourite when not all fit', async () => {
    const app = await launchWithExcessFavorites();
    const cachedCount = listCachedCodes(app).length;
    await app.refreshData();
    expect(cachedCount).toBeLessThan(app.state.watchlist.length);
    expect(app.backend.listBatchItems().filter((item) => item.endsWith(TODAY))).toHaveLength(
      cachedCount,
    );
  });

  it('opens another stock when favourites fill the cache', async () => {
    const app = await launchWithExcessFavorites();
    app.backend.setStock({ code: '900000' }, LONG_HISTORY);
    expect(await app.state.fetchCurrentCandles('900000')).toEqual(getExpectedSet(LONG_HISTORY));
    expect(listCachedCodes(app)).not.toContain('900000');
  });

  it('stays under 5 MB with a badge for every stock of the market', async () => {
    const app = await loadApp();
    const candles = createCandles();
    const codes = generateSampleStocks().map((row) => app.backend.setStock(row, candles).code);
    await app.refreshData();
    for (let index = 0; index < codes.length; index += 100) {
      await app.showRows(codes.slice(index, index + 100));
    }
    expect(Object.keys(app.state.badgesByCode)).toHaveLength(codes.length);
    expect(app.storage.getUsedBytes()).toBeLessThan(5_000_000);
  });
});

describe('storage faults', () => {
  it('does not serve an older series as current after a failed write', async () => {
    const { services, backend, codes } = createMarket(1, LONG_HISTORY.slice(0, -1));
    const app = await launchApp(services);
    backend.setStock({ code: codes[0] }, LONG_HISTORY);
    failWritesAfter(services, 0);
    await app.refreshData();
    expect(app.state).toMatchObject({
      badgesByCode: { [codes[0]]: { asOf: TODAY } },
      refreshFailure: null,
    });
    expect(await app.state.fetchCurrentCandles(codes[0])).toEqual(getExpectedSet(LONG_HISTORY));
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'recovers from a refresh interrupted after %i writes',
    async (writeCount) => {
      const { services, backend, codes } = createMarket(1, LONG_HISTORY.slice(0, -7));
      await launchApp(services);
      backend.setStock({ code: codes[0] }, LONG_HISTORY);
      failWritesAfter(services, writeCount);
      await launchApp(services);
      allowWrites(services);
      const { state } = await launchApp(services);
      expect(await state.readCachedCandles(codes[0])).toEqual(getExpectedSet(LONG_HISTORY));
    },
  );

  it.each(['cache.candles.', 'cache.badges.', 'cache.stocks.', 'cache.candleIndex'])(
    'fetches again when %s is corrupt',
    async (prefix) => {
      const { services, codes } = createMarket(1);
      const { storage } = await launchApp(services);
      const expectedItems = new Map(storage.items);
      for (const key of listKeys(storage, prefix))
        storage.items.set(key, '{"version":1,"data":[7]}');
      const { state } = await launchApp(services);
      expect(storage.items).toEqual(expectedItems);
      expect(state).toMatchObject({ hasQuarantinedRecord: false, codesByMarket: { KOSPI: codes } });
    },
  );

  it('removes series that are missing from the index', async () => {
    const app = await launchApp(createMarket(3).services);
    app.storage.items.delete('cache.candleIndex');
    expect(listCachedCodes(await loadApp(app.services))).toEqual([]);
  });
});

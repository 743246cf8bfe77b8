import { runInThisContext } from 'node:vm';
import { generateCandles } from '@/dev/market/generateCandles';
import { analyzeStock, buildCandleSet } from '@/src/domain';
import { createTestServices } from '@/test/createTestServices';
import { createAppStore } from '../createAppStore';

export const TODAY = '2027-01-07';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Runs every timer and background task, then returns the result of `promise`. */
export async function runUntilIdle(promise?) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

/** Returns a loaded store. A second call with the same services is a restart. */
export async function loadApp(services = createTestServices()) {
  const store = createAppStore(services);
  await runUntilIdle(store.getState().loadStoredData());
  return {
    ...services,
    services,
    store,
    get state() {
      return store.getState();
    },
    refreshData: () => runUntilIdle(store.getState().refreshData()),
    showRows: (codes) => runUntilIdle(store.getState().setVisibleCodes(codes)),
    toggleFavorite: (code) =>
      runUntilIdle(store.getState().toggleFavorite({ code, nameKo: `종목 ${code}` })),
  };
}

/** Loads and refreshes, as the app shell does. */
export async function launchApp(services = createTestServices()) {
  const app = await loadApp(services);
  await app.refreshData();
  return app;
}

export function createCandles(seed = 1, candleCount = 150) {
  return generateCandles({ seed, candleCount, endDate: TODAY });
}

export function findCandlesWithStage(stage) {
  for (let seed = 0; ; seed++) {
    const candles = createCandles(seed);
    if (analyzeStock('000001', buildCandleSet(candles)).stage === stage) return candles;
  }
}

/** Returns services whose backend lists `stockCount` KOSPI stocks, and their codes in order. */
export function createMarket(stockCount, candles = createCandles()) {
  const services = createTestServices();
  const codes = Array.from({ length: stockCount }, (_, index) => String(100_000 + 10 * index));
  for (const code of codes) services.backend.setStock({ code }, candles);
  return { services, backend: services.backend, codes };
}

/** Lets `writeCount` more writes succeed on both storages together, as if the app were killed. */
export function failWritesAfter({ storage, secureStorage }, writeCount) {
  let remainingCount = writeCount;
  storage.shouldFailWrite = secureStorage.shouldFailWrite = () => remainingCount-- <= 0;
}

export function allowWrites(services) {
  failWritesAfter(services, Infinity);
}

export function listKeys(storage, prefix) {
  return [...storage.items.keys()].filter((key) => key.startsWith(prefix));
}

export async function runInTimeZone(timeZone, task) {
  // Jest's `process.env` is a copy, and only the original changes the zone that Date uses.
  const environment = runInThisContext('process').env;
  const originalTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    return await task();
  } finally {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  }
}

import { createApiClient } from '@/src/api';
import { MARKETS, type Market } from '@/src/domain';
import type { AppState, StoreContext } from '../AppState';
import { createCacheStorage } from '../persistence/cacheStorage';
import { createBadgeCache } from './badgeCache';
import { BATCH_SIZE } from './batchScheduler';
import { createCandleCache } from './candleCache';
import type { MarketContext, StageListener } from './MarketContext';
import { createStockDirectory, type StockDirectory } from './stockDirectory';
import { createStockUpdater, type StockUpdater } from './stockUpdater';
import { trackProgress } from './trackProgress';
import { createVisibleRows, type VisibleRows } from './visibleRows';

/** The market data and its requests from launch, or from a reset, until the next reset. */
export interface MarketSession {
  directory: StockDirectory;
  updater: StockUpdater;
  visibleRows: VisibleRows;
  /** Reads the lists, the badges and the candle index, once. */
  loadCache(): Promise<void>;
  /** Concurrent refreshes share their requests. Never rejects. */
  refreshMarket(): Promise<void>;
  /** Also fetches the market's list if an interrupted refresh left it missing. */
  showMarket(market: Market): void;
  /** Reports the current stage of a newly starred stock, fetching it if necessary. */
  trackFavorite(code: string): Promise<void>;
  /** Cancels the requests and removes the cached data. */
  destroySession(): Promise<void>;
}

export function createMarketSession(store: StoreContext, onStages: StageListener): MarketSession {
  const { services, getState } = store;
  const abortController = new AbortController();
  let cacheLoad: Promise<unknown> | null = null;
  let latestRefresh = { hasReportedFailure: false };

  const context: MarketContext = {
    apiClient: createApiClient(services.backend),
    cache: createCacheStorage(services.storage),
    signal: abortController.signal,
    getState,
    setState,
    reportFailure(cause) {
      if (cause === 'unreachable') setState({ isOffline: true });
      if (!latestRefresh.hasReportedFailure) setState({ refreshFailure: { cause } });
      latestRefresh.hasReportedFailure = true;
    },
  };
  const directory = createStockDirectory(context);
  const badgeCache = createBadgeCache(context);
  const candleCache = createCandleCache(context);
  const visibleRows = createVisibleRows(context, (codes) => {
    void loadCache().then(() => codes.forEach(updater.updateStock));
  });
  const updater = createStockUpdater(context, {
    directory,
    badgeCache,
    candleCache,
    getVisibleCodes: visibleRows.getCodes,
    onStages,
  });

  function setState(changes: Partial<AppState>): void {
    if (!abortController.signal.aborted) store.setState(changes);
  }

  async function loadCache(): Promise<void> {
    cacheLoad ??= Promise.all([
      directory.loadLists(),
      badgeCache.loadBadges(),
      candleCache.loadIndex(),
    ]);
    await cacheLoad;
  }

  async function updateVisibleRows(): Promise<void> {
    await Promise.all(visibleRows.getCodes().map(updater.updateStock));
  }

  /** The rows of a cached list do not wait for `listRefresh`, which can then bring other rows. */
  async function refreshVisibleRows(listRefresh: Promise<void>): Promise<void> {
    await Promise.all([updateVisibleRows(), listRefresh]);
    if (!getState().isOffline) await updateVisibleRows();
  }

  async function refreshMarket(): Promise<void> {
    await loadCache();
    const refresh = { hasReportedFailure: false };
    latestRefresh = refresh;
    function setProgress(refreshProgress: number | null): void {
      if (refresh === latestRefresh) setState({ refreshProgress });
    }

    updater.invalidateStocks();
    const visibleMarket = visibleRows.getMarket();
    const listRefresh = directory.refreshList(visibleMarket);
    const steps = [
      { task: listRefresh, weight: BATCH_SIZE },
      { task: refreshVisibleRows(listRefresh), weight: BATCH_SIZE },
      ...getState().watchlist.map(({ code }) => ({ task: updater.updateStock(code), weight: 1 })),
    ];
    await trackProgress(steps, setProgress);
    setProgress(null);

    for (const market of MARKETS) {
      if (market !== visibleMarket && !getState().isOffline) await directory.refreshList(market);
    }
  }

  return {
    directory,
    updater,
    visibleRows,
    loadCache,
    refreshMarket,
    showMarket(market) {
      visibleRows.setMarket(market);
      const isListMissing = getState().codesByMarket[market] === null;
      if (isListMissing && latestRefresh.hasReportedFailure) void directory.refreshList(market);
    },
    async trackFavorite(code) {
      await loadCache();
      await directory.saveUserStocks();
      const currentStage = updater.getCurrentStage(code);
      await (currentStage ? onStages([currentStage]) : updater.updateStock(code));
    },
    destroySession() {
      abortController.abort();
      return context.cache.destroyCache();
    },
  };
}

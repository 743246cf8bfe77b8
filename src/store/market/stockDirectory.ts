import { max } from 'd3-array';
import { mapInSlices, parseStockList } from '@/src/api';
import { MARKETS, type Market, type Stock } from '@/src/domain';
import { deduplicateCalls } from '../deduplicateCalls';
import { CACHE_KEY_PREFIX } from '../persistence/cacheStorage';
import { serializeEnvelope } from '../persistence/envelope';
import type { MarketContext } from './MarketContext';

const LIST_KEY_PREFIX = `${CACHE_KEY_PREFIX}stocks.`;
const USER_STOCKS_KEY = `${LIST_KEY_PREFIX}user`;

/** Owns `stocksByCode`, `codesByMarket` and `latestTradingDay`. No method rejects. */
export interface StockDirectory {
  loadLists(): Promise<void>;
  refreshList(market: Market): Promise<void>;
  /** Call before a request whose response holds stocks; pass the result to `mergeStocks`. */
  createRequestNumber(): number;
  /** Replaces the stocks that changed, except those that a later request has already delivered. */
  mergeStocks(stocks: Stock[], requestNumber: number): Promise<void>;
  addUnknownStocks(stocks: Stock[]): void;
  /** Saves the favourites and recent searches, which can be delisted or missing from the lists. */
  saveUserStocks(): Promise<void>;
}

export function createStockDirectory(context: MarketContext): StockDirectory {
  const { apiClient, cache, signal, getState, setState, reportFailure } = context;
  const requestNumbersByCode = new Map<string, number>();
  let requestCount = 0;

  function createRequestNumber(): number {
    return ++requestCount;
  }

  function publishStocks(stocks: Stock[]): void {
    if (stocks.length === 0) return;
    const stocksByCode = { ...getState().stocksByCode };
    for (const stock of stocks) stocksByCode[stock.code] = stock;
    const latestTradingDay = max(Object.values(stocksByCode), (stock) => stock?.quote?.date);
    setState({ stocksByCode, latestTradingDay: latestTradingDay ?? null });
  }

  function publishList(market: Market, stocks: Stock[]): void {
    const { codesByMarket } = getState();
    const codes = stocks.map((stock) => stock.code);
    if (codes.join() === codesByMarket[market]?.join()) return;
    setState({ codesByMarket: { ...codesByMarket, [market]: codes } });
  }

  async function mergeStocks(stocks: Stock[], requestNumber: number): Promise<void> {
    const isNewest = ({ code }: Stock): boolean =>
      requestNumber >= (requestNumbersByCode.get(code) ?? 0);
    const changes = await mapInSlices(stocks, (stock) => {
      if (isNewest(stock)) requestNumbersByCode.set(stock.code, requestNumber);
      const knownStock = getState().stocksByCode[stock.code];
      return JSON.stringify(stock) === JSON.stringify(knownStock) ? [] : [stock];
    });
    publishStocks(changes.flat().filter(isNewest));
  }

  async function saveUserStocks(): Promise<void> {
    const { recentSearchCodes, stocksByCode, watchlist } = getState();
    const codes = new Set([...watchlist.map((item) => item.code), ...recentSearchCodes]);
    const stocks = [...codes].flatMap((code) => stocksByCode[code] ?? []);
    await cache.writeEntry(USER_STOCKS_KEY, serializeEnvelope(stocks));
  }

  async function refreshList(market: Market): Promise<void> {
    const requestNumber = createRequestNumber();
    const waitsForDirectory = getState().codesByMarket[market] === null;
    const stocks = await apiClient
      .fetchStocks(market, { waitsForDirectory, signal })
      .catch(() => null);
    if (!stocks) return reportFailure('unreachable');
    setState({ isOffline: false });
    await mergeStocks(stocks, requestNumber);
    publishList(market, stocks);
    await cache.writeEntry(LIST_KEY_PREFIX + market, serializeEnvelope(stocks));
    await saveUserStocks();
  }

  const listRefreshers = Object.fromEntries(
    MARKETS.map((market) => [market, deduplicateCalls(() => refreshList(market))]),
  );

  return {
    async loadLists() {
      for (const market of MARKETS) {
        const stocks = await cache.readEntry(LIST_KEY_PREFIX + market, parseStockList);
        if (!stocks) continue;
        publishStocks(stocks);
        publishList(market, stocks);
      }
      publishStocks((await cache.readEntry(USER_STOCKS_KEY, parseStockList)) ?? []);
    },
    refreshList: (market) => listRefreshers[market](),
    createRequestNumber,
    mergeStocks,
    addUnknownStocks: (stocks) =>
      publishStocks(stocks.filter((stock) => !getState().stocksByCode[stock.code])),
    saveUserStocks,
  };
}

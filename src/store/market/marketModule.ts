import type { StoreContext } from '../AppState';
import type { StageListener } from './MarketContext';
import { createMarketSession, type MarketSession } from './marketSession';
import type { MarketSlice } from './MarketSlice';

const EMPTY_MARKET_STATE = {
  stocksByCode: {},
  codesByMarket: { KOSPI: null, KOSDAQ: null, ETF: null },
  latestTradingDay: null,
  badgesByCode: {},
  failedCodes: {},
  refreshProgress: null,
  refreshFailure: null,
} satisfies Partial<MarketSlice>;

export interface MarketModule {
  slice: MarketSlice;
  getSession(): MarketSession;
  /** Clears the market data. A response to an earlier request changes nothing afterwards. */
  resetSession(): Promise<void>;
}

export function createMarketModule(context: StoreContext, onStages: StageListener): MarketModule {
  let session = createMarketSession(context, onStages);

  return {
    slice: {
      ...EMPTY_MARKET_STATE,
      isOffline: false,
      setVisibleCodes: (codes) => session.visibleRows.setCodes(codes),
      setVisibleMarket: (market) => session.showMarket(market),
      addStocks: (stocks) => session.directory.addUnknownStocks(stocks),
      async readCachedCandles(code) {
        await session.loadCache();
        return session.updater.readCachedCandles(code);
      },
      async fetchCurrentCandles(code) {
        await session.loadCache();
        return session.updater.fetchCurrentCandles(code);
      },
    },
    getSession: () => session,
    async resetSession() {
      await session.destroySession();
      session = createMarketSession(context, onStages);
      context.setState(EMPTY_MARKET_STATE);
    },
  };
}

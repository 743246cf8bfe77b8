import type { CandleSet, IndicatorVote, Market, Stage, Stock } from '@/src/domain';

/** What a list row needs from a stock's analysis. It is stored apart from the candles. */
export interface Badge {
  /** Null, as is `combined`, with too little history. */
  stage: Stage | null;
  combined: number | null;
  /** The date of the last daily candle; null when the stock has never traded. */
  asOf: string | null;
  /** The first rationale line. */
  topReason: IndicatorVote | null;
}

export interface MarketSlice {
  /** Every known stock. An entry keeps its identity for as long as its content is unchanged. */
  stocksByCode: Record<string, Stock | undefined>;
  /** Listed stocks in market-cap order; null until the list is read from the cache or fetched. */
  codesByMarket: Record<Market, string[] | null>;
  /** The newest quote date among the known stocks. */
  latestTradingDay: string | null;
  badgesByCode: Record<string, Badge | undefined>;
  /** Stocks for which the backend last reported an error. Their badge is grey. */
  failedCodes: Record<string, true | undefined>;
  /** True from an unreachable backend or a lost connection until the next valid response. */
  isOffline: boolean;
  /** The finished share of the running refresh, from 0 to 1; null when none is running. */
  refreshProgress: number | null;
  /** A new object for each refresh that had a failure, so that each shows one toast. */
  refreshFailure: { cause: 'unreachable' | 'someStocksFailed' } | null;

  /** Reports the rows on screen. Those not yet fetched since the last refresh are fetched. */
  setVisibleCodes(codes: string[]): void;
  /** Selects the list that a refresh fetches first. */
  setVisibleMarket(market: Market): void;
  /** Adds stocks that the live lookup found. */
  addStocks(stocks: Stock[]): void;
  /** Resolves to the cached candles without a request; null when there are none. */
  readCachedCandles(code: string): Promise<CandleSet | null>;
  /** Fetches the stock unless it is current, and resolves to its candles; rejects on failure. */
  fetchCurrentCandles(code: string): Promise<CandleSet>;
}

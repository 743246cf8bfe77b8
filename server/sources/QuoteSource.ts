import type { Candle, Market, QuoteSession } from '@/src/domain';

export interface StockIdentity {
  code: string;
  nameKo: string;
  market: Market;
}

/** A day's prices as the source reported them. A field that the source left out is null. */
export interface SourceQuote {
  /** The Seoul date and `HH:mm` time of the source's update, which is not proof of a trade. */
  date: string;
  time: string;
  session: QuoteSession;
  open: number | null;
  high: number | null;
  low: number | null;
  close: number;
  volume: number | null;
  /** Change from the exchange's base price, in won and in percent. */
  change: number | null;
  changePct: number | null;
}

export interface StockSnapshot {
  code: string;
  marketCap: number | null;
  /** Null when the source did not report the status. */
  status: 'tradable' | 'halted' | 'delisted' | null;
  /** Null before the open and when the source gave no price. */
  quote: SourceQuote | null;
}

export interface StockDirectory {
  entries: (StockIdentity & StockSnapshot)[];
  /** False when paging skipped rows; a stock's absence from such a directory means nothing. */
  isComplete: boolean;
}

/** The two providers have different price bases, so one series never mixes them. */
export type HistoryProvider = 'primary' | 'fallback';

export interface HistoryRequest {
  code: string;
  market: Market;
  provider: HistoryProvider;
  /** Inclusive; null requests the whole history. */
  fromDate: string | null;
  /** A request that a client waits for is sent ahead of those of a scheduled job. */
  priority: 'client' | 'job';
}

/** A failed fetch rejects with a `SourceError`; it never resolves to an empty result. */
export interface QuoteSource {
  fetchDirectory(): Promise<StockDirectory>;
  /** Resolves to sector names by code. A code can be missing. */
  fetchSectors(): Promise<Map<string, string>>;
  /** Resolves to English names by code. A code can be missing. */
  fetchEnglishNames(): Promise<Map<string, string>>;
  /** Resolves to today's quotes. Unknown codes are omitted. */
  fetchSnapshots(codes: string[]): Promise<StockSnapshot[]>;
  /** Resolves to one candle a date, oldest first and not normalized. The last can be unfinished. */
  fetchHistory(request: HistoryRequest): Promise<Candle[]>;
  /** Resolves to the market's recent trading days, oldest first, including a day in progress. */
  fetchTradingDays(): Promise<string[]>;
  /** Resolves to false only when the source confirms that `code` is not listed. */
  fetchIsListed(code: string): Promise<boolean>;
  /** A result whose code is not in `knownMarkets` can cost one more request, for its market. */
  searchStocks(query: string, knownMarkets: Map<string, Market>): Promise<StockIdentity[]>;
}

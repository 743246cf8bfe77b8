export const MARKETS = ['KOSPI', 'KOSDAQ', 'ETF'] as const;
export type Market = (typeof MARKETS)[number];

/** Six characters that start with a digit, such as `005930` or `0126Z0`. */
export const STOCK_CODE_PATTERN = /^[0-9][0-9A-Z]{5}$/;

/** `FINAL` is a finished day's last price, which includes the after-market. */
export const QUOTE_SESSIONS = ['REGULAR', 'AFTER_MARKET', 'FINAL'] as const;
export type QuoteSession = (typeof QUOTE_SESSIONS)[number];

/** The exchange's figures for the day of the stock's last trade. */
export interface Quote {
  close: number;
  /** Percent change from the exchange's base price; null when the source gave none. */
  changePct: number | null;
  /** ISO date in Asia/Seoul. */
  date: string;
  /** `HH:mm` in Asia/Seoul; null when `session` is `FINAL`. */
  time: string | null;
  session: QuoteSession;
}

export interface Stock {
  code: string;
  nameKo: string;
  nameEn: string | null;
  market: Market;
  /** The source's Korean sector name, or an ETF's category. */
  sector: string | null;
  /** In won. */
  marketCap: number | null;
  listed: boolean;
  halted: boolean;
  /** Null until a price is known. */
  quote: Quote | null;
}

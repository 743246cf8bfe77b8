export const TIMEFRAMES = ['D', 'W', 'M'] as const;
export type Timeframe = (typeof TIMEFRAMES)[number];

export interface Candle {
  /** ISO date in Asia/Seoul. A weekly or monthly candle has the date of its last trading day. */
  date: string;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

/** Normalized candles of one stock on each timeframe, oldest first. */
export type CandleSet = Record<Timeframe, Candle[]>;

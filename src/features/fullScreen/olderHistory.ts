import type { Candle } from '@/src/domain';

/** The longest average needs the 200 candles before the first visible one; the rest is a margin. */
export const PREFETCH_CANDLE_COUNT = 220;
/** The state of the request covers part of the chart, so it appears only this near the oldest candle. */
export const STATUS_CANDLE_COUNT = 30;

/**
 * Returns `recentCandles`, from which the votes come, after the older part of `history`. If the two
 * disagree where they meet, `history` has newly adjusted prices and is returned alone.
 */
export function prependHistory(recentCandles: Candle[], history: Candle[]): Candle[] {
  const [first] = recentCandles;
  const index = history.findIndex(({ date }) => date >= first.date);
  if (index < 0) return recentCandles;
  return history[index].close === first.close
    ? history.slice(0, index).concat(recentCandles)
    : history;
}

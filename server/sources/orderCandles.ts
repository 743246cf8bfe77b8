import type { Candle } from '@/src/domain';

/** Returns `candles` oldest first. Of several with one date, the last is kept. */
export function orderCandles(candles: Candle[]): Candle[] {
  const candlesByDate = new Map(candles.map((candle) => [candle.date, candle]));
  return [...candlesByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

import type { CandleSeries, PriceRange } from './CandleSeries';
import { LazyColumn } from './LazyColumn';

/** The lowest low and the highest high of the last `period` candles. */
export class PriceRangeColumn extends LazyColumn<PriceRange> {
  constructor(series: CandleSeries, period: number) {
    super((index, previousRange) => {
      if (previousRange) {
        // The window needs no scan unless the candle that leaves it holds an extreme.
        const { low, high } = previousRange;
        const removed = series.candles[index - period];
        const added = series.candles[index];
        if (removed.low > low && removed.high < high) {
          return {
            low: added.low < low ? added.low : low,
            high: added.high > high ? added.high : high,
          };
        }
      }
      return series.getPriceRange(index - period + 1, index);
    });
  }

  getMidpoint(index: number): number {
    const { low, high } = this.getValue(index);
    return (low + high) / 2;
  }
}

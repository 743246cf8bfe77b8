import type { PriceRange } from './CandleSeries';
import { Oscillator } from './Oscillator';

/**
 * The percent of the last 60 candles' volume that traded below the close. A candle's volume is
 * spread evenly from its low to its high.
 */
export class VolumeProfile extends Oscillator {
  readonly id = 'volumeProfile';
  readonly period = 60;
  readonly minimumCandleCount = 5;
  readonly scale = { center: 50, weakThreshold: 15, strongThreshold: 35 };

  /** Returns the first index of the window that ends at `index`. */
  getStartIndex(index: number): number {
    return Math.max(0, index - this.period + 1);
  }

  getPriceRange(index: number): PriceRange | null {
    return this.hasVote(index) ? this.series.getPriceRange(this.getStartIndex(index), index) : null;
  }

  /** A candle with no range that lies exactly on `lowPrice` or `highPrice` counts half. */
  getVolumeBetween(index: number, lowPrice: number, highPrice: number): number | null {
    if (!this.hasVote(index)) return null;
    return this.sumVolume(index, highPrice).below - this.sumVolume(index, lowPrice).below;
  }

  getParams(index: number): { candleCount: number } {
    return { candleCount: index - this.getStartIndex(index) + 1 };
  }

  protected computeValue(index: number): number {
    const { below, total } = this.sumVolume(index, this.series.closes[index]);
    return (100 * below) / total;
  }

  private sumVolume(index: number, price: number): { below: number; total: number } {
    const { candles } = this.series;
    let below = 0;
    let total = 0;
    for (let windowIndex = this.getStartIndex(index); windowIndex <= index; windowIndex++) {
      const { low, high, volume } = candles[windowIndex];
      total += volume;
      if (high < price) {
        below += volume;
      } else if (low <= price) {
        below += high === low ? volume / 2 : (volume * (price - low)) / (high - low);
      }
    }
    return { below, total };
  }
}

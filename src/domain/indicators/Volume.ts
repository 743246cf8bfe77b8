import { Oscillator } from './Oscillator';

/**
 * The percent of the last 20 candles' volume that came on a higher close than the candle before.
 * An equal close counts half.
 */
export class Volume extends Oscillator {
  readonly id = 'volume';
  readonly period = 20;
  readonly minimumCandleCount = 5;
  readonly scale = { center: 50, weakThreshold: 10, strongThreshold: 25 };

  /** Returns the first index of the window; index 0 has no previous close and is excluded. */
  getStartIndex(index: number): number {
    return Math.max(1, index - this.period + 1);
  }

  getParams(index: number): { candleCount: number } {
    return { candleCount: index - this.getStartIndex(index) + 1 };
  }

  protected computeValue(index: number): number {
    const { candles, closes } = this.series;
    let risingVolume = 0;
    let totalVolume = 0;
    const startIndex = this.getStartIndex(index);
    let previousClose = closes[startIndex - 1];
    for (let windowIndex = startIndex; windowIndex <= index; windowIndex++) {
      const { close, volume } = candles[windowIndex];
      totalVolume += volume;
      if (close > previousClose) risingVolume += volume;
      else if (close === previousClose) risingVolume += volume / 2;
      previousClose = close;
    }
    return (100 * risingVolume) / totalVolume;
  }
}

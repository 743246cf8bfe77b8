import type { Vote } from '../analysis/analysis';
import { isAbove, type Sign } from './compareNumbers';
import { Indicator } from './Indicator';

/**
 * Two bands, 3 ATR from the candle's midpoint, each of which only tightens until a close breaks
 * it. The vote is the direction of the latest break. The value is the Supertrend line: the lower
 * band in an uptrend and the upper band in a downtrend.
 */
export class Supertrend extends Indicator {
  readonly id = 'supertrend';
  readonly period = 10;
  readonly multiplier = 3;
  readonly minimumCandleCount = this.period + 1;

  private readonly atrs = new Array<number>(this.series.candles.length);
  private readonly upperBands = new Array<number>(this.series.candles.length);
  private readonly lowerBands = new Array<number>(this.series.candles.length);
  private readonly directions = new Array<Sign>(this.series.candles.length);

  updateColumns(startIndex: number): void {
    const { period, multiplier, atrs, upperBands, lowerBands, directions } = this;
    const { candles, closes, trueRanges } = this.series;
    const candleCount = candles.length;
    const previousIndex = startIndex > 0 ? startIndex - 1 : 0;

    let atr = atrs[previousIndex] ?? 0;
    let upperBand = upperBands[previousIndex] ?? Infinity;
    let lowerBand = lowerBands[previousIndex] ?? -Infinity;
    let direction = directions[previousIndex] ?? 0;
    let isUpperBroken = isAbove(closes[previousIndex], upperBand);
    let isLowerBroken = isAbove(lowerBand, closes[previousIndex]);
    for (let index = previousIndex + 1; index < candleCount; index++) {
      atr += (trueRanges[index] - atr) / (index < period ? index : period);
      atrs[index] = atr;
      if (index < period) continue;

      const { high, low, close } = candles[index];
      const midpoint = (high + low) / 2;
      const offset = multiplier * atr;
      const rawUpperBand = midpoint + offset;
      const rawLowerBand = midpoint - offset;
      if (isUpperBroken || rawUpperBand < upperBand) upperBand = rawUpperBand;
      if (isLowerBroken || rawLowerBand > lowerBand) lowerBand = rawLowerBand;

      // The plain comparisons avoid two calls for nearly every candle.
      isUpperBroken = close > upperBand && isAbove(close, upperBand);
      isLowerBroken = close < lowerBand && isAbove(lowerBand, close);
      // After a spike the bands can cross; a close that breaks both reverses the direction.
      if (isUpperBroken && direction !== 1) direction = 1;
      else if (isLowerBroken) direction = -1;

      upperBands[index] = upperBand;
      lowerBands[index] = lowerBand;
      directions[index] = direction;
    }
  }

  /** Returns 1 in an uptrend, -1 in a downtrend, and 0 before the first break. */
  getDirection(index: number): Sign {
    return this.hasVote(index) ? this.directions[index] : 0;
  }

  protected computeValue(index: number): number | null {
    const direction = this.directions[index];
    if (direction === 0) return null;
    return direction > 0 ? this.lowerBands[index] : this.upperBands[index];
  }

  computeVote(index: number): Vote {
    return this.directions[index];
  }
}

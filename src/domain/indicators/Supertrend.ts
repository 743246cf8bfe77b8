import type { Vote } from '../analysis/analysis';
import { compareNumbers, type Sign } from './compareNumbers';
import { ExponentialAverage } from './ExponentialAverage';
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

  private readonly atr = ExponentialAverage.createWilderAverage(
    this.series.trueRanges,
    this.period,
  );
  private readonly upperBands = new Array<number>(this.period).fill(Infinity);
  private readonly lowerBands = new Array<number>(this.period).fill(-Infinity);
  private readonly directions = new Array<Sign>(this.period).fill(0);

  updateColumns(startIndex: number): void {
    this.atr.updateValues(startIndex);
    const { upperBands, lowerBands, directions, multiplier } = this;
    const { candles, closes } = this.series;
    const atrValues = this.atr.values;
    const candleCount = candles.length;
    const firstIndex = Math.max(startIndex, this.period);

    let upperBand = upperBands[firstIndex - 1];
    let lowerBand = lowerBands[firstIndex - 1];
    let direction = directions[firstIndex - 1];
    let isUpperBroken = compareNumbers(closes[firstIndex - 1], upperBand) > 0;
    let isLowerBroken = compareNumbers(closes[firstIndex - 1], lowerBand) < 0;
    for (let index = firstIndex; index < candleCount; index++) {
      const { high, low, close } = candles[index];
      const midpoint = (high + low) / 2;
      const offset = multiplier * atrValues[index];
      if (isUpperBroken || midpoint + offset < upperBand) upperBand = midpoint + offset;
      if (isLowerBroken || midpoint - offset > lowerBand) lowerBand = midpoint - offset;

      // The plain comparisons avoid two calls for nearly every candle.
      isUpperBroken = close > upperBand && compareNumbers(close, upperBand) > 0;
      isLowerBroken = close < lowerBand && compareNumbers(close, lowerBand) < 0;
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

  protected computeVote(index: number): Vote {
    return this.directions[index];
  }
}

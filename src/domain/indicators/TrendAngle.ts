import { Oscillator } from './Oscillator';

/** A rise of one ATR in this many candles is 45 degrees. */
const CANDLES_PER_ATR = 5;
const DEGREES_PER_RADIAN = 180 / Math.PI;

interface RegressionLine {
  startIndex: number;
  startPrice: number;
  endIndex: number;
  endPrice: number;
}

/** The angle in degrees of the least-squares line through the last 20 closes. */
export class TrendAngle extends Oscillator {
  readonly id = 'trendAngle';
  readonly period = 20;
  readonly minimumCandleCount = this.period;
  readonly scale = { center: 0, weakThreshold: 15, strongThreshold: 40 };

  getRegressionLine(index: number): RegressionLine | null {
    const meanPrice = this.series.getSma(index, this.period);
    if (meanPrice === null) return null;
    const halfRise = (this.computeSlope(index) * (this.period - 1)) / 2;
    return {
      startIndex: index - this.period + 1,
      startPrice: meanPrice - halfRise,
      endIndex: index,
      endPrice: meanPrice + halfRise,
    };
  }

  protected computeValue(index: number): number {
    const rise = CANDLES_PER_ATR * this.computeSlope(index);
    return Math.atan(this.series.divideByAtr(index, rise)) * DEGREES_PER_RADIAN;
  }

  /** Closes equally far from the window's middle have opposite weights, so they are paired. */
  private computeSlope(index: number): number {
    const { period } = this;
    const { closes } = this.series;
    let weightedSum = 0;
    for (let left = index - period + 1, right = index; left < right; left++, right--) {
      weightedSum += (right - left) * (closes[right] - closes[left]);
    }
    return (6 * weightedSum) / (period * (period * period - 1));
  }
}

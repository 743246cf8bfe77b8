import { Oscillator } from './Oscillator';

/** The mean of the unsmoothed %K over the available periods 5, 10, … 50. */
export class StochasticHeatmap extends Oscillator {
  readonly id = 'stochasticHeatmap';
  readonly periods = [5, 10, 15, 20, 25, 30, 35, 40, 45, 50] as const;
  readonly minimumCandleCount = this.periods[0];
  readonly scale = { center: 50, weakThreshold: 15, strongThreshold: 30 };

  /** Returns the %K of each of `periods`, in order, omitting those with too few candles. */
  listPercentKs(index: number): number[] {
    if (!this.hasVote(index)) return [];
    const { periods } = this;
    const { candles } = this.series;
    const { close } = candles[index];
    const percentKs: number[] = [];
    let low = close;
    let high = close;
    // Each window contains the previous one, so one backward scan serves all the periods.
    let windowIndex = index;
    for (let row = 0; row < periods.length && periods[row] <= index + 1; row++) {
      for (const stopIndex = index - periods[row]; windowIndex > stopIndex; windowIndex--) {
        const candle = candles[windowIndex];
        if (candle.low < low) low = candle.low;
        if (candle.high > high) high = candle.high;
      }
      percentKs[row] = high === low ? 50 : (100 * (close - low)) / (high - low);
    }
    return percentKs;
  }

  protected computeValue(index: number): number {
    const percentKs = this.listPercentKs(index);
    let sum = 0;
    for (let row = 0; row < percentKs.length; row++) sum += percentKs[row];
    return sum / percentKs.length;
  }
}

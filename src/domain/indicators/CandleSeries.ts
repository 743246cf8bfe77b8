import type { Candle } from '../candles/candle';
import { ExponentialAverage } from './ExponentialAverage';

export const ATR_PERIOD = 14;
export const RSI_PERIOD = 14;

export interface PriceRange {
  low: number;
  high: number;
}

/** The candles of one timeframe, with the columns that more than one indicator reads. */
export class CandleSeries {
  readonly closes: number[] = [];
  readonly trueRanges: number[] = [];
  private readonly gains: number[] = [];
  private readonly losses: number[] = [];
  /** `closeSums[count]` is the sum of the first `count` closes. */
  private readonly closeSums = [0];
  private readonly atr = ExponentialAverage.createWilderAverage(this.trueRanges, ATR_PERIOD);
  private readonly averageGain = ExponentialAverage.createWilderAverage(this.gains, RSI_PERIOD);
  private readonly averageLoss = ExponentialAverage.createWilderAverage(this.losses, RSI_PERIOD);

  constructor(readonly candles: readonly Candle[]) {}

  /** Recomputes the columns from `startIndex` to the last candle. */
  updateColumns(startIndex: number): void {
    const { candles, closes, closeSums, trueRanges, gains, losses } = this;
    const candleCount = candles.length;
    for (let index = startIndex; index < candleCount; index++) {
      const { high, low, close } = candles[index];
      const previousClose = index > 0 ? closes[index - 1] : close;
      closes[index] = close;
      closeSums[index + 1] = closeSums[index] + close;
      gains[index] = close > previousClose ? close - previousClose : 0;
      losses[index] = close < previousClose ? previousClose - close : 0;
      const trueHigh = high > previousClose ? high : previousClose;
      const trueLow = low < previousClose ? low : previousClose;
      trueRanges[index] = trueHigh - trueLow;
    }
    this.atr.updateValues(startIndex);
    this.averageGain.updateValues(startIndex);
    this.averageLoss.updateValues(startIndex);
  }

  /** Returns whether there are `candleCount` candles that end at `index`. */
  hasWindow(index: number, candleCount: number): boolean {
    return index >= candleCount - 1 && index < this.candles.length;
  }

  getSma(index: number, period: number): number | null {
    if (!this.hasWindow(index, period)) return null;
    return (this.closeSums[index + 1] - this.closeSums[index + 1 - period]) / period;
  }

  /** Returns `priceChange` in units of the ATR at `index` (14 or more), or 0 if that ATR is 0. */
  divideByAtr(index: number, priceChange: number): number {
    const atr = this.atr.values[index];
    return atr === 0 ? 0 : priceChange / atr;
  }

  /** Returns the RSI at `index` (14 or more); 50 if the close has never changed. */
  getRsi(index: number): number {
    const gain = this.averageGain.values[index];
    const loss = this.averageLoss.values[index];
    return gain + loss === 0 ? 50 : (100 * gain) / (gain + loss);
  }

  /** Returns the lowest low and the highest high from `startIndex` to `endIndex`, inclusive. */
  getPriceRange(startIndex: number, endIndex: number): PriceRange {
    const { candles } = this;
    let { low, high } = candles[endIndex];
    for (let index = startIndex; index < endIndex; index++) {
      const candle = candles[index];
      if (candle.low < low) low = candle.low;
      if (candle.high > high) high = candle.high;
    }
    return { low, high };
  }
}

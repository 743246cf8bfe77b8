import type { Candle } from '../candles/candle';

/** The period of the ATR and of the RSI. */
export const WILDER_PERIOD = 14;

export interface PriceRange {
  low: number;
  high: number;
}

/** The candles of one timeframe, with the columns that more than one indicator reads. */
export class CandleSeries {
  readonly closes: number[];
  /** A true range, a gain and a loss exist from index 1 on. */
  readonly trueRanges: number[];
  /** `closeSums[count]` is the sum of the first `count` closes. */
  private readonly closeSums: number[];
  private readonly atrs: number[];
  private readonly averageGains: number[];
  private readonly averageLosses: number[];

  constructor(readonly candles: readonly Candle[]) {
    this.closes = new Array(candles.length);
    this.trueRanges = new Array(candles.length);
    this.closeSums = new Array(candles.length + 1);
    this.closeSums[0] = 0;
    this.atrs = new Array(candles.length);
    this.averageGains = new Array(candles.length);
    this.averageLosses = new Array(candles.length);
  }

  /** Recomputes the columns from `startIndex` to the last candle. */
  updateColumns(startIndex: number): void {
    const { candles, closes, closeSums, trueRanges, atrs, averageGains, averageLosses } = this;
    const candleCount = candles.length;
    let closeSum = closeSums[startIndex];
    let previousClose = startIndex > 0 ? closes[startIndex - 1] : 0;
    let atr = startIndex > 0 ? atrs[startIndex - 1] : 0;
    let gain = startIndex > 0 ? averageGains[startIndex - 1] : 0;
    let loss = startIndex > 0 ? averageLosses[startIndex - 1] : 0;
    for (let index = startIndex; index < candleCount; index++) {
      const { high, low, close } = candles[index];
      if (index > 0) {
        const trueHigh = high > previousClose ? high : previousClose;
        const trueLow = low < previousClose ? low : previousClose;
        const trueRange = trueHigh - trueLow;
        // Dividing by the input count makes a Wilder average start as the simple mean.
        const divisor = index < WILDER_PERIOD ? index : WILDER_PERIOD;
        atr += (trueRange - atr) / divisor;
        gain += ((close > previousClose ? close - previousClose : 0) - gain) / divisor;
        loss += ((close < previousClose ? previousClose - close : 0) - loss) / divisor;
        trueRanges[index] = trueRange;
      }
      closeSum += close;
      closes[index] = close;
      closeSums[index + 1] = closeSum;
      atrs[index] = atr;
      averageGains[index] = gain;
      averageLosses[index] = loss;
      previousClose = close;
    }
  }

  /** Returns whether there are `candleCount` candles that end at `index`. */
  hasWindow(index: number, candleCount: number): boolean {
    return index >= candleCount - 1 && index < this.candles.length;
  }

  getSma(index: number, period: number): number | null {
    const { closeSums } = this;
    const count = index + 1;
    if (count < period || count >= closeSums.length) return null;
    return (closeSums[count] - closeSums[count - period]) / period;
  }

  /** Returns `priceChange` in units of the ATR at `index` (14 or more), or 0 if that ATR is 0. */
  divideByAtr(index: number, priceChange: number): number {
    const atr = this.atrs[index];
    return atr === 0 ? 0 : priceChange / atr;
  }

  /** Returns the RSI at `index` (14 or more); 50 if the close has never changed. */
  getRsi(index: number): number {
    const gain = this.averageGains[index];
    const loss = this.averageLosses[index];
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

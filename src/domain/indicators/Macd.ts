import type { Vote } from '../analysis/analysis';
import { compareNumbers } from './compareNumbers';
import { Indicator } from './Indicator';

/** EMA 12 minus EMA 26. It gets ±1 for its side of zero, and ±1 for its side of the signal line. */
export class Macd extends Indicator {
  readonly id = 'macd';
  readonly fastPeriod = 12;
  readonly slowPeriod = 26;
  readonly signalPeriod = 9;
  readonly minimumCandleCount = this.slowPeriod + this.signalPeriod - 1;

  private readonly fastEmas = new Array<number>(this.series.candles.length);
  private readonly slowEmas = new Array<number>(this.series.candles.length);
  private readonly signals = new Array<number>(this.series.candles.length);

  updateColumns(startIndex: number): void {
    const { fastPeriod, slowPeriod, signalPeriod, fastEmas, slowEmas, signals } = this;
    const { closes } = this.series;
    const candleCount = closes.length;
    const fastDivisor = (fastPeriod + 1) / 2;
    const slowDivisor = (slowPeriod + 1) / 2;
    const signalDivisor = (signalPeriod + 1) / 2;

    let fast = startIndex > 0 ? fastEmas[startIndex - 1] : 0;
    let slow = startIndex > 0 ? slowEmas[startIndex - 1] : 0;
    let signal = startIndex > 0 ? signals[startIndex - 1] : 0;
    for (let index = startIndex; index < candleCount; index++) {
      const close = closes[index];
      // Dividing by the input count makes an EMA start as the simple mean.
      fast += (close - fast) / (index < fastPeriod ? index + 1 : fastDivisor);
      slow += (close - slow) / (index < slowPeriod ? index + 1 : slowDivisor);
      const valueCount = index - slowPeriod + 2;
      if (valueCount > 0) {
        signal +=
          (fast - slow - signal) / (valueCount <= signalPeriod ? valueCount : signalDivisor);
      }
      fastEmas[index] = fast;
      slowEmas[index] = slow;
      signals[index] = signal;
    }
  }

  getSignal(index: number): number | null {
    return this.hasVote(index) ? this.signals[index] : null;
  }

  getHistogram(index: number): number | null {
    return this.hasVote(index) ? this.computeValue(index) - this.signals[index] : null;
  }

  protected computeValue(index: number): number {
    return this.fastEmas[index] - this.slowEmas[index];
  }

  computeVote(index: number): Vote {
    const value = this.computeValue(index);
    return (compareNumbers(value, 0) + compareNumbers(value, this.signals[index])) as Vote;
  }
}

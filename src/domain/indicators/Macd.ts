import type { Vote } from '../analysis/analysis';
import { compareNumbers } from './compareNumbers';
import { Indicator } from './Indicator';

/** Returns the weight of an EMA's input. That of the first `period` inputs gives their mean. */
function getEmaWeight(inputIndex: number, period: number): number {
  if (inputIndex < 0) return 0;
  return inputIndex < period ? 1 / (inputIndex + 1) : 2 / (period + 1);
}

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
    const warmUpCount = this.minimumCandleCount;

    let fast = startIndex > 0 ? fastEmas[startIndex - 1] : 0;
    let slow = startIndex > 0 ? slowEmas[startIndex - 1] : 0;
    let signal = startIndex > 0 ? signals[startIndex - 1] : 0;
    let fastWeight = 0;
    let slowWeight = 0;
    let signalWeight = 0;
    for (let index = startIndex; index < candleCount; index++) {
      // The weights are constant after the warm-up.
      if (index <= warmUpCount || index === startIndex) {
        fastWeight = getEmaWeight(index, fastPeriod);
        slowWeight = getEmaWeight(index, slowPeriod);
        signalWeight = getEmaWeight(index - (slowPeriod - 1), signalPeriod);
      }
      const close = closes[index];
      fast += (close - fast) * fastWeight;
      slow += (close - slow) * slowWeight;
      signal += (fast - slow - signal) * signalWeight;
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

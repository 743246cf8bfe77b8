import type { Vote } from '../analysis/analysis';
import { compareNumbers } from './compareNumbers';
import { ExponentialAverage } from './ExponentialAverage';
import { Indicator } from './Indicator';

/** EMA 12 minus EMA 26. It gets ±1 for its side of zero, and ±1 for its side of the signal line. */
export class Macd extends Indicator {
  readonly id = 'macd';
  readonly fastPeriod = 12;
  readonly slowPeriod = 26;
  readonly signalPeriod = 9;
  readonly minimumCandleCount = this.slowPeriod + this.signalPeriod - 1;

  private readonly fastEma = ExponentialAverage.createEma(this.series.closes, this.fastPeriod);
  private readonly slowEma = ExponentialAverage.createEma(this.series.closes, this.slowPeriod);
  private readonly line: number[] = [];
  private readonly signal = ExponentialAverage.createEma(
    this.line,
    this.signalPeriod,
    this.slowEma.firstIndex,
  );

  updateColumns(startIndex: number): void {
    this.fastEma.updateValues(startIndex);
    this.slowEma.updateValues(startIndex);
    const { line } = this;
    const fastValues = this.fastEma.values;
    const slowValues = this.slowEma.values;
    for (let index = startIndex; index < slowValues.length; index++) {
      line[index] = fastValues[index] - slowValues[index];
    }
    this.signal.updateValues(startIndex);
  }

  getSignal(index: number): number | null {
    return this.hasVote(index) ? this.signal.values[index] : null;
  }

  getHistogram(index: number): number | null {
    return this.hasVote(index) ? this.line[index] - this.signal.values[index] : null;
  }

  protected computeValue(index: number): number {
    return this.line[index];
  }

  protected computeVote(index: number): Vote {
    const value = this.line[index];
    return (compareNumbers(value, 0) + compareNumbers(value, this.signal.values[index])) as Vote;
  }
}

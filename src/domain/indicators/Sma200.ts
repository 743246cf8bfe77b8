import type { Vote } from '../analysis/analysis';
import type { Sign } from './compareNumbers';
import { Crossover } from './Crossover';
import { Indicator } from './Indicator';

/**
 * Votes for the side of SMA 200 that the close is on, if it was on the other side on any of the
 * 100 candles before. The value is the percent distance of the close from the average.
 */
export class Sma200 extends Indicator {
  readonly id = 'sma200';
  readonly period = 200;
  readonly lookbackCount = 100;
  readonly minimumCandleCount = this.period;

  private readonly crossover = new Crossover(
    (index) => this.series.closes[index],
    (index) => this.getAverage(index),
  );

  updateColumns(startIndex: number): void {
    this.crossover.invalidateValues(startIndex);
  }

  getAverage(index: number): number | null {
    return this.series.getSma(index, this.period);
  }

  /** Returns 1 if the close crosses above the average at `index`, -1 if below, and otherwise 0. */
  getBreakout(index: number): Sign {
    return this.crossover.getCross(index);
  }

  protected computeValue(index: number): number | null {
    const average = this.getAverage(index);
    return average === null ? null : 100 * (this.series.closes[index] / average - 1);
  }

  protected computeVote(index: number): Vote {
    const side = this.crossover.getValue(index);
    if (side === 0) return 0;
    for (let age = 1; age <= this.lookbackCount; age++) {
      if (this.crossover.getValue(index - age) === -side) return side;
    }
    return 0;
  }
}

import type { Vote } from '../analysis/analysis';
import type { Sign } from './compareNumbers';
import { Crossover } from './Crossover';
import { Indicator } from './Indicator';

/** The latest cross of SMA 20 and SMA 60 in the last 10 candles. The value is its age in candles. */
export class MovingAverageCross extends Indicator {
  readonly id = 'movingAverageCross';
  readonly fastPeriod = 20;
  readonly slowPeriod = 60;
  readonly lookbackCount = 10;
  readonly minimumCandleCount = this.slowPeriod + 1;

  private readonly crossover = new Crossover(
    (index) => this.getFastAverage(index),
    (index) => this.getSlowAverage(index),
  );

  updateColumns(startIndex: number): void {
    this.crossover.invalidateValues(startIndex);
  }

  getFastAverage(index: number): number | null {
    return this.series.getSma(index, this.fastPeriod);
  }

  getSlowAverage(index: number): number | null {
    return this.series.getSma(index, this.slowPeriod);
  }

  /** Returns 1 for a golden cross at `index`, -1 for a dead cross, and otherwise 0. */
  getCross(index: number): Sign {
    return this.crossover.getCross(index);
  }

  protected computeValue(index: number): number | null {
    for (let age = 0; age < this.lookbackCount; age++) {
      if (this.crossover.getCross(index - age) !== 0) return age;
    }
    return null;
  }

  protected computeVote(index: number): Vote {
    const age = this.computeValue(index);
    return age === null ? 0 : this.getCross(index - age);
  }
}

import type { Vote } from '../analysis/analysis';
import { compareNumbers, type Sign } from './compareNumbers';
import { detectCross } from './detectCross';
import { EventAgeColumn } from './EventAgeColumn';
import { Indicator } from './Indicator';

/** The latest cross of SMA 20 and SMA 60 in the last 10 candles. The value is its age in candles. */
export class MovingAverageCross extends Indicator {
  readonly id = 'movingAverageCross';
  readonly fastPeriod = 20;
  readonly slowPeriod = 60;
  readonly lookbackCount = 10;
  readonly minimumCandleCount = this.slowPeriod + 1;

  private readonly crossAges = new EventAgeColumn(
    this.lookbackCount - 1,
    (index) => this.getCross(index) !== 0,
  );

  updateColumns(startIndex: number): void {
    this.crossAges.invalidateValues(startIndex);
  }

  getFastAverage(index: number): number | null {
    return this.series.getSma(index, this.fastPeriod);
  }

  getSlowAverage(index: number): number | null {
    return this.series.getSma(index, this.slowPeriod);
  }

  /** Returns 1 if the fast average is above the slow one, -1 if below, and otherwise 0. */
  getSide(index: number): Sign {
    const fast = this.series.getSma(index, this.fastPeriod);
    const slow = this.series.getSma(index, this.slowPeriod);
    return fast === null || slow === null ? 0 : compareNumbers(fast, slow);
  }

  /** Returns 1 for a golden cross at `index`, -1 for a dead cross, and otherwise 0. */
  getCross(index: number): Sign {
    return detectCross(this, index);
  }

  protected computeValue(index: number): number | null {
    return this.crossAges.getAge(index);
  }

  computeVote(index: number): Vote {
    const age = this.computeValue(index);
    return age === null ? 0 : this.getCross(index - age);
  }
}

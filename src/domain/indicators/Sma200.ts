import type { Vote } from '../analysis/analysis';
import { compareNumbers, type Sign } from './compareNumbers';
import { detectCross } from './detectCross';
import { EventAgeColumn } from './EventAgeColumn';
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

  private readonly aboveAges = this.createSideAgeColumn(1);
  private readonly belowAges = this.createSideAgeColumn(-1);

  updateColumns(startIndex: number): void {
    this.aboveAges.invalidateValues(startIndex);
    this.belowAges.invalidateValues(startIndex);
  }

  getAverage(index: number): number | null {
    return this.series.getSma(index, this.period);
  }

  /** Returns 1 if the close is above the average, -1 if below, and otherwise 0. */
  getSide(index: number): Sign {
    const average = this.series.getSma(index, this.period);
    return average === null ? 0 : compareNumbers(this.series.closes[index], average);
  }

  /** Returns 1 if the close crosses above the average at `index`, -1 if below, and otherwise 0. */
  getBreakout(index: number): Sign {
    return detectCross(this, index);
  }

  protected computeValue(index: number): number | null {
    const average = this.getAverage(index);
    return average === null ? null : 100 * (this.series.closes[index] / average - 1);
  }

  computeVote(index: number): Vote {
    const side = this.getSide(index);
    const oppositeSideAges = side > 0 ? this.belowAges : this.aboveAges;
    return oppositeSideAges.getAge(index) === null ? 0 : side;
  }

  private createSideAgeColumn(side: Sign): EventAgeColumn {
    return new EventAgeColumn(this.lookbackCount, (index) => this.getSide(index) === side);
  }
}

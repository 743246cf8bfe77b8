import type { Vote } from '../analysis/analysis';
import { WILDER_PERIOD } from './CandleSeries';
import { compareNumbers } from './compareNumbers';
import { EventAgeColumn } from './EventAgeColumn';
import { Indicator } from './Indicator';

/** 1 is bullish and reads lows; -1 is bearish and reads highs. */
type DivergenceDirection = 1 | -1;

interface Pivot {
  index: number;
  price: number;
  rsi: number;
}

interface DivergenceLine {
  direction: DivergenceDirection;
  start: Pivot;
  end: Pivot;
}

/**
 * The latest divergence of price and RSI that was confirmed in the last 10 candles. A lower pivot
 * low with a higher RSI is bullish, and a higher pivot high with a lower RSI is bearish. The value
 * is the number of candles since the confirmation.
 */
export class Divergence extends Indicator {
  readonly id = 'divergence';
  readonly rsiPeriod = WILDER_PERIOD;
  /** A pivot is the extreme of this many candles on each side, and is confirmed by the last. */
  readonly pivotRadius = 5;
  readonly maxPivotDistance = 60;
  readonly lookbackCount = 10;
  readonly minimumCandleCount = 30;

  private readonly confirmationAges = new EventAgeColumn(
    this.lookbackCount - 1,
    (index) => this.listConfirmedLines(index).length > 0,
  );

  updateColumns(startIndex: number): void {
    this.confirmationAges.invalidateValues(startIndex);
  }

  getRsi(index: number): number | null {
    return this.series.hasWindow(index, this.rsiPeriod + 1) ? this.series.getRsi(index) : null;
  }

  /** Returns the divergences that the candle at `index` confirms: at most one in each direction. */
  listConfirmedLines(index: number): DivergenceLine[] {
    const lines: DivergenceLine[] = [];
    if (index >= this.series.candles.length) return lines;
    const bullishLine = this.findLine(index - this.pivotRadius, 1);
    const bearishLine = this.findLine(index - this.pivotRadius, -1);
    if (bullishLine) lines.push(bullishLine);
    if (bearishLine) lines.push(bearishLine);
    return lines;
  }

  protected computeValue(index: number): number | null {
    return this.computeVote(index) === 0 ? null : this.confirmationAges.getAge(index);
  }

  computeVote(index: number): Vote {
    const age = this.confirmationAges.getAge(index);
    if (age === null) return 0;
    const lines = this.listConfirmedLines(index - age);
    // A bullish and a bearish divergence on one candle cancel each other.
    return lines.length === 1 ? lines[0].direction : 0;
  }

  private findLine(endIndex: number, direction: DivergenceDirection): DivergenceLine | null {
    if (!this.isPivot(endIndex, direction)) return null;
    for (let distance = this.pivotRadius + 1; distance <= this.maxPivotDistance; distance++) {
      if (!this.isPivot(endIndex - distance, direction)) continue;
      const start = this.createPivot(endIndex - distance, direction);
      const end = this.createPivot(endIndex, direction);
      const isDivergence =
        compareNumbers(start.price, end.price) === direction &&
        compareNumbers(end.rsi, start.rsi) === direction;
      return isDivergence ? { direction, start, end } : null;
    }
    return null;
  }

  /** A pivot must have an RSI. Of equal extremes, the first is the pivot. */
  private isPivot(index: number, direction: DivergenceDirection): boolean {
    if (index < this.rsiPeriod) return false;
    const { candles } = this.series;
    const { low, high } = candles[index];
    for (let distance = 1; distance <= this.pivotRadius; distance++) {
      const before = candles[index - distance];
      const after = candles[index + distance];
      const isExtreme =
        direction > 0
          ? low < before.low && low <= after.low
          : high > before.high && high >= after.high;
      if (!isExtreme) return false;
    }
    return true;
  }

  private createPivot(index: number, direction: DivergenceDirection): Pivot {
    const { low, high } = this.series.candles[index];
    return { index, price: direction > 0 ? low : high, rsi: this.series.getRsi(index) };
  }
}

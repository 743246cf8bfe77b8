import type { Vote } from '../analysis/analysis';
import { RSI_PERIOD } from './CandleSeries';
import { compareNumbers } from './compareNumbers';
import { Indicator } from './Indicator';
import { LazyColumn } from './LazyColumn';

/** 1 is bullish and reads lows; -1 is bearish and reads highs. */
type DivergenceDirection = 1 | -1;

export interface Pivot {
  index: number;
  price: number;
  rsi: number;
}

export interface DivergenceLine {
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
  /** A pivot is the extreme of this many candles on each side, and is confirmed by the last. */
  readonly pivotRadius = 5;
  readonly maxPivotDistance = 60;
  readonly lookbackCount = 10;
  readonly minimumCandleCount = 30;

  private readonly confirmedLines = new LazyColumn((index) => {
    const pivotIndex = index - this.pivotRadius;
    return [this.findLine(pivotIndex, 1), this.findLine(pivotIndex, -1)].filter(
      (line) => line !== null,
    );
  });

  updateColumns(startIndex: number): void {
    this.confirmedLines.invalidateValues(startIndex);
  }

  getRsi(index: number): number | null {
    return this.series.hasWindow(index, RSI_PERIOD + 1) ? this.series.getRsi(index) : null;
  }

  /** Returns the divergences that the candle at `index` confirms: at most one in each direction. */
  listConfirmedLines(index: number): readonly DivergenceLine[] {
    return this.series.hasWindow(index, 1) ? this.confirmedLines.getValue(index) : [];
  }

  protected computeValue(index: number): number | null {
    for (let age = 0; age < this.lookbackCount; age++) {
      const lineCount = this.confirmedLines.getValue(index - age).length;
      // A bullish and a bearish divergence on one candle cancel each other.
      if (lineCount > 0) return lineCount === 1 ? age : null;
    }
    return null;
  }

  protected computeVote(index: number): Vote {
    const age = this.computeValue(index);
    return age === null ? 0 : this.confirmedLines.getValue(index - age)[0].direction;
  }

  private findLine(endIndex: number, direction: DivergenceDirection): DivergenceLine | null {
    const end = this.findPivot(endIndex, direction);
    if (!end) return null;
    for (let distance = 1; distance <= this.maxPivotDistance; distance++) {
      const start = this.findPivot(endIndex - distance, direction);
      if (!start) continue;
      const isDivergence =
        compareNumbers(start.price, end.price) === direction &&
        compareNumbers(end.rsi, start.rsi) === direction;
      return isDivergence ? { direction, start, end } : null;
    }
    return null;
  }

  /** Of equal extremes, the first is the pivot. */
  private findPivot(index: number, direction: DivergenceDirection): Pivot | null {
    if (index < RSI_PERIOD) return null;
    const price = this.getExtreme(index, direction);
    for (let distance = 1; distance <= this.pivotRadius; distance++) {
      if (direction * (this.getExtreme(index - distance, direction) - price) <= 0) return null;
      if (direction * (this.getExtreme(index + distance, direction) - price) < 0) return null;
    }
    return { index, price, rsi: this.series.getRsi(index) };
  }

  private getExtreme(index: number, direction: DivergenceDirection): number {
    const candle = this.series.candles[index];
    return direction > 0 ? candle.low : candle.high;
  }
}

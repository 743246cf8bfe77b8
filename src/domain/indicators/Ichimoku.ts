import type { Vote } from '../analysis/analysis';
import { compareNumbers } from './compareNumbers';
import { Indicator } from './Indicator';
import { PriceRangeColumn } from './PriceRangeColumn';

export interface IchimokuCloud {
  spanA: number;
  spanB: number;
}

/**
 * ±1 for a close above or below the cloud, and ±2 if the conversion line is on the same side of
 * the base line.
 */
export class Ichimoku extends Indicator {
  readonly id = 'ichimoku';
  readonly conversionPeriod = 9;
  readonly basePeriod = 26;
  readonly spanBPeriod = 52;
  /** The number of candles by which the cloud runs ahead of the price. */
  readonly displacement = 25;
  readonly minimumCandleCount = this.spanBPeriod + this.displacement;

  private readonly conversionLine = new PriceRangeColumn(this.series, this.conversionPeriod);
  private readonly baseLine = new PriceRangeColumn(this.series, this.basePeriod);
  private readonly spanBLine = new PriceRangeColumn(this.series, this.spanBPeriod);

  updateColumns(startIndex: number): void {
    this.conversionLine.invalidateValues(startIndex);
    this.baseLine.invalidateValues(startIndex);
    this.spanBLine.invalidateValues(startIndex);
  }

  getConversionLine(index: number): number | null {
    const { series, conversionPeriod, conversionLine } = this;
    return series.hasWindow(index, conversionPeriod) ? conversionLine.getMidpoint(index) : null;
  }

  getBaseLine(index: number): number | null {
    return this.series.hasWindow(index, this.basePeriod) ? this.baseLine.getMidpoint(index) : null;
  }

  /** Returns the spans drawn at `index`, which can be up to `displacement` past the last candle. */
  getCloud(index: number): IchimokuCloud | null {
    const hasCloud = this.series.hasWindow(index - this.displacement, this.spanBPeriod);
    return hasCloud ? this.computeCloud(index) : null;
  }

  protected computeValue(): null {
    return null;
  }

  computeVote(index: number): Vote {
    const close = this.series.closes[index];
    const { spanA, spanB } = this.computeCloud(index);
    const side = compareNumbers(close, spanA);
    if (side === 0 || side !== compareNumbers(close, spanB)) return 0;
    const conversion = this.conversionLine.getMidpoint(index);
    const base = this.baseLine.getMidpoint(index);
    return compareNumbers(conversion, base) === side ? ((2 * side) as Vote) : side;
  }

  private computeCloud(index: number): IchimokuCloud {
    const sourceIndex = index - this.displacement;
    return {
      spanA:
        (this.conversionLine.getMidpoint(sourceIndex) + this.baseLine.getMidpoint(sourceIndex)) / 2,
      spanB: this.spanBLine.getMidpoint(sourceIndex),
    };
  }
}

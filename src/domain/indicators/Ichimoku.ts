import type { Vote } from '../analysis/analysis';
import { compareNumbers } from './compareNumbers';
import { Indicator } from './Indicator';
import { LazyColumn } from './LazyColumn';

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

  private readonly conversionLine = this.createMidpointColumn(this.conversionPeriod);
  private readonly baseLine = this.createMidpointColumn(this.basePeriod);
  private readonly spanBLine = this.createMidpointColumn(this.spanBPeriod);

  updateColumns(startIndex: number): void {
    this.conversionLine.invalidateValues(startIndex);
    this.baseLine.invalidateValues(startIndex);
    this.spanBLine.invalidateValues(startIndex);
  }

  getConversionLine(index: number): number | null {
    const { series, conversionPeriod, conversionLine } = this;
    return series.hasWindow(index, conversionPeriod) ? conversionLine.getValue(index) : null;
  }

  getBaseLine(index: number): number | null {
    return this.series.hasWindow(index, this.basePeriod) ? this.baseLine.getValue(index) : null;
  }

  /** Returns the spans drawn at `index`, which can be up to `displacement` past the last candle. */
  getCloud(index: number): IchimokuCloud | null {
    const hasCloud = this.series.hasWindow(index - this.displacement, this.spanBPeriod);
    return hasCloud ? this.computeCloud(index) : null;
  }

  protected computeValue(): null {
    return null;
  }

  protected computeVote(index: number): Vote {
    const close = this.series.closes[index];
    const { spanA, spanB } = this.computeCloud(index);
    const side = compareNumbers(close, spanA);
    if (side === 0 || side !== compareNumbers(close, spanB)) return 0;
    const conversion = this.conversionLine.getValue(index);
    const base = this.baseLine.getValue(index);
    return compareNumbers(conversion, base) === side ? ((2 * side) as Vote) : side;
  }

  private computeCloud(index: number): IchimokuCloud {
    const sourceIndex = index - this.displacement;
    return {
      spanA: (this.conversionLine.getValue(sourceIndex) + this.baseLine.getValue(sourceIndex)) / 2,
      spanB: this.spanBLine.getValue(sourceIndex),
    };
  }

  private createMidpointColumn(period: number): LazyColumn<number> {
    return new LazyColumn((index) => {
      const { low, high } = this.series.getPriceRange(index - period + 1, index);
      return (low + high) / 2;
    });
  }
}

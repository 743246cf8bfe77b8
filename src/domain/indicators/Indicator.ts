import type { IndicatorId, Vote } from '../analysis/analysis';
import type { CandleSeries } from './CandleSeries';

/**
 * One indicator on one timeframe. The badge, the charts and Signal History all read it by candle
 * index. A result at `index` depends on no later candle, and is null where it does not exist.
 */
export abstract class Indicator {
  abstract readonly id: IndicatorId;
  /** With fewer candles there is no vote. */
  abstract readonly minimumCandleCount: number;

  constructor(protected readonly series: CandleSeries) {}

  /** Recomputes this indicator's own columns from `startIndex` on, after those of `series`. */
  updateColumns(_startIndex: number): void {}

  /** Returns the vote before the low-volatility rule. */
  getVote(index: number): Vote | null {
    return this.series.hasWindow(index, this.minimumCandleCount) ? this.computeVote(index) : null;
  }

  /** Returns the figure behind the vote. Some indicators have none, or none for a vote of 0. */
  getValue(index: number): number | null {
    return this.hasVote(index) ? this.computeValue(index) : null;
  }

  /** Returns the figures other than the value that a rationale line quotes. */
  getParams(_index: number): Record<string, number> {
    return {};
  }

  protected hasVote(index: number): boolean {
    return this.series.hasWindow(index, this.minimumCandleCount);
  }

  protected abstract computeValue(index: number): number | null;

  protected abstract computeVote(index: number): Vote;
}

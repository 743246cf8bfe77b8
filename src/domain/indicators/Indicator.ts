import type { IndicatorId, Vote } from '../analysis/analysis';
import type { CandleSeries } from './CandleSeries';

export interface Reading {
  vote: Vote;
  value: number | null;
}

/**
 * One indicator on one timeframe. The badge, the charts and Signal History all read it by candle
 * index. A result at `index` depends on no later candle, and is null where it does not exist.
 */
export abstract class Indicator {
  abstract readonly id: IndicatorId;
  /** With fewer candles there is no vote. */
  abstract readonly minimumCandleCount: number;

  constructor(protected readonly series: CandleSeries) {}

  /** Recomputes the indicator's own columns, if any, from `startIndex` on. `series` goes first. */
  updateColumns?(startIndex: number): void;

  /** Returns the vote before the low-volatility rule. */
  getVote(index: number): Vote | null {
    return this.hasVote(index) ? this.computeVote(index) : null;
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

  /** Like every `compute` method, it requires `minimumCandleCount` candles up to `index`. */
  computeReading(index: number): Reading {
    return { vote: this.computeVote(index), value: this.computeValue(index) };
  }

  abstract computeVote(index: number): Vote;

  protected abstract computeValue(index: number): number | null;
}

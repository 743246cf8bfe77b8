import { quantileSorted } from 'd3-array';
import type { Candle } from '../candles/candle';
import type { SignalEvent } from './signalEvent';

/** In traded days. */
export const RETURN_HORIZONS = [5, 20, 60] as const;
export type ReturnHorizon = (typeof RETURN_HORIZONS)[number];

export interface ReturnStatistics {
  /** In percent; null when `sampleSize` is 0. */
  median: number | null;
  sampleSize: number;
}

export interface ReturnSummary {
  horizon: ReturnHorizon;
  signals: ReturnStatistics;
  allDays: ReturnStatistics;
}

/** Returns the percent change in close from `index` to `index + horizon`, or null if pending. */
export function computeReturn(
  dailyCandles: readonly Candle[],
  index: number,
  horizon: ReturnHorizon,
): number | null {
  if (index + horizon >= dailyCandles.length) return null;
  return 100 * (dailyCandles[index + horizon].close / dailyCandles[index].close - 1);
}

function computeStatistics(returns: (number | null)[]): ReturnStatistics {
  // A typed array sorts natively, which without a JIT is faster than d3's `median`.
  const sample = new Float64Array(returns.filter((value) => value !== null)).sort();
  return { median: quantileSorted(Array.from(sample), 0.5) ?? null, sampleSize: sample.length };
}

/** Compares the returns after `events` with those after every day. Pending returns are excluded. */
export function summarizeReturns(
  events: readonly SignalEvent[],
  dailyCandles: readonly Candle[],
): ReturnSummary[] {
  return RETURN_HORIZONS.map((horizon) => ({
    horizon,
    signals: computeStatistics(events.map((event) => event[`ret${horizon}`])),
    allDays: computeStatistics(
      dailyCandles.map((_, index) => computeReturn(dailyCandles, index, horizon)),
    ),
  }));
}

import type { Timeframe } from '../candles/candle';
import { mapTimeframes } from '../candles/candleSet';
import {
  INDICATOR_IDS,
  STAGES,
  type Analysis,
  type IndicatorId,
  type TimeframePair,
} from './analysis';
import { getOptionalStage } from './scores';

const MIN_CONFLICT_DISTANCE = 3;

const PAIR_TIMEFRAMES: Record<TimeframePair, [Timeframe, Timeframe]> = {
  'D-W': ['D', 'W'],
  'D-M': ['D', 'M'],
  'W-M': ['W', 'M'],
};

export interface IndicatorConflict {
  pair: TimeframePair;
  timeframes: [Timeframe, Timeframe];
  /** The indicators whose votes on the two timeframes have opposite signs. */
  indicatorIds: IndicatorId[];
}

/** Returns the pairs of timeframes whose stages are 3 or more bands apart. */
export function findConflicts(scores: Record<Timeframe, number | null>): TimeframePair[] {
  const stages = mapTimeframes((timeframe) => getOptionalStage(scores[timeframe]));
  return (Object.keys(PAIR_TIMEFRAMES) as TimeframePair[]).filter((pair) => {
    const [left, right] = PAIR_TIMEFRAMES[pair].map((timeframe) => stages[timeframe]);
    if (left === null || right === null) return false;
    const distance = STAGES.indexOf(left) - STAGES.indexOf(right);
    return Math.abs(distance) >= MIN_CONFLICT_DISTANCE;
  });
}

export function listIndicatorConflicts(analysis: Analysis): IndicatorConflict[] {
  return analysis.conflicts.map((pair) => {
    const timeframes = PAIR_TIMEFRAMES[pair];
    const pairVotes = analysis.votes.filter(({ timeframe }) => timeframes.includes(timeframe));
    const indicatorIds = INDICATOR_IDS.filter((id) => {
      const votes = pairVotes.filter(({ indicatorId }) => indicatorId === id);
      return votes.some(({ vote }) => vote > 0) && votes.some(({ vote }) => vote < 0);
    });
    return { pair, timeframes, indicatorIds };
  });
}

import type { Timeframe } from '../candles/candle';
import { STAGES, type Analysis, type Stage } from './analysis';

export const TIMEFRAME_WEIGHTS: Readonly<Record<Timeframe, number>> = { D: 0.5, W: 0.3, M: 0.2 };

/** `STAGES[index]` lies between `STAGE_BOUNDARIES[index]` and `STAGE_BOUNDARIES[index + 1]`. */
export const STAGE_BOUNDARIES = [-2, -1.2, -0.4, 0, 0.4, 1.2, 2] as const;

/** Rounds to 9 decimals, so that the error of a floating-point sum cannot cross a boundary. */
function roundScore(score: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(score * 1e9) / 1e9 + 0;
}

/** A score on a boundary belongs to the stage farther from 0, and 0 itself is Neutral Bullish. */
export function getStage(score: number): Stage {
  const roundedScore = roundScore(score);
  let stageIndex = 0;
  for (; stageIndex < STAGES.length - 1; stageIndex++) {
    const upperBoundary = STAGE_BOUNDARIES[stageIndex + 1];
    if (upperBoundary < 0 ? roundedScore <= upperBoundary : roundedScore < upperBoundary) break;
  }
  return STAGES[stageIndex];
}

/** Returns the weighted sum of the timeframe scores, or null if any of them is null. */
export function combineScores({ D, W, M }: Record<Timeframe, number | null>): number | null {
  if (D === null || W === null || M === null) return null;
  return roundScore(TIMEFRAME_WEIGHTS.D * D + TIMEFRAME_WEIGHTS.W * W + TIMEFRAME_WEIGHTS.M * M);
}

export function getOptionalStage(score: number | null): Stage | null {
  return score === null ? null : getStage(score);
}

export function getTimeframeScore(analysis: Analysis, timeframe: Timeframe): number | null {
  return analysis[`score${timeframe}`];
}

export function getTimeframeStage(analysis: Analysis, timeframe: Timeframe): Stage | null {
  return getOptionalStage(getTimeframeScore(analysis, timeframe));
}

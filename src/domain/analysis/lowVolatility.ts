import { isAbove } from '../indicators/compareNumbers';
import { INDICATOR_IDS, type IndicatorId } from './analysis';

const CHANGE_COUNT = 14;
const MIN_MEAN_CHANGE_RATIO = 0.003;

const EXEMPT_IDS: IndicatorId[] = ['rsi', 'movingAverageCross', 'sma200', 'supertrend'];

/**
 * The indicators whose vote is 0 under low volatility. Without this rule the steady rise of a
 * money-market ETF would read as Extreme Greed.
 */
export const SUPPRESSED_IDS = new Set(INDICATOR_IDS.filter((id) => !EXEMPT_IDS.includes(id)));

export interface LowVolatility {
  /** The mean absolute change in close, as a percent of the last close. */
  meanChangePct: number;
}

/** Returns null unless the mean absolute change of the last 14 `closes` is below 0.3% of the last. */
export function detectLowVolatility(closes: readonly number[]): LowVolatility | null {
  const lastIndex = closes.length - 1;
  const changeCount = Math.min(CHANGE_COUNT, lastIndex);
  if (changeCount < 1) return null;
  const minChangeSum = MIN_MEAN_CHANGE_RATIO * closes[lastIndex] * changeCount;
  let changeSum = 0;
  for (let index = lastIndex; index > lastIndex - changeCount; index--) {
    changeSum += Math.abs(closes[index] - closes[index - 1]);
    if (changeSum >= minChangeSum) return null;
  }
  return isAbove(minChangeSum, changeSum)
    ? { meanChangePct: (100 * changeSum) / changeCount / closes[lastIndex] }
    : null;
}

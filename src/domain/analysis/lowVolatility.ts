import { isAbove } from '../indicators/compareNumbers';
import { INDICATOR_IDS, type IndicatorId } from './analysis';

const CHANGE_COUNT = 14;
const MIN_MEAN_CHANGE_RATIO = 0.003;

const EXEMPT_IDS: IndicatorId[] = ['rsi', 'movingAverageCross', 'sma200', 'supertrend'];
const SUPPRESSED_IDS = new Set(INDICATOR_IDS.filter((id) => !EXEMPT_IDS.includes(id)));

/** Returns whether the mean absolute change of the last 14 `closes` is below 0.3% of the last. */
function hasLowVolatility(closes: readonly number[]): boolean {
  const lastIndex = closes.length - 1;
  const changeCount = Math.min(CHANGE_COUNT, lastIndex);
  if (changeCount < 1) return false;
  const minChangeSum = MIN_MEAN_CHANGE_RATIO * closes[lastIndex] * changeCount;
  const stopIndex = lastIndex - changeCount;
  let changeSum = 0;
  for (let index = lastIndex; index > stopIndex && changeSum < minChangeSum; index--) {
    changeSum += Math.abs(closes[index] - closes[index - 1]);
  }
  return isAbove(minChangeSum, changeSum);
}

/**
 * Returns the indicators whose vote is 0 because the price barely moves, or null if it does move.
 * Without this rule the steady rise of a money-market ETF would read as Extreme Greed.
 */
export function getSuppressedIds(closes: readonly number[]): ReadonlySet<IndicatorId> | null {
  return hasLowVolatility(closes) ? SUPPRESSED_IDS : null;
}

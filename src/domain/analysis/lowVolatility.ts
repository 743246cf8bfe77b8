import { compareNumbers } from '../indicators/compareNumbers';
import type { IndicatorId } from './analysis';

const CHANGE_COUNT = 14;
const MIN_MEAN_CHANGE_PCT = 0.3;

/** The indicators that keep their vote when the price barely moves. */
export const LOW_VOLATILITY_EXEMPT_IDS: ReadonlySet<IndicatorId> = new Set([
  'rsi',
  'movingAverageCross',
  'sma200',
  'supertrend',
]);

/**
 * Returns whether the mean absolute change of the last 14 `closes` is below 0.3% of the last one.
 * Without this rule the steady rise of a money-market ETF would read as Extreme Greed.
 */
export function hasLowVolatility(closes: readonly number[]): boolean {
  const lastIndex = closes.length - 1;
  const changeCount = Math.min(CHANGE_COUNT, lastIndex);
  if (changeCount < 1) return false;
  let changeSum = 0;
  for (let index = lastIndex - changeCount + 1; index <= lastIndex; index++) {
    const change = closes[index] - closes[index - 1];
    changeSum += change < 0 ? -change : change;
  }
  const meanChangePct = (100 * changeSum) / changeCount / closes[lastIndex];
  return compareNumbers(meanChangePct, MIN_MEAN_CHANGE_PCT) < 0;
}

import type { CandleSet } from '../candles/candle';
import { addDays, getWeekdayIndex } from '../dates';
import { addMonths } from './addMonths';
import { MIN_SCORE_CANDLE_COUNT } from './TimeframeEvaluator';

/**
 * Returns the month (`YYYY-MM`) in which a stock without a stage first has one, if it keeps
 * trading from its last candle on. `candleSet` must have a daily candle.
 */
export function getFirstBadgeMonth({ D, W, M }: CandleSet): string {
  if (D.length === 0) throw new RangeError('candleSet.D must contain at least 1 candle');
  const asOf = D[D.length - 1].date;
  const missingWeekCount = MIN_SCORE_CANDLE_COUNT - W.length;
  const weeklyScoreDate = addDays(asOf, 7 * missingWeekCount - getWeekdayIndex(asOf));
  const monthlyScoreDate = addMonths(asOf, MIN_SCORE_CANDLE_COUNT - M.length);
  return (weeklyScoreDate > monthlyScoreDate ? weeklyScoreDate : monthlyScoreDate).slice(0, 7);
}

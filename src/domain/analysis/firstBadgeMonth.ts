import type { CandleSet } from '../candles/candle';
import { countCandlesBefore } from '../candles/periods';
import { addDays, getWeekdayIndex } from '../dates';
import { addMonths } from './addMonths';
import { MIN_SCORE_CANDLE_COUNT } from './TimeframeEvaluator';

const FRIDAY_INDEX = 4;

/**
 * Returns the month (`YYYY-MM`) in which a stock without a stage first has one, if it trades on
 * every weekday after `latestTradingDay`. The last candle of a halted stock is older than that day.
 */
export function getFirstBadgeMonth({ W, M }: CandleSet, latestTradingDay: string): string {
  const isFriday = getWeekdayIndex(latestTradingDay) === FRIDAY_INDEX;
  const nextDate = addDays(latestTradingDay, isFriday ? 3 : 1);
  const missingWeekCount = MIN_SCORE_CANDLE_COUNT - 1 - countCandlesBefore(W, nextDate, 'W');
  const missingMonthCount = MIN_SCORE_CANDLE_COUNT - 1 - countCandlesBefore(M, nextDate, 'M');
  const weeklyScoreDate = addDays(nextDate, 7 * missingWeekCount - getWeekdayIndex(nextDate));
  const monthlyScoreDate = addMonths(nextDate, Math.max(0, missingMonthCount));
  return (weeklyScoreDate > monthlyScoreDate ? weeklyScoreDate : monthlyScoreDate).slice(0, 7);
}

import type { CandleSet } from '../candles/candle';
import { truncateCandleSet } from '../candles/candleSet';
import { countCandlesBefore } from '../candles/periods';
import { addDays } from '../dates';
import { addMonths } from './addMonths';
import type { Stage } from './analysis';
import { analyzeStock } from './analyzeStock';
import { findFirstCoveredIndex } from './coverage';

export type PastStages = Record<'dayAgo' | 'weekAgo' | 'monthAgo', Stage | null>;

/**
 * Returns the stage on the previous traded day, 7 days before the last candle, and one calendar
 * month before it. Each is null if the stock had no stage then or `candleSet` is too short for it.
 */
export function getPastStages(code: string, candleSet: CandleSet): PastStages {
  if (candleSet.D.length === 0) return { dayAgo: null, weekAgo: null, monthAgo: null };
  const asOf = candleSet.D[candleSet.D.length - 1].date;
  const firstCoveredIndex = findFirstCoveredIndex(candleSet);

  function getStageOn(date: string): Stage | null {
    const dailyIndex = countCandlesBefore(candleSet.D, addDays(date, 1), 'D') - 1;
    if (dailyIndex < firstCoveredIndex) return null;
    return analyzeStock(code, truncateCandleSet(candleSet, dailyIndex))?.stage ?? null;
  }

  return {
    dayAgo: getStageOn(addDays(asOf, -1)),
    weekAgo: getStageOn(addDays(asOf, -7)),
    monthAgo: getStageOn(addMonths(asOf, -1)),
  };
}

import type { Candle, CandleSet, Timeframe } from './candle';
import { countCandlesBefore } from './periods';
import { resampleCandles } from './resampleCandles';

/** The 300 candles that a badge needs, plus enough to compute the badge of a month ago. */
const TRIMMED_DAILY_COUNT = 330;
const TRIMMED_WEEKLY_COUNT = 310;

export function mapTimeframes<Value>(
  getValue: (timeframe: Timeframe) => Value,
): Record<Timeframe, Value> {
  return { D: getValue('D'), W: getValue('W'), M: getValue('M') };
}

export function buildCandleSet(dailyCandles: Candle[]): CandleSet {
  return {
    D: dailyCandles,
    W: resampleCandles(dailyCandles, 'W'),
    M: resampleCandles(dailyCandles, 'M'),
  };
}

/** Returns the candles that the device downloads and caches. Monthly candles are never trimmed. */
export function trimCandleSet({ D, W, M }: CandleSet): CandleSet {
  return { D: D.slice(-TRIMMED_DAILY_COUNT), W: W.slice(-TRIMMED_WEEKLY_COUNT), M };
}

/** Returns the candles from the day, the week and the month of `fromDate` on. */
export function selectIncrement(candleSet: CandleSet, fromDate: string): CandleSet {
  return mapTimeframes((timeframe) => {
    const candles = candleSet[timeframe];
    return candles.slice(countCandlesBefore(candles, fromDate, timeframe));
  });
}

/** Replaces by period, not by date: the date of an unfinished week or month moves every day. */
function replacePeriods(candleSet: CandleSet, increment: CandleSet, fromDate: string): CandleSet {
  return mapTimeframes((timeframe) => {
    const candles = candleSet[timeframe];
    const keptCount = countCandlesBefore(candles, fromDate, timeframe);
    return candles.slice(0, keptCount).concat(increment[timeframe]);
  });
}

/** Returns `cachedSet` updated with the result of `selectIncrement` for the same `fromDate`. */
export function applyIncrement(
  cachedSet: CandleSet,
  increment: CandleSet,
  fromDate: string,
): CandleSet {
  return trimCandleSet(replacePeriods(cachedSet, increment, fromDate));
}

/**
 * Returns `candleSet` as it was on the day at `dailyIndex`, with that day's unfinished week and
 * month. The daily candles must reach back to the start of both.
 */
export function truncateCandleSet(candleSet: CandleSet, dailyIndex: number): CandleSet {
  const { date } = candleSet.D[dailyIndex];
  const startIndex = Math.min(
    countCandlesBefore(candleSet.D, date, 'W'),
    countCandlesBefore(candleSet.D, date, 'M'),
  );
  const recentSet = buildCandleSet(candleSet.D.slice(startIndex, dailyIndex + 1));
  return replacePeriods(candleSet, selectIncrement(recentSet, date), date);
}

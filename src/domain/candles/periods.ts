import { bisector } from 'd3-array';
import { DAY_MS } from '../dates';
import type { Candle, Timeframe } from './candle';

/** Day 0, 1970-01-01, was a Thursday: 3 days after the Monday that starts its week. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Returns the ordinal of the day, Monday-to-Sunday week or calendar month that contains `date`. */
export function getPeriodNumber(date: string, timeframe: Timeframe): number {
  if (timeframe === 'M') return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const dayNumber = Date.parse(date) / DAY_MS;
  return timeframe === 'D' ? dayNumber : Math.floor((dayNumber + EPOCH_WEEKDAY_INDEX) / 7);
}

/** Returns the number of `candles` that precede the period which contains `date`. */
export function countCandlesBefore(
  candles: readonly Candle[],
  date: string,
  timeframe: Timeframe,
): number {
  const periodBisector = bisector((candle: Candle) => getPeriodNumber(candle.date, timeframe));
  return periodBisector.left(candles, getPeriodNumber(date, timeframe));
}

import { addDays, getSeoulDateAndTime } from '@/src/domain';

/** Times of day in Asia/Seoul. Trading includes the after-market. */
export const TRADING_START_TIME = '09:00';
export const REGULAR_END_TIME = '15:30';
export const AFTER_MARKET_START_TIME = '16:00';
export const TRADING_END_TIME = '20:00';
/** By this time the sources have left their pre-open state and list the new trading day. */
export const AFTER_OPEN_TIME = '09:05';
/** By this time the sources no longer change the day's prices. */
export const DAY_FINISHED_TIME = '20:30';

/** Returns the last Seoul date, trading day or not, on which `timeOfDay` was reached by `now`. */
function getLastDateAt(timeOfDay: string, now: Date): string {
  const { date, time } = getSeoulDateAndTime(now);
  return time >= timeOfDay ? date : addDays(date, -1);
}

/** Returns the last date whose candle can no longer change. It need not be a trading day. */
export function getLastFinishedDate(now: Date): string {
  return getLastDateAt(DAY_FINISHED_TIME, now);
}

/** Returns whether the time in Seoul reached `timeOfDay` after `startTime` and by `now`. */
export function hasTimeOfDayPassed(timeOfDay: string, startTime: Date, now: Date): boolean {
  return getLastDateAt(timeOfDay, startTime) < getLastDateAt(timeOfDay, now);
}

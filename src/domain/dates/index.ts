export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea has no daylight saving, and Hermes delegates named time zones to the OS. */
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

export interface DateAndTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:mm`. */
  time: string;
}

function getUtcDateAndTime(timestamp: number): DateAndTime {
  const isoTimestamp = new Date(timestamp).toISOString();
  return { date: isoTimestamp.slice(0, 10), time: isoTimestamp.slice(11, 16) };
}

export function getSeoulDateAndTime(instant: Date): DateAndTime {
  return getUtcDateAndTime(instant.getTime() + SEOUL_OFFSET_MS);
}

/** Returns the date and time of `instant` in the device's time zone. */
export function getLocalDateAndTime(instant: Date): DateAndTime {
  return getUtcDateAndTime(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
}

export function addDays(isoDate: string, dayCount: number): string {
  return getUtcDateAndTime(Date.parse(isoDate) + dayCount * DAY_MS).date;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(isoDate: string): number {
  return (new Date(isoDate).getUTCDay() + 6) % 7;
}

import { getLocalDateAndTime, type Language } from '@/src/domain';

const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function parseDateParts(isoDate: string): number[] {
  return isoDate.split('-').map(Number);
}

/** Formats `YYYY-MM`, or the month of `YYYY-MM-DD`. */
export function formatYearMonth(isoMonth: string, language: Language): string {
  const [year, month] = parseDateParts(isoMonth);
  if (language === 'ko') return `${year}년 ${month}월`;
  return language === 'en' ? `${ENGLISH_MONTHS[month - 1]} ${year}` : `${year}年${month}月`;
}

export function formatMonthDay(isoDate: string, language: Language): string {
  const [, month, day] = parseDateParts(isoDate);
  if (language === 'ko') return `${month}월 ${day}일`;
  return language === 'en' ? `${ENGLISH_MONTHS[month - 1]} ${day}` : `${month}月${day}日`;
}

export function formatDate(isoDate: string, language: Language): string {
  if (language === 'ko') return isoDate.replaceAll('-', '.');
  const [year] = parseDateParts(isoDate);
  const monthDay = formatMonthDay(isoDate, language);
  return language === 'en' ? `${monthDay}, ${year}` : `${year}年${monthDay}`;
}

/** Formats `isoDate` without its year if that is the year of `currentDate`. */
export function formatShortDate(isoDate: string, currentDate: string, language: Language): string {
  const isCurrentYear = isoDate.slice(0, 4) === currentDate.slice(0, 4);
  return isCurrentYear ? formatMonthDay(isoDate, language) : formatDate(isoDate, language);
}

/** Formats `isoTimestamp` in the device's time zone. */
export function formatLocalTime(isoTimestamp: string, language: Language): string {
  const { date, time } = getLocalDateAndTime(new Date(isoTimestamp));
  return `${formatMonthDay(date, language)} ${time}`;
}

import type { Quote } from '@/src/domain';
import { formatShortDate } from './dateFormats';
import { formatNumber, roundNumber } from './numberFormats';
import type { Translator } from './translator';

export function formatQuoteTime(
  { date, time, session }: Pick<Quote, 'date' | 'time' | 'session'>,
  seoulDate: string,
  { language, translate }: Translator,
): string {
  const dateText = formatShortDate(date, seoulDate, language);
  const label = translate(`quote.session.${session}`, { date: dateText, time: time ?? '' });
  // A cached intraday quote from an earlier day must not read as today's.
  return session === 'FINAL' || date === seoulDate ? label : `${dateText} ${label}`;
}

/** Returns a change in words, for screen readers: `1.25% 상승`. */
export function describeChange(percent: number, { translate }: Translator): string {
  if (roundNumber(percent, 2) === 0) return translate('quote.unchanged');
  return translate(percent > 0 ? 'quote.up' : 'quote.down', {
    percent: formatNumber(Math.abs(percent), 2),
  });
}

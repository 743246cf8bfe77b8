import type { Market } from '@/src/domain';
import type { Queryable } from '../database/pool';
import { getLastFinishedDate, REGULAR_END_TIME } from '../marketHours';
import { saveQuotes } from '../repositories/quotes';
import { getMarketsByCode, updateStatuses } from '../repositories/stocks';
import { getTaskRuns } from '../repositories/taskRuns';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { SourceQuote, StockSnapshot } from '../sources/QuoteSource';

function correctSession(
  quote: SourceQuote,
  market: Market | undefined,
  lastFinishedDate: string,
): SourceQuote {
  if (quote.date <= lastFinishedDate) return { ...quote, session: 'FINAL' };
  // ETFs do not trade in the after-market, although the source still updates their rows.
  if (market === 'ETF' && quote.session === 'AFTER_MARKET') {
    return { ...quote, session: 'REGULAR', time: REGULAR_END_TIME };
  }
  return quote;
}

/**
 * Stores each snapshot's status and market cap. The date of a quote is only that of an update, so
 * the quote is stored if it has a volume and the market is not known to have been closed that day.
 */
export async function saveSnapshots(
  database: Queryable,
  snapshots: StockSnapshot[],
  now: Date,
): Promise<void> {
  const areTradingDaysCurrent = (await getTaskRuns(database)).tradingDays?.error === null;
  const tradingDays = await listRecentTradingDays(database);
  const isClosedDay = (date: string): boolean =>
    areTradingDaysCurrent && date > tradingDays[0] && !tradingDays.includes(date);

  const lastFinishedDate = getLastFinishedDate(now);
  const marketsByCode = await getMarketsByCode(database);
  const quotes = snapshots.flatMap(({ code, quote }) => {
    if (!quote?.volume || isClosedDay(quote.date)) return [];
    return [{ ...correctSession(quote, marketsByCode.get(code), lastFinishedDate), code }];
  });
  await updateStatuses(database, snapshots);
  await saveQuotes(database, quotes);
}

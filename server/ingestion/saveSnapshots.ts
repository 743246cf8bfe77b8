import type { Queryable } from '../database/pool';
import { getLastFinishedDate } from '../marketHours';
import { saveQuotes } from '../repositories/quotes';
import { updateStatuses } from '../repositories/stocks';
import { getTaskRuns } from '../repositories/taskRuns';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { StockSnapshot } from '../sources/QuoteSource';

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
  const quotes = snapshots.flatMap(({ code, quote }) => {
    if (!quote?.volume || isClosedDay(quote.date)) return [];
    return [{ ...quote, code, session: quote.date <= lastFinishedDate ? 'FINAL' : quote.session }];
  });
  await updateStatuses(database, snapshots);
  await saveQuotes(database, quotes);
}

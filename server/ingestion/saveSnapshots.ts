import { getSeoulDateAndTime } from '@/src/domain';
import type { Queryable } from '../database/pool';
import { getLastFinishedDate } from '../marketHours';
import { saveQuotes } from '../repositories/quotes';
import { updateStatuses } from '../repositories/stocks';
import { getTaskRuns } from '../repositories/taskRuns';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { SourceQuote, StockSnapshot } from '../sources/QuoteSource';

/**
 * Returns the day on which the trades of `quote` took place. A source can update a quote on a day
 * without trading, but only trading days fetched after that update can show it.
 */
function getTradeDate(quote: SourceQuote, tradingDays: string[], fetchedAt?: Date | null): string {
  if (!fetchedAt) return quote.date;
  const fetched = getSeoulDateAndTime(fetchedAt);
  const isUpdateCovered = `${quote.date} ${quote.time}` <= `${fetched.date} ${fetched.time}`;
  if (quote.session !== 'FINAL' || !isUpdateCovered) return quote.date;
  return tradingDays.findLast((day) => day <= quote.date) ?? quote.date;
}

/** Stores each snapshot's status and market cap, and its quote if the volume proves a trade. */
export async function saveSnapshots(
  database: Queryable,
  snapshots: StockSnapshot[],
  now: Date,
): Promise<void> {
  const taskRuns = await getTaskRuns(database);
  const tradingDays = await listRecentTradingDays(database);
  const lastFinishedDate = getLastFinishedDate(now);
  const quotes = snapshots.flatMap(({ code, quote }) => {
    if (!quote?.volume || quote.close <= 0) return [];
    const date = getTradeDate(quote, tradingDays, taskRuns.tradingDays?.succeededAt);
    return [{ ...quote, code, date, session: date <= lastFinishedDate ? 'FINAL' : quote.session }];
  });
  await updateStatuses(database, snapshots);
  await saveQuotes(database, quotes);
}

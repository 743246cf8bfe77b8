import { normalizeCandles } from '@/src/domain';
import { runTransaction } from '../database/pool';
import { getLastFinishedDate } from '../marketHours';
import { saveCandleAsQuote } from '../repositories/quotes';
import { listCandles, saveSeries } from '../repositories/series';
import { getStockRecord } from '../repositories/stockRecords';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { ServerContext } from '../ServerContext';
import type { HistoryRequest } from '../sources/QuoteSource';
import { createHistoryError, fetchSeriesUpdate } from './fetchSeriesUpdate';

/** The trading days for which the primary must fail before a stored series leaves it. */
const FALLBACK_DELAY_DAY_COUNT = 3;

/** Makes the stored series of `code` current through the last finished trading day. */
export async function updateSeries(
  { pool, quoteSource, clock }: ServerContext,
  { code, priority }: Pick<HistoryRequest, 'code' | 'priority'>,
  failingSince: string | null,
): Promise<void> {
  const lastFinishedDate = getLastFinishedDate(clock.getTime());
  const { stock, quote, series, isOutdated } = await getStockRecord(pool, code, lastFinishedDate);
  if (!isOutdated) return;

  const finishedDays = (await listRecentTradingDays(pool)).filter((day) => day <= lastFinishedDate);
  const failedDays = finishedDays.filter((day) => failingSince !== null && day >= failingSince);
  const update = await fetchSeriesUpdate(
    {
      code,
      stored: series,
      hasTraded: quote !== null,
      lastFinishedDate,
      fetchHistory: (provider, fromDate) =>
        quoteSource.fetchHistory({ code, market: stock.market, provider, fromDate, priority }),
      listStoredCandles: (fromDate) => listCandles(pool, code, fromDate),
    },
    series?.provider !== 'primary' || failedDays.length >= FALLBACK_DELAY_DAY_COUNT,
  );

  const lacksLastTrade =
    quote !== null &&
    quote.date <= lastFinishedDate &&
    update.candles.every(({ date }) => date < quote.date);
  const lastTradedCandle = normalizeCandles(update.candles).at(-1);
  await runTransaction(pool, async (client) => {
    await saveSeries(client, code, {
      ...update,
      baseRevision: series?.revision ?? null,
      checkedThrough: lacksLastTrade ? null : (finishedDays.at(-1) ?? null),
    });
    if (lastTradedCandle) await saveCandleAsQuote(client, code, lastTradedCandle);
  });
  if (lacksLastTrade) {
    throw createHistoryError(update.provider, `the history of ${code} lacks ${quote.date}`);
  }
}

import { addDays, getSeoulDateAndTime, normalizeCandles } from '@/src/domain';
import { insertTradingDays } from '../repositories/tradingDays';
import type { ServerContext } from '../ServerContext';
import { REFERENCE_STOCK } from '../sources/referenceStock';

const FALLBACK_DAY_COUNT = 30;

async function fetchFallbackTradingDays({ quoteSource, clock }: ServerContext): Promise<string[]> {
  const candles = await quoteSource.fetchHistory({
    ...REFERENCE_STOCK,
    provider: 'fallback',
    fromDate: addDays(getSeoulDateAndTime(clock.getTime()).date, -FALLBACK_DAY_COUNT),
    priority: 'job',
  });
  return normalizeCandles(candles).map(({ date }) => date);
}

/** Without a fallback here, no trading day would pass while the primary history source is down. */
export async function updateTradingDays(context: ServerContext): Promise<void> {
  const tradingDays = await context.quoteSource.fetchTradingDays().catch((error: unknown) => {
    context.logger.warn({ reason: String(error) }, 'Fetching trading days from the fallback');
    return fetchFallbackTradingDays(context);
  });
  await insertTradingDays(context.pool, tradingDays);
}

import { randomUUID } from 'node:crypto';
import { addDays, type Candle } from '@/src/domain';
import type { SeriesUpdate } from '../repositories/series';
import type { SeriesState } from '../repositories/stockRecords';
import type { HistoryProvider } from '../sources/QuoteSource';
import { SourceError } from '../sources/SourceError';

/** The calendar days before the last stored candle that are fetched again and compared. */
const OVERLAP_DAY_COUNT = 14;

export interface SeriesRequest {
  code: string;
  stored: SeriesState | null;
  /** True when the stock is known to have traded, so that an empty history is a failure. */
  hasTraded: boolean;
  lastFinishedDate: string;
  fetchHistory(provider: HistoryProvider, fromDate: string | null): Promise<Candle[]>;
  listStoredCandles(fromDate: string): Promise<Candle[]>;
}

export function createHistoryError(provider: HistoryProvider, reason: string): SourceError {
  return new SourceError(`The ${provider} history source`, null, reason);
}

async function fetchFinishedCandles(
  request: SeriesRequest,
  provider: HistoryProvider,
  fromDate: string | null,
): Promise<Candle[]> {
  const candles = await request.fetchHistory(provider, fromDate);
  if (candles.length === 0 && (request.hasTraded || request.stored?.lastDate)) {
    throw createHistoryError(provider, `the history of ${request.code} is empty`);
  }
  return candles.filter(({ date }) => date >= (fromDate ?? '') && date <= request.lastFinishedDate);
}

async function fetchWholeSeries(
  request: SeriesRequest,
  provider: HistoryProvider,
): Promise<SeriesUpdate> {
  const candles = await fetchFinishedCandles(request, provider, null);
  const { firstDate, lastDate } = request.stored ?? {};
  if (firstDate && lastDate) {
    const coversStoredRange =
      candles.some(({ date }) => date <= firstDate) && candles.some(({ date }) => date >= lastDate);
    if (!coversStoredRange) {
      throw createHistoryError(
        provider,
        `the history of ${request.code} does not cover the stored ${firstDate} to ${lastDate}`,
      );
    }
  }
  return { provider, revision: randomUUID(), candles };
}

function hasPrefix(candles: Candle[], prefix: Candle[], fields: (keyof Candle)[]): boolean {
  return prefix.every((candle, index) =>
    fields.every((field) => candles[index]?.[field] === candle[field]),
  );
}

async function fetchFromProvider(
  request: SeriesRequest,
  provider: HistoryProvider,
): Promise<SeriesUpdate> {
  const { stored } = request;
  if (!stored?.lastDate || stored.provider !== provider) return fetchWholeSeries(request, provider);

  const fromDate = addDays(stored.lastDate, -OVERLAP_DAY_COUNT);
  const overlap = await request.listStoredCandles(fromDate);
  const candles = await fetchFinishedCandles(request, provider, fromDate);
  // A changed close means that the source has adjusted the whole history.
  if (!hasPrefix(candles, overlap, ['date', 'close'])) return fetchWholeSeries(request, provider);
  const isAppendOnly = hasPrefix(candles, overlap, ['open', 'high', 'low', 'volume']);
  return { provider, revision: isAppendOnly ? stored.revision : randomUUID(), candles };
}

/** Fetches what makes a series current. Rejects with the primary's error if no provider can. */
export async function fetchSeriesUpdate(
  request: SeriesRequest,
  canUseFallback: boolean,
): Promise<SeriesUpdate> {
  try {
    return await fetchFromProvider(request, 'primary');
  } catch (primaryError) {
    if (!canUseFallback || !(primaryError instanceof SourceError)) throw primaryError;
    return fetchFromProvider(request, 'fallback').catch((fallbackError: unknown) => {
      throw fallbackError instanceof SourceError ? primaryError : fallbackError;
    });
  }
}

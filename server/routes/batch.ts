import type { RequestHandler } from 'express';
import {
  encodeCandleSet,
  type BatchItem,
  type BatchOutcome,
  type SeriesCursor,
} from '@/src/api/wire';
import { selectIncrement } from '@/src/domain';
import { createCandleSetCache, type TrimmedSeries } from '../series/candleSetCache';
import type { ServerContext } from '../ServerContext';
import { readBatchItems } from './parameters';
import { createResponseCache } from './responseCache';
import type { SeriesResolution, SeriesResolver } from './seriesResolver';

/** Leaves time to read the stored series and answer within 5 s. */
const LOAD_TIMEOUT_MS = 3_000;

/** Returns the date from which an increment completes the client's candles, if one does. */
function findIncrementStart(
  clientCursor: SeriesCursor | null,
  { candleSet, cursor }: TrimmedSeries,
): string | null {
  if (!cursor || clientCursor?.revision !== cursor.revision) return null;
  const date = clientCursor.lastFinishedDate;
  return date >= candleSet.D[0].date && date <= cursor.lastFinishedDate ? date : null;
}

export function createBatchHandler(
  context: ServerContext,
  resolveSeries: SeriesResolver,
): RequestHandler {
  const readTrimmedSeries = createCandleSetCache(context);
  const sendCachedResponse = createResponseCache();

  async function buildOutcome(
    item: BatchItem,
    resolution: SeriesResolution,
  ): Promise<BatchOutcome> {
    const { code } = item;
    if (resolution.status === 'pending') return { status: 'pending', code };
    if (resolution.status === 'failed') return { status: 'failed', code, error: resolution.error };
    const series = await readTrimmedSeries(resolution.record);
    const incrementFrom = findIncrementStart(item.cursor, series);
    const candleSet = incrementFrom
      ? selectIncrement(series.candleSet, incrementFrom)
      : series.candleSet;
    return {
      status: 'ready',
      code,
      stock: resolution.record.stock,
      cursor: series.cursor,
      incrementFrom,
      candles: encodeCandleSet(candleSet),
    };
  }

  return async (request, response) => {
    const items = readBatchItems(request, 'stocks');
    const codes = items.map(({ code }) => code);
    const resolutions = await resolveSeries(codes, LOAD_TIMEOUT_MS);
    if (resolutions.some((result) => result.status !== 'ready' || result.record.isOutdated)) {
      response.set('Cache-Control', 'no-store');
    }
    await sendCachedResponse(response, [items, resolutions], () =>
      Promise.all(items.map((item, index) => buildOutcome(item, resolutions[index]))),
    );
  };
}

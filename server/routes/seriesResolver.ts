import { createSeriesLoader } from '../ingestion/seriesLoader';
import { getLastFinishedDate } from '../marketHours';
import { findStockRecords, type StockRecord } from '../repositories/stockRecords';
import type { ServerContext } from '../ServerContext';
import { waitWithTimeout } from '../waitWithTimeout';
import { assertDirectoryLoaded } from './assertDirectoryLoaded';

export type SeriesResolution =
  | { status: 'ready'; record: StockRecord }
  | { status: 'pending' }
  | { status: 'failed'; httpStatus: 404 | 502; error: string };

/** Resolves to one result for each code, after at most `timeoutMs` of waiting for the source. */
export type SeriesResolver = (codes: string[], timeoutMs: number) => Promise<SeriesResolution[]>;

/** A stored series is ready even if its update fails or is late; its candles show their own date. */
export function createSeriesResolver(context: ServerContext): SeriesResolver {
  const { pool, clock } = context;
  const loadSeries = createSeriesLoader(context, 'client');

  return async (codes, timeoutMs) => {
    const lastFinishedDate = getLastFinishedDate(clock.getTime());
    let records = await findStockRecords(pool, codes, lastFinishedDate);
    if (codes.some((code) => !records.has(code))) await assertDirectoryLoaded(pool);

    const errorsByCode = new Map<string, string | null>();
    const loads = codes
      .filter((code) => records.get(code)?.isOutdated)
      .map(async (code) => errorsByCode.set(code, (await loadSeries(code)).error));
    if (loads.length > 0) {
      await waitWithTimeout(Promise.all(loads), timeoutMs);
      records = await findStockRecords(pool, codes, lastFinishedDate);
    }

    return codes.map((code): SeriesResolution => {
      const record = records.get(code);
      if (!record)
        return { status: 'failed', httpStatus: 404, error: `Unknown stock code ${code}` };
      if (record.series) return { status: 'ready', record };
      const error = errorsByCode.get(code);
      return error ? { status: 'failed', httpStatus: 502, error } : { status: 'pending' };
    });
  };
}

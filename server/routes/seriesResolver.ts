import { createSeriesLoader } from '../ingestion/seriesLoader';
import type { StockRecord } from '../repositories/stockRecords';
import type { ServerContext } from '../ServerContext';
import { waitWithTimeout } from '../waitWithTimeout';
import { assertDirectoryLoaded } from './assertDirectoryLoaded';
import { createRecordReader } from './recordReader';

export type SeriesResolution =
  | { status: 'ready'; record: StockRecord }
  | { status: 'pending' }
  | { status: 'failed'; httpStatus: 404 | 502; error: string };

/** Resolves to one result for each code, after at most `timeoutMs` of waiting for the source. */
export type SeriesResolver = (codes: string[], timeoutMs: number) => Promise<SeriesResolution[]>;

/** A stored series is ready even if its update fails or is late; its candles show their own date. */
export function createSeriesResolver(context: ServerContext): SeriesResolver {
  const readRecords = createRecordReader(context);
  const loadSeries = createSeriesLoader(context, 'client');

  return async (codes, timeoutMs) => {
    let records = await readRecords(codes);
    if (codes.some((code) => !records.has(code))) await assertDirectoryLoaded(context.pool);

    const errorsByCode = new Map<string, string | null>();
    const loads = codes
      .filter((code) => records.get(code)?.isOutdated)
      .map(async (code) => errorsByCode.set(code, (await loadSeries(code)).error));
    if (loads.length > 0) {
      await waitWithTimeout(Promise.all(loads), timeoutMs);
      records = await readRecords(codes);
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

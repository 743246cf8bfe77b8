import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { SeriesCursor } from '@/src/api/wire';
import { buildCandleSet, trimCandleSet, type CandleSet } from '@/src/domain';
import type { StockRecord } from '../repositories/stockRecords';
import type { ServerContext } from '../ServerContext';
import { readSeries } from './readSeries';

/** A trimmed set takes about 100 KB. */
const MAX_CACHED_SET_COUNT = 400;
/** Below the pool's size, so that a burst of cache misses leaves connections to other requests. */
const READ_CONCURRENCY = 4;

export interface TrimmedSeries {
  candleSet: CandleSet;
  cursor: SeriesCursor | null;
}

/** Returns a reader of trimmed candle sets that caches them by `StockRecord.dataVersion`. */
export function createCandleSetCache(
  context: ServerContext,
): (record: StockRecord) => Promise<TrimmedSeries> {
  const readQueue = new PQueue({ concurrency: READ_CONCURRENCY });
  const cache = new LRUCache<string, TrimmedSeries, string>({
    max: MAX_CACHED_SET_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async (_dataVersion, _staleValue, { context: code }) => {
      const { dailyCandles, cursor } = await readQueue.add(() => readSeries(context, code));
      return { candleSet: trimCandleSet(buildCandleSet(dailyCandles)), cursor };
    },
  });
  return (record) => cache.forceFetch(record.dataVersion, { context: record.stock.code });
}

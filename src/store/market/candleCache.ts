import { sum } from 'd3-array';
import { z } from 'zod';
import { candleColumnsSchema, seriesCursorSchema } from '@/src/api/wire';
import { TIMEFRAMES } from '@/src/domain';
import { CACHE_KEY_PREFIX, CANDLE_KEY_PREFIX } from '../persistence/cacheStorage';
import { serializeEnvelope } from '../persistence/envelope';
import type { MarketContext } from './MarketContext';

/** With the lists and badges of the whole market, all keys stay under 5 MB of Android's 6 MB. */
const MAX_CACHE_BYTE_COUNT = 2_800_000;
const INDEX_KEY = `${CACHE_KEY_PREFIX}candleIndex`;

const seriesSchema = z.object({
  cursor: seriesCursorSchema.nullable(),
  candles: z.record(z.enum(TIMEFRAMES), candleColumnsSchema),
});
export type StoredSeries = z.infer<typeof seriesSchema>;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

/** A size-bounded LRU cache that evicts favourites last. No method rejects. */
export interface CandleCache {
  loadIndex(): Promise<void>;
  hasSeries(code: string): boolean;
  /** True when the last save of `code` failed, so that its stored series is an older one. */
  hasFailedSave(code: string): boolean;
  readSeries(code: string): Promise<StoredSeries | null>;
  saveSeries(updates: { code: string; series: StoredSeries }[]): Promise<void>;
}

export function createCandleCache({ cache, getState }: MarketContext): CandleCache {
  /** Least recently used first. A series is ASCII, so its length is its size in bytes. */
  let sizesByCode = new Map<string, number>();
  const unsavedCodes = new Set<string>();

  function markUsed(code: string, size: number): void {
    sizesByCode.delete(code);
    sizesByCode.set(code, size);
  }

  function evictExcess(): void {
    while (sum(sizesByCode.values()) > MAX_CACHE_BYTE_COUNT) {
      const favoriteCodes = new Set(getState().watchlist.map((item) => item.code));
      const codes = [...sizesByCode.keys()];
      const evictedCode = codes.find((code) => !favoriteCodes.has(code)) ?? codes[0];
      sizesByCode.delete(evictedCode);
      void cache.removeEntry(CANDLE_KEY_PREFIX + evictedCode);
    }
  }

  return {
    async loadIndex() {
      const index = (await cache.readEntry(INDEX_KEY, indexSchema.parse)) ?? [];
      // An interrupted save can leave a series that is not indexed, or an entry without a series.
      const unindexedKeys = new Set(await cache.listKeys(CANDLE_KEY_PREFIX));
      sizesByCode = new Map(index.filter(([code]) => unindexedKeys.has(CANDLE_KEY_PREFIX + code)));
      for (const [code] of index) unindexedKeys.delete(CANDLE_KEY_PREFIX + code);
      await Promise.all([...unindexedKeys].map(cache.removeEntry));
    },

    hasSeries: (code) => sizesByCode.has(code),
    hasFailedSave: (code) => unsavedCodes.has(code),

    async readSeries(code) {
      const size = sizesByCode.get(code);
      if (size === undefined) return null;
      markUsed(code, size);
      return cache.readEntry(CANDLE_KEY_PREFIX + code, seriesSchema.parse);
    },

    async saveSeries(updates) {
      for (const { code, series } of updates) {
        const envelope = serializeEnvelope(series);
        markUsed(code, envelope.length);
        evictExcess();
        // A cache full of favourites evicts the new series itself.
        if (!sizesByCode.has(code)) continue;
        if (await cache.writeEntry(CANDLE_KEY_PREFIX + code, envelope)) unsavedCodes.delete(code);
        else unsavedCodes.add(code);
      }
      await cache.writeEntry(INDEX_KEY, serializeEnvelope([...sizesByCode]));
    },
  };
}

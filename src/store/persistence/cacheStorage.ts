import PQueue from 'p-queue';
import type { KeyValueStorage, ListableStorage } from '@/src/services/Services';
import { parseEnvelope } from './envelope';

export const CACHE_KEY_PREFIX = 'cache.';
export const CANDLE_KEY_PREFIX = `${CACHE_KEY_PREFIX}candles.`;

/** Storage for data that can be fetched again. No method rejects; writes run in call order. */
export interface CacheStorage {
  /** Resolves to null when the entry is missing or unreadable, or when `parse` throws. */
  readEntry<Value>(
    key: string,
    parse: (data: unknown) => Value | Promise<Value>,
  ): Promise<Value | null>;
  /** Resolves to false after a failure, which leaves the previous entry. */
  writeEntry(key: string, envelope: string): Promise<boolean>;
  removeEntry(key: string): Promise<boolean>;
  listKeys(prefix: string): Promise<string[]>;
  /** Removes every cache entry and ignores all later writes. */
  destroyCache(): Promise<void>;
}

async function listKeys(storage: ListableStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

async function removeKeys(storage: ListableStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
}

export function createCacheStorage(storage: ListableStorage): CacheStorage {
  const writeQueue = new PQueue({ concurrency: 1 });
  let isDestroyed = false;

  async function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    if (isDestroyed) return false;
    return writeQueue.add(write).then(
      () => true,
      () => false,
    );
  }

  return {
    async readEntry(key, parse) {
      try {
        const text = await storage.getItem(key);
        return text === null ? null : await parse(parseEnvelope(text));
      } catch {
        return null;
      }
    },
    writeEntry: (key, envelope) => enqueueWrite(() => storage.setItem(key, envelope)),
    removeEntry: (key) => enqueueWrite(() => storage.removeItem(key)),
    listKeys: (prefix) => listKeys(storage, prefix),
    destroyCache() {
      isDestroyed = true;
      return writeQueue.add(() => removeKeys(storage, CACHE_KEY_PREFIX));
    },
  };
}

/** Wraps `storage` so that a failed write is retried without the candles, then without any cache. */
export function createEvictingStorage(storage: ListableStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    setItem(key, value) {
      const writeItem = (): Promise<void> => storage.setItem(key, value);
      return writeItem()
        .catch(() => removeKeys(storage, CANDLE_KEY_PREFIX).then(writeItem))
        .catch(() => removeKeys(storage, CACHE_KEY_PREFIX).then(writeItem));
    },
  };
}

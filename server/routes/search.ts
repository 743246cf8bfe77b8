import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import { buildSearchIndex, MINUTE_MS, searchStocks, type SearchIndex } from '@/src/domain';
import { lookUpStocks } from '../ingestion/lookUpStocks';
import { findListedStocks, getDirectoryVersion, listStocks } from '../repositories/stocks';
import type { ServerContext } from '../ServerContext';
import { assertDirectoryLoaded } from './assertDirectoryLoaded';
import { HttpError } from './errors';
import { readText } from './parameters';

const MAX_RESULT_COUNT = 50;
/** Lookups wait for the source's rate limit, so a longer queue would outlast a client's timeout. */
const MAX_RUNNING_LOOKUP_COUNT = 20;

export function createSearchHandler(context: ServerContext): RequestHandler {
  const { pool } = context;
  let runningLookupCount = 0;

  const indexByVersion = new LRUCache<string, SearchIndex>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async () => buildSearchIndex(await listStocks(pool, null)),
  });

  const lookupsByQuery = new LRUCache<string, string[]>({
    max: 1_000,
    ttl: MINUTE_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (query) => {
      if (runningLookupCount >= MAX_RUNNING_LOOKUP_COUNT) {
        throw new HttpError(429, `${MAX_RUNNING_LOOKUP_COUNT} live lookups are already running`);
      }
      runningLookupCount++;
      return lookUpStocks(context, query).finally(() => runningLookupCount--);
    },
  });

  return async (request, response) => {
    const query = readText(request, 'q');
    await assertDirectoryLoaded(pool);
    const index = await indexByVersion.forceFetch(await getDirectoryVersion(pool));
    const matchedCodes = searchStocks(index, query, MAX_RESULT_COUNT);
    const codes = matchedCodes.length > 0 ? matchedCodes : await lookupsByQuery.forceFetch(query);
    response.json(await findListedStocks(pool, codes));
  };
}

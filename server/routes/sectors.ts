import type { RequestHandler } from 'express';
import type { SectorsResponse } from '@/src/api/wire';
import { getLatestQuoteTime, listSectorSummaries } from '../repositories/sectors';
import type { ServerContext } from '../ServerContext';
import { assertDirectoryLoaded } from './assertDirectoryLoaded';

export function createSectorsHandler({ pool }: ServerContext): RequestHandler {
  return async (_request, response) => {
    await assertDirectoryLoaded(pool);
    const asOf = await getLatestQuoteTime(pool);
    const sectors = await listSectorSummaries(pool, asOf?.date ?? null);
    response.json({ asOf, sectors } satisfies SectorsResponse);
  };
}

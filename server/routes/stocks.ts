import type { RequestHandler } from 'express';
import { MARKETS } from '@/src/domain';
import { listStocks } from '../repositories/stocks';
import type { ServerContext } from '../ServerContext';
import { assertDirectoryLoaded } from './assertDirectoryLoaded';
import { readChoice } from './parameters';

export function createStocksHandler({ pool }: ServerContext): RequestHandler {
  return async (request, response) => {
    const market = readChoice(request, 'market', MARKETS);
    await assertDirectoryLoaded(pool);
    response.json(await listStocks(pool, market));
  };
}

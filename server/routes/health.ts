import type { RequestHandler } from 'express';
import { getLastFinishedDate } from '../marketHours';
import { countStockRecords } from '../repositories/stockRecords';
import { getTaskRuns } from '../repositories/taskRuns';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { ServerContext } from '../ServerContext';

async function getDataStatus({ pool, clock }: ServerContext): Promise<object> {
  const now = clock.getTime();
  const taskRuns = await getTaskRuns(pool);
  const quotesTime = taskRuns.quotes?.succeededAt;
  return {
    latestTradingDay: (await listRecentTradingDays(pool)).at(-1) ?? null,
    quoteAgeSeconds: quotesTime ? Math.round((now.getTime() - quotesTime.getTime()) / 1000) : null,
    ...(await countStockRecords(pool, getLastFinishedDate(now))),
    tasks: Object.values(taskRuns),
  };
}

export function createHealthHandler(context: ServerContext): RequestHandler {
  return async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      response.json({ database: 'up', ...(await getDataStatus(context)) });
    } catch (error) {
      context.logger.error({ err: error }, 'Health check failed');
      response.status(503).json({ database: 'down', error: 'The database is unavailable' });
    }
  };
}

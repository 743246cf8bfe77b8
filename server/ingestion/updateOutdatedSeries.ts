import { HOUR_MS } from '@/src/domain';
import { subtractMilliseconds } from '../clock';
import { getLastFinishedDate } from '../marketHours';
import { countStockRecords, listOutdatedCodes } from '../repositories/stockRecords';
import type { ServerContext } from '../ServerContext';
import { CHUNK_SIZE, processChunk } from './processChunk';
import { ATTEMPT_EXPIRY_MS, createSeriesLoader } from './seriesLoader';

const RETRY_DELAY_MS = 2 * HOUR_MS;

/** Updates one chunk of the outdated series. Returns false when there is none to attempt. */
export async function updateOutdatedSeries(
  context: ServerContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { pool, clock, logger } = context;
  const now = clock.getTime();
  const lastFinishedDate = getLastFinishedDate(now);
  const codes = await listOutdatedCodes(pool, {
    lastFinishedDate,
    runningBefore: subtractMilliseconds(now, ATTEMPT_EXPIRY_MS),
    failedBefore: subtractMilliseconds(now, RETRY_DELAY_MS),
    limit: CHUNK_SIZE,
  });
  if (codes.length === 0) return false;
  await processChunk(codes, createSeriesLoader(context, 'job'), signal);
  logger.info(await countStockRecords(pool, lastFinishedDate), 'Series updated');
  return true;
}

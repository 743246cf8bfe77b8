import { analyzeStock, buildCandleSet, MINUTE_MS, trimCandleSet } from '@/src/domain';
import { subtractMilliseconds } from '../clock';
import { getLastFinishedDate } from '../marketHours';
import { listUnscoredCodes, saveScore } from '../repositories/scores';
import { readSeries } from '../series/readSeries';
import type { ServerContext } from '../ServerContext';
import { CHUNK_SIZE, processChunk } from './processChunk';

/** Scoring the market reads every candle, so it is repeated less often than quotes are polled. */
const INTRADAY_INTERVAL_MS = 15 * MINUTE_MS;

async function updateScore(context: ServerContext, code: string): Promise<void> {
  const { dailyCandles, dataVersion } = await readSeries(context, code);
  // The trimmed set is what the device analyzes, so the score equals that of its badge.
  const analysis = analyzeStock(code, trimCandleSet(buildCandleSet(dailyCandles)));
  const computedAt = context.clock.getTime();
  await saveScore(context.pool, code, { analysis, dataVersion, computedAt });
}

/** Recomputes one chunk of the scores behind the sector averages. Returns false when none is due. */
export async function updateScores(context: ServerContext, signal: AbortSignal): Promise<boolean> {
  const now = context.clock.getTime();
  const codes = await listUnscoredCodes(context.pool, {
    lastFinishedDate: getLastFinishedDate(now),
    computedBefore: subtractMilliseconds(now, INTRADAY_INTERVAL_MS),
    limit: CHUNK_SIZE,
  });
  await processChunk(codes, (code) => updateScore(context, code), signal);
  return codes.length > 0;
}

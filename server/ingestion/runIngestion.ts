import { setTimeout as sleep } from 'node:timers/promises';
import { runWithIngestionLock } from '../repositories/ingestionLock';
import type { ServerContext } from '../ServerContext';
import { runDueTask } from './runDueTask';
import { updateOutdatedSeries } from './updateOutdatedSeries';
import { updateScores } from './updateScores';

/**
 * Does all the work that is due, unless another process holds the ingestion lock. What is due is
 * read from the database, so a run resumes after a kill and catches up after downtime.
 */
export async function runIngestion(
  context: ServerContext,
  stopSignal: AbortSignal = new AbortController().signal,
): Promise<void> {
  await runWithIngestionLock(context.pool, async (lockSignal) => {
    const signal = AbortSignal.any([stopSignal, lockSignal]);
    while (!signal.aborted) {
      if (await runDueTask(context)) continue;
      const hasUpdatedSeries = await updateOutdatedSeries(context, signal);
      const hasUpdatedScores = await updateScores(context, signal);
      if (!hasUpdatedSeries && !hasUpdatedScores) return;
    }
  });
}

/** Repeats `runIngestion` until `stopSignal` aborts. It never rejects. */
export async function runIngestionLoop(
  context: ServerContext,
  intervalMs: number,
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    await runIngestion(context, stopSignal).catch((error: unknown) =>
      context.logger.error({ err: error }, 'Ingestion failed'),
    );
    // The timer rejects only on an abort, which ends the loop.
    await sleep(intervalMs, undefined, { signal: stopSignal }).catch(() => {});
  }
}

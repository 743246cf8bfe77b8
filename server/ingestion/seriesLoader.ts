import { setTimeout as sleep } from 'node:timers/promises';
import { getSeoulDateAndTime, MINUTE_MS } from '@/src/domain';
import { subtractMilliseconds } from '../clock';
import { getPublicMessage } from '../getPublicMessage';
import {
  claimAttempt,
  deleteAttempt,
  failAttempt,
  findAttempt,
  type SeriesAttempt,
} from '../repositories/seriesAttempts';
import type { ServerContext } from '../ServerContext';
import type { HistoryRequest } from '../sources/QuoteSource';
import { updateSeries } from './updateSeries';

/** After this long, a failed attempt can be repeated and a running one is presumed killed. */
export const ATTEMPT_EXPIRY_MS = MINUTE_MS;
const ATTEMPT_POLL_INTERVAL_MS = 100;

/** Updates an outdated series. `error` is safe to send to a client. */
export type SeriesLoader = (code: string) => Promise<{ error: string | null }>;

/**
 * Returns a loader that fetches a series once however many callers ask: callers of one loader share
 * a promise, and loaders share a row in `series_attempts`, also across processes.
 */
export function createSeriesLoader(
  context: ServerContext,
  priority: HistoryRequest['priority'],
): SeriesLoader {
  const { pool, clock, logger } = context;
  const runningLoads = new Map<string, ReturnType<SeriesLoader>>();

  async function runAttempt(code: string, attempt: SeriesAttempt): ReturnType<SeriesLoader> {
    try {
      await updateSeries(context, { code, priority }, attempt.failingSince);
      await deleteAttempt(pool, code);
      return { error: null };
    } catch (cause) {
      logger.warn({ code, reason: String(cause) }, 'Series update failed');
      const error = getPublicMessage(cause);
      const time = clock.getTime();
      await failAttempt(pool, code, { error, time, seoulDate: getSeoulDateAndTime(time).date });
      return { error };
    }
  }

  async function runOrAwaitAttempt(code: string): ReturnType<SeriesLoader> {
    for (;;) {
      const now = clock.getTime();
      const expiredBefore = subtractMilliseconds(now, ATTEMPT_EXPIRY_MS);
      const ownAttempt = await claimAttempt(pool, code, { now, expiredBefore });
      if (ownAttempt) return runAttempt(code, ownAttempt);
      const otherAttempt = await findAttempt(pool, code);
      if (otherAttempt?.error) return { error: otherAttempt.error };
      await sleep(ATTEMPT_POLL_INTERVAL_MS);
    }
  }

  return (code) => {
    const load =
      runningLoads.get(code) ?? runOrAwaitAttempt(code).finally(() => runningLoads.delete(code));
    runningLoads.set(code, load);
    return load;
  };
}

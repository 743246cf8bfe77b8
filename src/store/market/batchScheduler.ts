import { sort } from 'd3-array';
import PQueue from 'p-queue';
import type { CandleSet } from '@/src/domain';

/** At most 200 KB gzipped, which a weak signal delivers within the request timeout. */
export const BATCH_SIZE = 10;
const MAX_CONCURRENT_BATCHES = 2;
const MAX_ATTEMPT_COUNT = 10;
const PENDING_RETRY_DELAY_MS = 1_000;

/** A requested code that is in neither member has failed. */
export interface BatchResult {
  candlesByCode: Map<string, CandleSet>;
  pendingCodes: string[];
}

interface SchedulerOptions {
  /** Resolves to null when the backend is unreachable. */
  runBatch(codes: string[]): Promise<BatchResult | null>;
  /** Returns the codes that are still needed, most urgent first. Other waiting codes are dropped. */
  listNeededCodes(): string[];
  /** Receives a code that was still pending at its last attempt. */
  onAttemptsExhausted(code: string): void;
}

interface Job {
  code: string;
  attemptCount: number;
  resolve(candles: CandleSet | null): void;
}

/**
 * Groups codes into batches. A code is in at most one request at a time, so an older response for
 * it can never arrive after a newer one.
 */
export interface BatchScheduler {
  isScheduled(code: string): boolean;
  /** Resolves to null when the code failed or was dropped. Never rejects. */
  scheduleCode(code: string): Promise<CandleSet | null>;
}

export function createBatchScheduler(options: SchedulerOptions): BatchScheduler {
  const batchQueue = new PQueue({ concurrency: MAX_CONCURRENT_BATCHES });
  const resultsByCode = new Map<string, Promise<CandleSet | null>>();
  let waitingJobs: Job[] = [];

  function finishJob(job: Job, candles: CandleSet | null = null): void {
    resultsByCode.delete(job.code);
    job.resolve(candles);
  }

  function enqueueJobs(jobs: Job[]): void {
    waitingJobs.push(...jobs);
    // Deferred by a microtask, so that codes scheduled together share a batch.
    void Promise.resolve().then(() => batchQueue.add(runNextBatch));
  }

  function takeNextJobs(): Job[] {
    const neededCodes = [...new Set(options.listNeededCodes())];
    const ranksByCode = new Map(neededCodes.map((code, rank) => [code, rank]));
    for (const job of waitingJobs) if (!ranksByCode.has(job.code)) finishJob(job);
    const neededJobs = waitingJobs.filter((job) => ranksByCode.has(job.code));
    waitingJobs = sort(neededJobs, (job) => ranksByCode.get(job.code));
    return waitingJobs.splice(0, BATCH_SIZE);
  }

  async function runNextBatch(): Promise<void> {
    const jobs = waitingJobs.length > 0 ? takeNextJobs() : [];
    if (jobs.length === 0) return;
    const result = await options.runBatch(jobs.map((job) => job.code));
    if (!result) {
      // The waiting jobs fail too: each further batch would only add its own timeout.
      for (const job of [...jobs, ...waitingJobs.splice(0)]) finishJob(job);
      return;
    }

    const retriedJobs: Job[] = [];
    for (const job of jobs) {
      if (!result.pendingCodes.includes(job.code)) {
        finishJob(job, result.candlesByCode.get(job.code));
      } else if (++job.attemptCount < MAX_ATTEMPT_COUNT) {
        retriedJobs.push(job);
      } else {
        options.onAttemptsExhausted(job.code);
        finishJob(job);
      }
    }
    if (retriedJobs.length > 0) setTimeout(() => enqueueJobs(retriedJobs), PENDING_RETRY_DELAY_MS);
  }

  return {
    isScheduled: (code) => resultsByCode.has(code),
    scheduleCode(code) {
      const result =
        resultsByCode.get(code) ??
        new Promise((resolve) => enqueueJobs([{ code, attemptCount: 0, resolve }]));
      resultsByCode.set(code, result);
      return result;
    },
  };
}

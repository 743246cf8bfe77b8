import PQueue from 'p-queue';

/**
 * `weight` is a priority's share of the rate while others are waiting too; alone it gets all of it.
 * `maxQueueSize` is about a minute of Naver's rate for history and a few seconds for a search.
 */
const PRIORITY_LIMITS = {
  client: { weight: 3, maxQueueSize: 240 },
  search: { weight: 1, maxQueueSize: 20 },
  job: { weight: 1, maxQueueSize: Infinity },
};

export type RequestPriority = keyof typeof PRIORITY_LIMITS;

export interface RateLimiter {
  isQueueFull(priority: RequestPriority): boolean;
  /** Resolves when one request may be sent. A rejection by `checkPrecondition` uses no permit. */
  acquirePermit(priority: RequestPriority, checkPrecondition: () => Promise<void>): Promise<void>;
}

/**
 * Grants one permit every `intervalMs`, in arrival order. Each priority has at most `weight`
 * requests in that order and holds the rest back, so no backlog can starve another priority.
 * A permit also waits for `acquireSharedPermit`, which counts the requests of other processes.
 */
export function createRateLimiter(
  intervalMs: number,
  acquireSharedPermit: () => Promise<void>,
): RateLimiter {
  const permitQueue = new PQueue({
    concurrency: 1,
    interval: intervalMs,
    intervalCap: 1,
    strict: true,
  });
  const queues = {
    client: new PQueue({ concurrency: PRIORITY_LIMITS.client.weight }),
    search: new PQueue({ concurrency: PRIORITY_LIMITS.search.weight }),
    job: new PQueue({ concurrency: PRIORITY_LIMITS.job.weight }),
  };
  return {
    isQueueFull: (priority) => queues[priority].size >= PRIORITY_LIMITS[priority].maxQueueSize,
    acquirePermit: (priority, checkPrecondition) =>
      queues[priority].add(async () => {
        await checkPrecondition();
        await permitQueue.add(acquireSharedPermit);
      }),
  };
}

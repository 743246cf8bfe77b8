import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

export async function waitUntil(
  checkCondition: () => unknown,
  timeoutMs: number = 50_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${checkCondition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

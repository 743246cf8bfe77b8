import PQueue from 'p-queue';
import { MINUTE_MS } from '@/src/domain';

/** Long work runs in chunks, so that quotes are polled between them. */
export const CHUNK_SIZE = 200;
const CHUNK_TIMEOUT_MS = MINUTE_MS;
/** Low, so that ingestion leaves database connections and CPU time to requests. */
const CONCURRENCY = 2;

/** Calls `processCode` for each code. Codes not started by the timeout or an abort are skipped. */
export async function processChunk(
  codes: string[],
  processCode: (code: string) => Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  const deadline = performance.now() + CHUNK_TIMEOUT_MS;
  const queue = new PQueue({ concurrency: CONCURRENCY });
  try {
    await queue.addAll(
      codes.map((code) => async () => {
        if (!signal.aborted && performance.now() < deadline) await processCode(code);
      }),
    );
  } finally {
    queue.clear();
    await queue.onIdle();
  }
}

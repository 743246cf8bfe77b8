import type { Pool } from 'pg';

const INGESTION_LOCK_ID = 7_301_001;

/**
 * Runs `task` unless another session holds the ingestion lock.
 * PostgreSQL releases the lock when its connection ends, which aborts the signal given to `task`.
 */
export async function runWithIngestionLock(
  pool: Pool,
  task: (lockSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  const lockController = new AbortController();
  client.on('error', () => lockController.abort());
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      'SELECT pg_try_advisory_lock($1) AS "isLocked"',
      [INGESTION_LOCK_ID],
    );
    if (!rows[0].isLocked) return;
    await task(lockController.signal);
    await client.query('SELECT pg_advisory_unlock($1)', [INGESTION_LOCK_ID]);
  } finally {
    // The connection is closed, so that it never returns to the pool holding the lock.
    client.release(true);
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';

/** Reserves a time at least `intervalMs` after that of any process's last permit, and awaits it. */
export async function acquireSourcePermit(
  pool: Pool,
  provider: string,
  intervalMs: number,
): Promise<void> {
  const { rows } = await pool.query<{ delayMs: number }>(
    `INSERT INTO source_permits (provider, reserved_for) VALUES ($1, clock_timestamp())
     ON CONFLICT (provider) DO UPDATE SET reserved_for =
       greatest(clock_timestamp(), source_permits.reserved_for + $2 * interval '1 millisecond')
     RETURNING ceil(1000 * extract(epoch FROM reserved_for - clock_timestamp()))::int AS "delayMs"`,
    [provider, intervalMs],
  );
  const [{ delayMs }] = rows;
  if (delayMs > 0) await sleep(delayMs);
}

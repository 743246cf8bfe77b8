import type { Queryable } from '../database/pool';

export interface SeriesAttempt {
  /** Null while the attempt is running. */
  error: string | null;
  /** The Seoul date of the first of the consecutive failures; null when there was none. */
  failingSince: string | null;
}

/** Starts an attempt and returns it. Returns null if another was made after `expiredBefore`. */
export async function claimAttempt(
  database: Queryable,
  code: string,
  times: { now: Date; expiredBefore: Date },
): Promise<SeriesAttempt | null> {
  const { rows } = await database.query<SeriesAttempt>(
    `INSERT INTO series_attempts (code, attempted_at) VALUES ($1, $2)
     ON CONFLICT (code) DO UPDATE SET attempted_at = $2, error = NULL
     WHERE series_attempts.attempted_at <= $3
     RETURNING error, failing_since AS "failingSince"`,
    [code, times.now, times.expiredBefore],
  );
  return rows[0] ?? null;
}

export async function findAttempt(
  database: Queryable,
  code: string,
): Promise<SeriesAttempt | null> {
  const { rows } = await database.query<SeriesAttempt>(
    'SELECT error, failing_since AS "failingSince" FROM series_attempts WHERE code = $1',
    [code],
  );
  return rows[0] ?? null;
}

export async function failAttempt(
  database: Queryable,
  code: string,
  failure: { error: string; time: Date; seoulDate: string },
): Promise<void> {
  await database.query(
    `UPDATE series_attempts
     SET error = $2, attempted_at = $3, failing_since = coalesce(failing_since, $4) WHERE code = $1`,
    [code, failure.error, failure.time, failure.seoulDate],
  );
}

export async function deleteAttempt(database: Queryable, code: string): Promise<void> {
  await database.query('DELETE FROM series_attempts WHERE code = $1', [code]);
}

import type { Queryable } from '../database/pool';

const RECENT_DAY_COUNT = 30;

export async function insertTradingDays(database: Queryable, dates: string[]): Promise<void> {
  await database.query(
    'INSERT INTO trading_days SELECT unnest($1::date[]) ON CONFLICT DO NOTHING',
    [dates],
  );
}

/** Returns the latest trading days, oldest first. The last can be in progress. */
export async function listRecentTradingDays(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ date: string }>(
    'SELECT date FROM trading_days ORDER BY date DESC LIMIT $1',
    [RECENT_DAY_COUNT],
  );
  return rows.map((row) => row.date).reverse();
}

import type { PoolClient } from 'pg';
import { encodeCandles } from '@/src/api/wire';
import type { Candle } from '@/src/domain';
import type { Queryable } from '../database/pool';
import type { HistoryProvider } from '../sources/QuoteSource';

export interface SeriesUpdate {
  provider: HistoryProvider;
  revision: string;
  /** Finished days, oldest first. They replace every stored candle from the first of them on. */
  candles: Candle[];
}

/** Returns the stored candles from `fromDate` on, oldest first and not normalized. */
export async function listCandles(
  database: Queryable,
  code: string,
  fromDate: string = '-infinity',
): Promise<Candle[]> {
  const { rows } = await database.query<Candle>(
    `SELECT date, open, high, low, close, volume FROM candles
     WHERE code = $1 AND date >= $2 ORDER BY date`,
    [code, fromDate],
  );
  return rows;
}

/**
 * Writes `update` in the transaction of `client`. Throws if the stored revision is no longer
 * `baseRevision`, since the candles could then have another price basis.
 */
export async function saveSeries(
  client: PoolClient,
  code: string,
  update: SeriesUpdate & { baseRevision: string | null; checkedThrough: string | null },
): Promise<void> {
  const { provider, revision, baseRevision, checkedThrough } = update;
  const { date, open, high, low, close, volume } = encodeCandles(update.candles);
  const { rowCount } = await client.query(
    `INSERT INTO series (code, provider, revision, first_date, last_date, checked_through)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (code) DO UPDATE SET
       provider = $2, revision = $3, first_date = least($4, series.first_date),
       last_date = coalesce($5, series.last_date), checked_through = $6
     WHERE series.revision = $7`,
    [code, provider, revision, date.at(0), date.at(-1), checkedThrough, baseRevision],
  );
  if (rowCount === 0) throw new Error(`Series ${code} no longer has revision ${baseRevision}`);
  await client.query('DELETE FROM candles WHERE code = $1 AND date >= $2', [code, date.at(0)]);
  await client.query(
    `INSERT INTO candles (code, date, open, high, low, close, volume)
     SELECT $1, * FROM unnest(
       $2::date[], $3::float8[], $4::float8[], $5::float8[], $6::float8[], $7::float8[]
     )`,
    [code, date, open, high, low, close, volume],
  );
}

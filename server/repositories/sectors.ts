import type { SectorsResponse } from '@/src/api/wire';
import type { SectorSummary } from '@/src/domain';
import type { Queryable } from '../database/pool';

/** Returns the time of the newest quote. A final quote, whose time is null, is a day's newest. */
export async function getLatestQuoteTime(database: Queryable): Promise<SectorsResponse['asOf']> {
  const { rows } = await database.query<NonNullable<SectorsResponse['asOf']>>(
    `SELECT quote_date AS date, quote_time AS time, quote_session AS session FROM stocks
     WHERE listed AND market <> 'ETF' AND quote_date IS NOT NULL
     ORDER BY quote_date DESC, quote_time DESC NULLS FIRST LIMIT 1`,
  );
  return rows[0] ?? null;
}

/** Returns the sectors by descending market cap, with means over the stocks that traded on `date`. */
export async function listSectorSummaries(
  database: Queryable,
  date: string | null,
): Promise<SectorSummary[]> {
  const { rows } = await database.query<SectorSummary>(
    `SELECT sector, count(*) AS "stockCount", coalesce(sum(market_cap), 0)::float8 AS "marketCap",
       avg(quote_change_pct) FILTER (WHERE quote_date = $1) AS "averageChangePct",
       avg(combined) FILTER (WHERE as_of = $1) AS "averageScore"
     FROM stocks LEFT JOIN scores USING (code)
     WHERE listed AND market <> 'ETF' AND sector IS NOT NULL
     GROUP BY sector ORDER BY "marketCap" DESC, sector`,
    [date],
  );
  return rows;
}

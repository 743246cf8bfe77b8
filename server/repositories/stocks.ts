import type { Market, Stock } from '@/src/domain';
import type { Queryable } from '../database/pool';
import type { StockIdentity, StockSnapshot } from '../sources/QuoteSource';

/** A SQL expression for the `Stock` of a row of `stocks`. */
export const STOCK_JSON = `json_build_object(
  'code', stocks.code, 'nameKo', name_ko, 'nameEn', name_en, 'market', market, 'sector', sector,
  'marketCap', market_cap, 'listed', listed, 'halted', halted,
  'quote', CASE WHEN quote_date IS NOT NULL THEN json_build_object(
    'close', quote_close, 'changePct', quote_change_pct,
    'date', quote_date, 'time', quote_time, 'session', quote_session
  ) END
)`;

/** Returns the listed stocks of `market`, or of all markets, by descending market cap. */
export async function listStocks(database: Queryable, market: Market | null): Promise<Stock[]> {
  const { rows } = await database.query<{ stock: Stock }>(
    `SELECT ${STOCK_JSON} AS stock FROM stocks
     WHERE listed AND ($1::text IS NULL OR market = $1)
     ORDER BY market_cap DESC NULLS LAST, code`,
    [market],
  );
  return rows.map((row) => row.stock);
}

/** Returns the listed stocks among `codes`, in the order of `codes`. */
export async function findListedStocks(database: Queryable, codes: string[]): Promise<Stock[]> {
  const { rows } = await database.query<{ stock: Stock }>(
    `SELECT ${STOCK_JSON} AS stock FROM stocks
     WHERE listed AND code = ANY($1) ORDER BY array_position($1, code)`,
    [codes],
  );
  return rows.map((row) => row.stock);
}

/** Returns the market of every stored stock, listed or not. */
export async function getMarketsByCode(database: Queryable): Promise<Map<string, Market>> {
  const { rows } = await database.query<[string, Market]>({
    text: 'SELECT code, market FROM stocks',
    rowMode: 'array',
  });
  return new Map(rows);
}

/** Returns a digest of the columns from which the search index is built. */
export async function getDirectoryVersion(database: Queryable): Promise<string> {
  const { rows } = await database.query<{ version: string | null }>(
    `SELECT md5(string_agg(concat(code, name_ko, name_en, market_cap), ',' ORDER BY code)) AS version
     FROM stocks WHERE listed`,
  );
  return rows[0].version ?? '';
}

const INSERT_IDENTITIES = `INSERT INTO stocks (code, name_ko, market)
  SELECT DISTINCT ON (code) code, "nameKo", market
  FROM json_to_recordset($1) AS entry (code text, "nameKo" text, market text)`;

/** Inserts the unknown stocks, leaves the known ones unchanged, and returns the inserted codes. */
export async function insertNewStocks(
  database: Queryable,
  stocks: StockIdentity[],
): Promise<string[]> {
  const { rows } = await database.query<{ code: string }>(
    `${INSERT_IDENTITIES} ON CONFLICT DO NOTHING RETURNING code`,
    [JSON.stringify(stocks)],
  );
  return rows.map((row) => row.code);
}

/** Inserts or renames the stocks of the source's directory, and lists those that were delisted. */
export async function upsertStocks(database: Queryable, stocks: StockIdentity[]): Promise<void> {
  await database.query(
    `${INSERT_IDENTITIES} ON CONFLICT (code) DO UPDATE
     SET name_ko = excluded.name_ko, market = excluded.market, listed = true, absent_since = NULL`,
    [JSON.stringify(stocks)],
  );
}

/** Stores the status and the market cap of each snapshot. A null keeps the stored value. */
export async function updateStatuses(
  database: Queryable,
  snapshots: Omit<StockSnapshot, 'quote'>[],
): Promise<void> {
  await database.query(
    `UPDATE stocks SET
       market_cap = coalesce(entry."marketCap", market_cap),
       listed = listed AND entry.status IS DISTINCT FROM 'delisted',
       halted = coalesce(entry.status = 'halted', halted)
     FROM json_to_recordset($1) AS entry (code text, "marketCap" numeric, status text)
     WHERE stocks.code = entry.code`,
    [JSON.stringify(snapshots)],
  );
}

/** Stores `valuesByCode` in `column`. A stock that is missing from it keeps its value. */
export async function updateStockColumn(
  database: Queryable,
  column: 'sector' | 'name_en',
  valuesByCode: Map<string, string>,
): Promise<void> {
  await database.query(
    `UPDATE stocks SET ${column} = entry.value
     FROM unnest($1::text[], $2::text[]) AS entry (code, value) WHERE stocks.code = entry.code`,
    [[...valuesByCode.keys()], [...valuesByCode.values()]],
  );
}

/**
 * Records that the listed stocks other than `presentCodes` are absent on `tradingDay`, and returns
 * the codes of those that have been absent since an earlier trading day.
 */
export async function recordAbsences(
  database: Queryable,
  presentCodes: string[],
  tradingDay: string,
): Promise<string[]> {
  const { rows } = await database.query<{ code: string }>(
    `WITH absent AS (
       UPDATE stocks SET absent_since = coalesce(absent_since, $2)
       WHERE listed AND code <> ALL($1) RETURNING code, absent_since
     )
     SELECT code FROM absent WHERE absent_since < $2`,
    [presentCodes, tradingDay],
  );
  return rows.map((row) => row.code);
}

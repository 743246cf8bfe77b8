import type { Stock } from '@/src/domain';
import type { Queryable } from '../database/pool';
import type { HistoryProvider, SourceQuote } from '../sources/QuoteSource';
import { STOCK_JSON } from './stocks';

export interface SeriesState {
  provider: HistoryProvider;
  revision: string;
  /** Null, as is `lastDate`, when the series has no candle. */
  firstDate: string | null;
  lastDate: string | null;
}

/** All that is stored about a stock, except its candles. */
export interface StockRecord {
  stock: Stock;
  quote: Omit<SourceQuote, 'time' | 'session' | 'changePct'> | null;
  /** Null until the history has been fetched. */
  series: SeriesState | null;
  /** True when the series is missing or has not been checked since a trading day finished. */
  isOutdated: boolean;
  /** Changes whenever the candles that a client would receive can have changed. */
  dataVersion: string;
}

/** A SQL expression for `StockRecord.dataVersion`, over `stocks` joined with `series`. */
export const DATA_VERSION = `concat_ws(':', stocks.code, revision, last_date, market, listed,
  quote_date, quote_open, quote_high, quote_low, quote_close, quote_volume, quote_change,
  quote_change_pct, quote_date <= (SELECT max(date) FROM trading_days))`;

/** A SQL expression for `StockRecord.isOutdated`. Parameter $1 is the last finished date. */
export const IS_OUTDATED = `(revision IS NULL OR (listed AND coalesce(checked_through, '-infinity') <
  (SELECT coalesce(max(date), '-infinity') FROM trading_days WHERE date <= $1)))`;

/** Returns the records of the known stocks among `codes`, by code. */
export async function findStockRecords(
  database: Queryable,
  codes: string[],
  lastFinishedDate: string,
): Promise<Map<string, StockRecord>> {
  const { rows } = await database.query<StockRecord>({
    // Every batch request runs this statement; a name makes each connection parse it once.
    name: 'findStockRecords',
    text: `SELECT ${STOCK_JSON} AS stock,
       CASE WHEN quote_date IS NOT NULL THEN json_build_object(
         'date', quote_date, 'open', quote_open, 'high', quote_high, 'low', quote_low,
         'close', quote_close, 'volume', quote_volume, 'change', quote_change
       ) END AS quote,
       CASE WHEN revision IS NOT NULL THEN json_build_object(
         'provider', provider, 'revision', revision, 'firstDate', first_date, 'lastDate', last_date
       ) END AS series,
       ${IS_OUTDATED} AS "isOutdated", ${DATA_VERSION} AS "dataVersion"
     FROM stocks LEFT JOIN series ON series.code = stocks.code AND series.code = ANY($2)
     WHERE stocks.code = ANY($2)`,
    values: [lastFinishedDate, codes],
  });
  return new Map(rows.map((record) => [record.stock.code, record]));
}

export async function getStockRecord(
  database: Queryable,
  code: string,
  lastFinishedDate: string,
): Promise<StockRecord> {
  const record = (await findStockRecords(database, [code], lastFinishedDate)).get(code);
  if (!record) throw new Error(`Stock ${code} is not stored`);
  return record;
}

/** Returns listed stocks with an outdated series and no recent attempt, largest first. */
export async function listOutdatedCodes(
  database: Queryable,
  filter: { lastFinishedDate: string; runningBefore: Date; failedBefore: Date; limit: number },
): Promise<string[]> {
  const { rows } = await database.query<{ code: string }>(
    `SELECT code FROM stocks LEFT JOIN series USING (code) LEFT JOIN series_attempts USING (code)
     WHERE listed AND ${IS_OUTDATED} AND (
       attempted_at IS NULL OR attempted_at <= $3 OR (error IS NULL AND attempted_at <= $2)
     )
     ORDER BY attempted_at NULLS FIRST, market_cap DESC NULLS LAST, code LIMIT $4`,
    [filter.lastFinishedDate, filter.runningBefore, filter.failedBefore, filter.limit],
  );
  return rows.map((row) => row.code);
}

export interface RecordCounts {
  listedStockCount: number;
  outdatedSeriesCount: number;
}

export async function countStockRecords(
  database: Queryable,
  lastFinishedDate: string,
): Promise<RecordCounts> {
  const { rows } = await database.query<RecordCounts>(
    `SELECT count(*) AS "listedStockCount",
       count(*) FILTER (WHERE ${IS_OUTDATED}) AS "outdatedSeriesCount"
     FROM stocks LEFT JOIN series USING (code) WHERE listed`,
    [lastFinishedDate],
  );
  return rows[0];
}

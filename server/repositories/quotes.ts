import type { Candle } from '@/src/domain';
import type { Queryable } from '../database/pool';
import type { SourceQuote } from '../sources/QuoteSource';

/**
 * Stores each quote in its stock's row and records its percent change. A quote never replaces that
 * of a later day, and within a day a missing field never replaces a known one.
 */
export async function saveQuotes(
  database: Queryable,
  quotes: (SourceQuote & { code: string })[],
): Promise<void> {
  await database.query(
    `WITH saved AS (
       UPDATE stocks SET
         quote_date = quote.date, quote_session = quote.session,
         quote_time = CASE WHEN quote.session <> 'FINAL' THEN quote.time END,
         quote_open = coalesce(quote.open, CASE WHEN quote_date = quote.date THEN quote_open END),
         quote_high = coalesce(quote.high, CASE WHEN quote_date = quote.date THEN quote_high END),
         quote_low = coalesce(quote.low, CASE WHEN quote_date = quote.date THEN quote_low END),
         quote_close = quote.close, quote_volume = quote.volume,
         quote_change = quote.change, quote_change_pct = quote."changePct"
       FROM json_to_recordset($1) AS quote (
         code text, date date, time text, session text, open float8, high float8, low float8,
         close float8, volume float8, change float8, "changePct" float8
       )
       WHERE stocks.code = quote.code AND (
         quote_date IS NULL OR quote_date < quote.date OR (
           quote_date = quote.date AND
           num_nulls(quote.change, quote."changePct") <= num_nulls(quote_change, quote_change_pct)
         )
       )
       RETURNING stocks.code, quote_date, quote_change_pct
     )
     INSERT INTO exchange_changes (code, date, change_pct)
     SELECT * FROM saved WHERE quote_change_pct IS NOT NULL
     ON CONFLICT (code, date) DO UPDATE SET change_pct = excluded.change_pct`,
    [JSON.stringify(quotes)],
  );
}

/**
 * Stores a finished candle as the stock's quote, unless the row has that day's final quote or a
 * later one. The exchange's change is kept only if it belongs to the same day and close.
 */
export async function saveCandleAsQuote(
  database: Queryable,
  code: string,
  { date, open, high, low, close, volume }: Candle,
): Promise<void> {
  await database.query(
    `UPDATE stocks SET
       quote_date = $2, quote_time = NULL, quote_session = 'FINAL',
       quote_open = $3, quote_high = $4, quote_low = $5, quote_close = $6, quote_volume = $7,
       quote_change = CASE WHEN (quote_date, quote_close) = ($2, $6) THEN quote_change END,
       quote_change_pct = CASE WHEN (quote_date, quote_close) = ($2, $6) THEN quote_change_pct END
     WHERE code = $1
       AND (quote_date IS NULL OR quote_date < $2 OR (quote_date = $2 AND quote_session <> 'FINAL'))`,
    [code, date, open, high, low, close, volume],
  );
}

/** Returns the exchange's percent changes of `code` by date. */
export async function getExchangeChanges(
  database: Queryable,
  code: string,
): Promise<Map<string, number>> {
  const { rows } = await database.query<[string, number]>({
    text: 'SELECT date, change_pct FROM exchange_changes WHERE code = $1',
    values: [code],
    rowMode: 'array',
  });
  return new Map(rows);
}

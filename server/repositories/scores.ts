import type { Analysis } from '@/src/domain';
import type { Queryable } from '../database/pool';
import { DATA_VERSION, IS_OUTDATED } from './stockRecords';

/**
 * Returns listed stocks with a current series whose data changed after their score was computed.
 * While a stock trades, it is returned only if its score was computed before `computedBefore`.
 */
export async function listUnscoredCodes(
  database: Queryable,
  filter: { lastFinishedDate: string; computedBefore: Date; limit: number },
): Promise<string[]> {
  const { rows } = await database.query<{ code: string }>(
    `SELECT code FROM stocks JOIN series USING (code) LEFT JOIN scores USING (code)
     WHERE listed AND market <> 'ETF' AND NOT ${IS_OUTDATED}
       AND data_version IS DISTINCT FROM ${DATA_VERSION}
       AND (computed_at IS NULL OR computed_at <= $2 OR quote_session = 'FINAL')
     ORDER BY computed_at NULLS FIRST, code LIMIT $3`,
    [filter.lastFinishedDate, filter.computedBefore, filter.limit],
  );
  return rows.map((row) => row.code);
}

export async function saveScore(
  database: Queryable,
  code: string,
  score: { analysis: Analysis | null; dataVersion: string; computedAt: Date },
): Promise<void> {
  await database.query(
    `INSERT INTO scores (code, combined, as_of, data_version, computed_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (code) DO UPDATE SET combined = $2, as_of = $3, data_version = $4, computed_at = $5`,
    [code, score.analysis?.combined, score.analysis?.asOf, score.dataVersion, score.computedAt],
  );
}

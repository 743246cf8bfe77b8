import { createHash } from 'node:crypto';
import type { SeriesCursor } from '@/src/api/wire';
import { normalizeCandles, type Candle } from '@/src/domain';
import { runTransaction } from '../database/pool';
import { getLastFinishedDate } from '../marketHours';
import { getExchangeChanges } from '../repositories/quotes';
import { listCandles } from '../repositories/series';
import { getStockRecord } from '../repositories/stockRecords';
import { listRecentTradingDays } from '../repositories/tradingDays';
import type { ServerContext } from '../ServerContext';
import { applyAdjustments, findMissedAdjustments } from './repairAdjustments';
import { buildUnfinishedCandle } from './unfinishedCandle';

const REVISION_LENGTH = 10;

export interface Series {
  /** Normalized and repaired. The last can be unfinished. */
  dailyCandles: Candle[];
  cursor: SeriesCursor | null;
  /** The `StockRecord.dataVersion` of the data that was read. */
  dataVersion: string;
}

/** Reads the series of a known stock as clients receive it. */
export async function readSeries({ pool, clock }: ServerContext, code: string): Promise<Series> {
  // One snapshot, so that a concurrent replacement cannot pair a revision with other candles.
  const { record, storedCandles, exchangeChanges, tradingDays } = await runTransaction(
    pool,
    async (client) => ({
      record: await getStockRecord(client, code, getLastFinishedDate(clock.getTime())),
      storedCandles: await listCandles(client, code),
      exchangeChanges: await getExchangeChanges(client, code),
      tradingDays: await listRecentTradingDays(client),
    }),
    'REPEATABLE READ',
  );

  const normalizedCandles = normalizeCandles(storedCandles);
  const adjustments = findMissedAdjustments(record.stock, normalizedCandles, exchangeChanges);
  const finishedCandles = applyAdjustments(normalizedCandles, adjustments);
  const lastCandle = finishedCandles.at(-1);
  const unfinishedCandle = buildUnfinishedCandle(record, lastCandle, tradingDays);

  // A repair that begins or ends changes earlier prices, so the client's revision covers it.
  const revision = createHash('sha256')
    .update(JSON.stringify([record.series?.revision, adjustments]))
    .digest('hex')
    .slice(0, REVISION_LENGTH);
  return {
    dailyCandles: unfinishedCandle ? [...finishedCandles, unfinishedCandle] : finishedCandles,
    cursor: lastCandle ? { revision, lastFinishedDate: lastCandle.date } : null,
    dataVersion: record.dataVersion,
  };
}

import { decodeCandleSet, encodeCandleSet, type ReadyOutcome } from '@/src/api/wire';
import {
  analyzeStock,
  applyIncrement,
  rankRationale,
  type CandleSet,
  type CurrentStage,
  type Stock,
} from '@/src/domain';
import type { StoredSeries } from './candleCache';
import type { Badge } from './MarketSlice';

/** Everything that the device derives from one stock of a batch response. */
export interface StockUpdate {
  code: string;
  stock: Stock;
  candles: CandleSet;
  series: StoredSeries;
  badge: Badge;
  /** Null with too little history. */
  currentStage: CurrentStage | null;
}

function computeBadge(code: string, candles: CandleSet): Badge {
  const analysis = analyzeStock(code, candles);
  if (!analysis) return { stage: null, combined: null, asOf: null, topReason: null };
  const { stage, combined, asOf } = analysis;
  return { stage, combined, asOf, topReason: rankRationale(analysis)[0] ?? null };
}

/** Returns null for an increment without the `cachedSeries` that it extends. */
export function buildStockUpdate(
  outcome: ReadyOutcome,
  cachedSeries: StoredSeries | undefined,
): StockUpdate | null {
  const { code, stock, cursor, incrementFrom } = outcome;
  let columns = outcome.candles;
  let candles = decodeCandleSet(columns);
  if (incrementFrom !== null) {
    if (!cachedSeries) return null;
    candles = applyIncrement(decodeCandleSet(cachedSeries.candles), candles, incrementFrom);
    columns = encodeCandleSet(candles);
  }

  const badge = computeBadge(code, candles);
  const { stage, asOf } = badge;
  const isIntraday = asOf !== null && (cursor === null || asOf > cursor.lastFinishedDate);
  const currentStage =
    stage && asOf ? { code, stockName: stock.nameKo, stage, asOf, isIntraday } : null;
  return { code, stock, candles, series: { cursor, candles: columns }, badge, currentStage };
}

import { normalizeCandles, type Candle } from '@/src/domain';
import type { StockRecord } from '../repositories/stockRecords';

const MIN_BASE_PRICE_RATIO = 0.9;
const MAX_BASE_PRICE_RATIO = 1.1;

/**
 * Returns the stock's quote as the candle that follows `lastCandle`, the last finished one with a
 * trade. Returns null if a trading day lies between them or the price basis differs, as it does on
 * the morning of a bonus issue: either would give a false stage.
 */
export function buildUnfinishedCandle(
  { quote, series, isOutdated }: StockRecord,
  lastCandle: Candle | undefined,
  tradingDays: string[],
): Candle | null {
  if (!quote || !series) return null;
  const { date, open, high, low, close, volume, change } = quote;
  if (open === null || high === null || low === null || volume === null || change === null) {
    return null;
  }

  // The stored last date counts a halted day, which `lastCandle` does not.
  const previousTradingDay: string | undefined = tradingDays[tradingDays.indexOf(date) - 1];
  const isComplete =
    series.lastDate === null ? !isOutdated : series.lastDate === previousTradingDay;
  if (!isComplete) return null;

  if (lastCandle) {
    const basePriceRatio = (close - change) / lastCandle.close;
    if (basePriceRatio < MIN_BASE_PRICE_RATIO || basePriceRatio > MAX_BASE_PRICE_RATIO) return null;
  }
  return normalizeCandles([{ date, open, high, low, close, volume }])[0] ?? null;
}

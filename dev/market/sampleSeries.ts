import type { Candle } from '@/src/domain';
import { generateRandomWalk } from './generateCandles';

const DAILY_INTEREST_RATE = 0.00012;
const ACCRUAL_VOLUME = 50_000;

export interface SampleSeries {
  seed: number;
  listingDate: string;
  basePrice: number;
  /** The price accrues interest instead of following a random walk. */
  isCashEquivalent?: boolean;
  /** The first day of a trading halt that never ends. */
  haltDate?: string;
}

function generateAccrual(dates: string[], basePrice: number): Candle[] {
  return dates.map((date, index) => {
    const close = Math.round(basePrice * (1 + DAILY_INTEREST_RATE) ** index);
    return { date, open: close, high: close, low: close, close, volume: ACCRUAL_VOLUME };
  });
}

/** Generates forward from `listingDate`, so appending to `tradingDays` changes no earlier candle. */
export function generateSampleCandles(series: SampleSeries, tradingDays: string[]): Candle[] {
  const { seed, listingDate, basePrice, isCashEquivalent, haltDate } = series;
  const dates = tradingDays.filter((date) => date >= listingDate);
  const candles = isCashEquivalent
    ? generateAccrual(dates, basePrice)
    : generateRandomWalk(seed, dates, basePrice);
  if (!haltDate) return candles;

  const tradedCandles = candles.filter(({ date }) => date < haltDate);
  const close = tradedCandles.at(-1)?.close ?? basePrice;
  const haltedCandles = dates
    .slice(tradedCandles.length)
    .map((date) => ({ date, open: 0, high: 0, low: 0, close, volume: 0 }));
  return [...tradedCandles, ...haltedCandles];
}

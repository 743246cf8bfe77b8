import { addDays, getWeekdayIndex, type Candle } from '@/src/domain';
import { createRandom } from './random';

const DAILY_VOLATILITY = 0.03;
const MAX_DAILY_DRIFT = 0.003;
const DRIFT_CHANGE_PROBABILITY = 0.02;
const MEAN_REVERSION_RATE = 0.001;

export interface CandleGeneratorOptions {
  seed: number;
  candleCount: number;
  endDate: string;
  basePrice?: number;
}

/** Returns the last `dayCount` dates from Monday to Friday up to `endDate`, oldest first. */
export function listWeekdays(dayCount: number, endDate: string): string[] {
  const dates: string[] = [];
  for (let date = endDate; dates.length < dayCount; date = addDays(date, -1)) {
    if (getWeekdayIndex(date) < 5) dates.push(date);
  }
  return dates.reverse();
}

/** Returns a seeded random walk with changing trends around `basePrice`, one candle a date. */
export function generateRandomWalk(seed: number, dates: string[], basePrice: number): Candle[] {
  const getRandom = createRandom(seed);
  let price = basePrice;
  let drift = 0;
  return dates.map((date) => {
    if (getRandom(0, 1) < DRIFT_CHANGE_PROBABILITY) drift = MAX_DAILY_DRIFT * getRandom(-1, 1);
    const reversion = MEAN_REVERSION_RATE * Math.log(basePrice / price);
    const open = Math.ceil(price * getRandom(0.995, 1.005));
    price *= Math.exp(drift + reversion + DAILY_VOLATILITY * getRandom(-1, 1));
    const close = Math.ceil(price);
    return {
      date,
      open,
      high: Math.ceil(Math.max(open, close) * getRandom(1, 1.015)),
      low: Math.ceil(Math.min(open, close) * getRandom(0.985, 1)),
      close,
      volume: Math.round(getRandom(100_000, 1_000_000)),
    };
  });
}

/** Returns a seeded random walk over the last `candleCount` weekdays up to `endDate`. */
export function generateCandles(options: CandleGeneratorOptions): Candle[] {
  const { seed, candleCount, endDate, basePrice = 50_000 } = options;
  return generateRandomWalk(seed, listWeekdays(candleCount, endDate), basePrice);
}

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { addDays, getWeekdayIndex, type Candle } from '@/src/domain';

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

/** Returns a seeded random walk with changing trends around `basePrice`, as daily candles. */
export function generateCandles(options: CandleGeneratorOptions): Candle[] {
  const { seed, candleCount, endDate, basePrice = 50_000 } = options;
  const generator = mersenne(seed);
  const getRandom = (min: number, max: number): number =>
    min + (max - min) * uniformFloat64(generator);

  let price = basePrice;
  let drift = 0;
  return listWeekdays(candleCount, endDate).map((date) => {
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

import * as fc from 'fast-check';
import { generateCandles, listWeekdays } from '@/dev/market/generateCandles';
import { addDays } from '../../dates';
import type { Candle } from '../candle';

export const CODE = '000001';
/** `endOnFailure` disables shrinking, which takes minutes on a long history. */
export const PROPERTY_OPTIONS = { seed: 20_270_107, endOnFailure: true };
const END_DATE = '2026-11-06';

export function createCandle(fields: Partial<Candle>): Candle {
  const { close = 100 } = fields;
  return { date: END_DATE, open: close, high: close, low: close, close, volume: 100, ...fields };
}

/** Returns one candle a weekday. A number is a candle whose four prices are that number. */
export function createCandles(entries: (number | Partial<Candle>)[]): Candle[] {
  return listWeekdays(entries.length, END_DATE).map((date, index) => {
    const entry = entries[index];
    return createCandle({ date, ...(typeof entry === 'number' ? { close: entry } : entry) });
  });
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return new Array(count).fill(value);
}

export function generateHistory(candleCount: number, seed = 1, endDate = END_DATE) {
  return generateCandles({ seed, candleCount, endDate });
}

export function scalePrices(candles: Candle[], factor: number) {
  return candles.map((candle) => ({
    ...candle,
    open: candle.open * factor,
    high: candle.high * factor,
    low: candle.low * factor,
    close: candle.close * factor,
  }));
}

/** Daily histories with weekend trades and halts. A low `basePrice` gives many equal prices. */
export function createHistoryArbitrary(minLength: number, maxLength: number) {
  const dayGap = fc.oneof(
    { arbitrary: fc.constant(1), weight: 40 },
    { arbitrary: fc.integer({ min: 2, max: 4 }), weight: 9 },
    { arbitrary: fc.integer({ min: 5, max: 70 }), weight: 1 },
  );
  return fc
    .record({
      seed: fc.nat(),
      basePrice: fc.constantFrom(4, 60, 50_000, 3_000_000),
      startDate: fc.constantFrom('1969-06-01', '1999-11-20', '2019-12-25'),
      dayGaps: fc.array(dayGap, { minLength, maxLength, size: 'max' }),
    })
    .map(({ seed, basePrice, startDate, dayGaps }) => {
      let date = startDate;
      return generateCandles({
        seed,
        basePrice,
        candleCount: dayGaps.length,
        endDate: END_DATE,
      }).map((candle, index) => {
        date = addDays(date, dayGaps[index]);
        return { ...candle, date };
      });
    });
}

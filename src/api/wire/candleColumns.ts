import { z } from 'zod';
import type { Candle, CandleSet, Timeframe } from '@/src/domain';

// A response holds about 6,000 values for each stock. One predicate for a whole column costs a
// fraction of `z.array(z.number())`, which allocates a result for every value.
const numberColumnSchema = z.custom<number[]>(
  (column) => Array.isArray(column) && column.every(Number.isFinite),
  'Expected an array of finite numbers',
);
const dateColumnSchema = z.custom<string[]>(
  (column) => Array.isArray(column) && column.every((date) => typeof date === 'string'),
  'Expected an array of date strings',
);

/** Candles as one array for each field, which is less than half the size of an array of objects. */
export const candleColumnsSchema = z
  .object({
    date: dateColumnSchema,
    open: numberColumnSchema,
    high: numberColumnSchema,
    low: numberColumnSchema,
    close: numberColumnSchema,
    volume: numberColumnSchema,
  })
  .refine(
    (columns) => Object.values(columns).every((column) => column.length === columns.date.length),
    'Expected candle columns of equal length',
  );
export type CandleColumns = z.infer<typeof candleColumnsSchema>;

export function encodeCandles(candles: Candle[]): CandleColumns {
  return {
    date: candles.map((candle) => candle.date),
    open: candles.map((candle) => candle.open),
    high: candles.map((candle) => candle.high),
    low: candles.map((candle) => candle.low),
    close: candles.map((candle) => candle.close),
    volume: candles.map((candle) => candle.volume),
  };
}

export function decodeCandles(columns: CandleColumns): Candle[] {
  const { open, high, low, close, volume } = columns;
  return columns.date.map((date, index) => ({
    date,
    open: open[index],
    high: high[index],
    low: low[index],
    close: close[index],
    volume: volume[index],
  }));
}

export function encodeCandleSet({ D, W, M }: CandleSet): Record<Timeframe, CandleColumns> {
  return { D: encodeCandles(D), W: encodeCandles(W), M: encodeCandles(M) };
}

export function decodeCandleSet({ D, W, M }: Record<Timeframe, CandleColumns>): CandleSet {
  return { D: decodeCandles(D), W: decodeCandles(W), M: decodeCandles(M) };
}

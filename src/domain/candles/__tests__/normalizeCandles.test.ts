import { normalizeCandles } from '..';
import { createCandle } from './candleFixtures';

test.each([{ volume: 0 }, { volume: -1 }, { close: 0 }, { close: -1 }, { close: NaN }])(
  'drops a candle with %p',
  (fields) => {
    expect(normalizeCandles([createCandle(fields)])).toEqual([]);
  },
);

test('replaces a non-positive open, high or low with the close', () => {
  const candle = createCandle({ open: 0, high: -1, low: 0, close: 70 });
  expect(normalizeCandles([candle])).toEqual([createCandle({ close: 70 })]);
});

test('sets high and low to the extremes of the four prices', () => {
  const candle = createCandle({ open: 120, high: 90, low: 110, close: 100 });
  expect(normalizeCandles([candle])).toEqual([{ ...candle, high: 120, low: 90 }]);
});

test('sorts by date', () => {
  const candles = ['2026-01-06', '2025-12-30', '2026-01-05'].map((date) => createCandle({ date }));
  expect(normalizeCandles(candles)).toEqual([candles[1], candles[2], candles[0]]);
});

test('keeps the last traded candle of a repeated date', () => {
  const candles = [{ close: 1 }, { close: 2 }, { close: 3, volume: 0 }].map(createCandle);
  expect(normalizeCandles(candles)).toEqual([candles[1]]);
});

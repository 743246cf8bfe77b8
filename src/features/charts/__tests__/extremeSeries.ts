import { generateCandles } from '@/dev/market/generateCandles';

export function createRandomCandles(candleCount, basePrice = 50_000) {
  return generateCandles({ seed: 1, candleCount, endDate: '2026-11-06', basePrice });
}

export function createCandlesFromCloses(closes) {
  return createRandomCandles(closes.length).map((candle, index) => {
    const close = closes[index];
    return { ...candle, open: close, high: close, low: close, close };
  });
}

export const INVALID_NUMBER = /NaN|Infinity|undefined|null/;

export const EXTREME_SERIES = [
  ['0 candles', []],
  ['1 candle', createRandomCandles(1)],
  ['5 candles', createRandomCandles(5)],
  ['8,000 candles', createRandomCandles(8000)],
  ['a flat price', createCandlesFromCloses(Array(300).fill(5000))],
  ['a flat price of 1', createCandlesFromCloses(Array(300).fill(1))],
  ['prices near 1', createRandomCandles(300, 1)],
  ['prices near 3,000,000', createRandomCandles(300, 3_000_000)],
];

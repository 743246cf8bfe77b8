import { generateCandles } from '@/dev/market/generateCandles';
import { buildCandleSet, hasOlderHistory, TIMEFRAMES, trimCandleSet } from '@/src/domain';
import { prependHistory } from '../olderHistory';

const HISTORY = generateCandles({ seed: 1, candleCount: 2000, endDate: '2026-11-06' });

test.each([
  [330, []],
  [331, ['D']],
  [2000, ['D', 'W']],
])('with %d daily candles, older history exists for %j', (candleCount, expectedTimeframes) => {
  const candleSet = trimCandleSet(buildCandleSet(HISTORY.slice(-candleCount)));
  expect(TIMEFRAMES.filter((timeframe) => hasOlderHistory(candleSet, timeframe))).toEqual(
    expectedTimeframes,
  );
});

test('the latest candle stays the same when the history is newer', () => {
  expect(prependHistory(HISTORY.slice(-330, -2), HISTORY)).toEqual(HISTORY.slice(0, -2));
});

test('prices from before and after an adjustment are never joined', () => {
  const adjustedHistory = HISTORY.map((candle) => ({ ...candle, close: candle.close / 5 }));
  expect(prependHistory(HISTORY.slice(-330), adjustedHistory)).toBe(adjustedHistory);
});

test('an empty history leaves the recent candles', () => {
  expect(prependHistory(HISTORY, [])).toBe(HISTORY);
});

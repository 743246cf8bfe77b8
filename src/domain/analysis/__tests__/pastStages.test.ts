import { range } from 'd3-array';
import { analyzeStock, getPastStages } from '..';
import { buildCandleSet, trimCandleSet } from '../../candles';
import { CODE, generateHistory } from '../../candles/__tests__/candleFixtures';
import { addMonths } from '../addMonths';

function getStageOn(history, date) {
  const dailyCandles = history.filter((candle) => candle.date <= date);
  return analyzeStock(CODE, buildCandleSet(dailyCandles)).stage;
}

describe.each([150, 330, 331, 2000])('on the trimmed set of %i candles', (candleCount) => {
  test.each([
    ['2026-11-02', '2026-10-30', '2026-10-26', '2026-10-02'],
    ['2026-03-31', '2026-03-30', '2026-03-24', '2026-02-28'],
  ])('as of %s, equals the stages of %s, %s and %s', (asOf, dayAgo, weekAgo, monthAgo) => {
    for (const seed of range(10)) {
      const history = generateHistory(candleCount, seed, asOf);
      expect(getPastStages(CODE, trimCandleSet(buildCandleSet(history)))).toEqual({
        dayAgo: getStageOn(history, dayAgo),
        weekAgo: getStageOn(history, weekAgo),
        monthAgo: getStageOn(history, monthAgo),
      });
    }
  });
});

test.each([
  ['D', 305],
  ['W', 301],
])('is null for a day with fewer than 300 %s candles up to it', (timeframe, candleCount) => {
  const candleSet = buildCandleSet(generateHistory(2000));
  const shortSet = { ...candleSet, [timeframe]: candleSet[timeframe].slice(-candleCount) };
  expect(getPastStages(CODE, shortSet)).toEqual({
    ...getPastStages(CODE, candleSet),
    monthAgo: null,
  });
});

test.each([0, 1, 30])('has no stages on %i candles', (candleCount) => {
  const candleSet = buildCandleSet(generateHistory(candleCount));
  expect(getPastStages(CODE, candleSet)).toEqual({ dayAgo: null, weekAgo: null, monthAgo: null });
});

test.each([
  ['2024-03-31', -1, '2024-02-29'],
  ['2026-01-15', -1, '2025-12-15'],
  ['2026-10-31', 4, '2027-02-28'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

import { analyzeStock, getFirstBadgeMonth } from '..';
import { buildCandleSet } from '../../candles';
import { CODE, createCandle, generateHistory } from '../../candles/__tests__/candleFixtures';

test('on every day without a stage, gives the month of the first stage', () => {
  const history = generateHistory(120, 1, '2027-03-31');
  const candleSets = history.map((_, index) => buildCandleSet(history.slice(0, index + 1)));
  const firstStageIndex = candleSets.findIndex((candleSet) => analyzeStock(CODE, candleSet).stage);

  const months = candleSets
    .slice(0, firstStageIndex)
    .map((candleSet) => getFirstBadgeMonth(candleSet, candleSet.D.at(-1).date));

  expect(history[firstStageIndex].date).toBe('2027-02-01');
  expect([...new Set(months)]).toEqual(['2027-02']);
});

test('waits for the fifth week when five months have fewer traded weeks', () => {
  const dates = ['2026-03-31', '2026-04-01', '2026-06-30', '2026-07-01', '2026-08-31'];
  const candleSet = buildCandleSet(dates.map((date) => createCandle({ date })));
  expect(getFirstBadgeMonth(candleSet, '2026-08-31')).toBe('2026-09');
});

test.each([
  ['2026-03-10', '2026-06'],
  ['2026-10-29', '2026-12'],
  ['2026-10-30', '2027-01'],
])('a stock halted in its second month and still on %s gets %s', (latestTradingDay, expected) => {
  const dates = ['2026-02-27', '2026-03-03'];
  const candleSet = buildCandleSet(dates.map((date) => createCandle({ date })));
  expect(getFirstBadgeMonth(candleSet, latestTradingDay)).toBe(expected);
});

test('a stock without candles needs all five months', () => {
  expect(getFirstBadgeMonth(buildCandleSet([]), '2027-01-07')).toBe('2027-05');
});

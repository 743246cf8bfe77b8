import { range } from 'd3-array';
import { createIndicator } from '..';
import { generateHistory, repeatValue } from '../../candles/__tests__/candleFixtures';
import { readIndicator } from './readIndicator';

const history = generateHistory(400);

describe.each([
  ['momentum', 15, 0],
  ['trendAngle', 20, 0],
  ['rsi', 15, 50],
  ['macd', 34, 0],
  ['bollinger', 20, 0],
  ['movingAverages', 5, 0],
  ['movingAverageCross', 61, null],
  ['sma200', 200, 0],
  ['volumeProfile', 5, 50],
  ['ichimoku', 77, null],
  ['supertrend', 11, null],
  ['divergence', 30, null],
  ['volume', 5, 50],
  ['stochasticHeatmap', 5, 50],
])('%s', (indicatorId, minimumCandleCount, flatValue) => {
  test.each([0, 1, minimumCandleCount - 1])('has no vote or value on %i candles', (candleCount) => {
    const reading = readIndicator(indicatorId, history.slice(0, candleCount));
    expect(reading).toEqual({ vote: null, value: null });
  });

  test(`votes on ${minimumCandleCount} candles`, () => {
    const { vote } = readIndicator(indicatorId, history.slice(0, minimumCandleCount));
    expect([-2, -1, 0, 1, 2]).toContain(vote);
  });

  test('has no vote past the last candle', () => {
    expect(createIndicator(indicatorId, history).getVote(history.length)).toBeNull();
  });

  test.each([1, 1234.56, 3_000_000])('votes 0 on a flat price of %p', (price) => {
    expect(readIndicator(indicatorId, repeatValue(price, 250))).toEqual({
      vote: 0,
      value: flatValue === null ? null : expect.closeTo(flatValue, 9),
    });
  });

  test('reads no candle after the index', () => {
    const indicator = createIndicator(indicatorId, history);
    for (const index of range(0, history.length, 3)) {
      const expected = createIndicator(indicatorId, history.slice(0, index + 1));
      expect(indicator.getVote(index)).toBe(expected.getVote(index));
      expect(indicator.getValue(index)).toBe(expected.getValue(index));
    }
  });
});

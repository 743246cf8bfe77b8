import { getStage, getTimeframeStage } from '..';
import { TIMEFRAMES } from '../../candles';
import { combineScores } from '../scores';

test.each([
  [-2, 'EXTREME_FEAR'],
  [-1.2, 'EXTREME_FEAR'],
  [-1.199999, 'FEAR'],
  [-0.8, 'FEAR'],
  [-0.4, 'FEAR'],
  [-0.399999, 'NEUTRAL_BEARISH'],
  [-0.000001, 'NEUTRAL_BEARISH'],
  [0, 'NEUTRAL_BULLISH'],
  [0.399999, 'NEUTRAL_BULLISH'],
  [0.4, 'GREED'],
  [1.199999, 'GREED'],
  [1.2, 'EXTREME_GREED'],
  [2, 'EXTREME_GREED'],
])('a score of %p is %s', (score, expected) => {
  expect(getStage(score)).toBe(expected);
});

test.each([-1.2, -0.4, 0, 0.4, 1.2])('a rounding error does not cross the boundary %p', (score) => {
  expect(getStage(score - 1e-12)).toBe(getStage(score));
  expect(getStage(score + 1e-12)).toBe(getStage(score));
});

test.each([
  [{ D: 1, W: 0, M: 0 }, 0.5],
  [{ D: 0, W: 1, M: 0 }, 0.3],
  [{ D: 0, W: 0, M: 1 }, 0.2],
  [{ D: 0, W: 2 / 14, M: -3 / 14 }, 0],
  [{ D: 1, W: 1, M: null }, null],
])('the combined score of %j is %p', (scores, expected) => {
  expect(combineScores(scores)).toBe(expected);
});

test('a timeframe has the stage of its own score', () => {
  const analysis = { scoreD: -0.4, scoreW: 1.2, scoreM: null };
  const stages = TIMEFRAMES.map((timeframe) => getTimeframeStage(analysis, timeframe));
  expect(stages).toEqual(['FEAR', 'EXTREME_GREED', null]);
});

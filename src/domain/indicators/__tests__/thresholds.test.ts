import { createIndicator } from '..';
import { compareNumbers } from '../compareNumbers';
import { computeThresholdVote } from '../Oscillator';

test.each([
  [2, 1, 1],
  [-2, -1, -1],
  [0.1 + 0.2, 0.3, 0],
  [1e-9, 0, 0],
  [2e-9, 0, 1],
  [1e6 + 0.0009, 1e6, 0],
  [1e6 + 0.0011, 1e6, 1],
  [-1e6 - 0.0009, -1e6, 0],
  [-1e6 - 0.0011, -1e6, -1],
])('compareNumbers(%p, %p) is %p', (left, right, expected) => {
  expect(compareNumbers(left, right)).toBe(expected);
});

describe.each([
  ['momentum', [-2, -0.75, 0.75, 2]],
  ['trendAngle', [-40, -15, 15, 40]],
  ['rsi', [20, 30, 70, 80]],
  ['bollinger', [-2, -1, 1, 2]],
  ['movingAverages', [-2, 0, 0, 2]],
  ['volumeProfile', [15, 35, 65, 85]],
  ['volume', [25, 40, 60, 75]],
  ['stochasticHeatmap', [20, 35, 65, 80]],
])('%s with thresholds %j', (indicatorId, thresholds) => {
  function listVotesBeyondThresholds(distance) {
    const { scale } = createIndicator(indicatorId, []);
    return thresholds.map((threshold, index) =>
      computeThresholdVote(threshold + (index < 2 ? -distance : distance), scale),
    );
  }

  test('a value on a threshold has the weaker vote', () => {
    expect(listVotesBeyondThresholds(0)).toEqual([-1, 0, 0, 1]);
  });

  test('a rounding error does not cross a threshold', () => {
    expect(listVotesBeyondThresholds(1e-12)).toEqual([-1, 0, 0, 1]);
  });

  test('a value beyond a threshold has the stronger vote', () => {
    expect(listVotesBeyondThresholds(1e-6)).toEqual([-2, -1, 1, 2]);
  });
});

import { computePaneHeights, moveSplit } from '../paneLayout';

test.each([
  [-100, 40],
  [-1000, 10],
  [1000, 90],
])('a drag of %d dp moves a split of 60 to %d', (translationY, expectedPercent) => {
  expect(moveSplit(60, translationY, 516)).toBe(expectedPercent);
});

test('indicator panes share the height below the divider', () => {
  expect(computePaneHeights(516, 60, 2)).toEqual({ topHeight: 300, lowerHeight: 100 });
});

test('two indicator panes fit in landscape', () => {
  expect(computePaneHeights(276, 60, 2)).toEqual({ topHeight: 156, lowerHeight: 52 });
});

test('many indicator panes keep a legible height', () => {
  expect(computePaneHeights(516, 60, 7).lowerHeight).toBe(76);
});

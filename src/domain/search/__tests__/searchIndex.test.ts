import { buildSearchIndex, buildSearchIndexInSteps, searchStocks } from '..';
import { EXAMPLE_STOCKS } from './exampleStocks';

test('the build yields increasing progress from 0 to at most 1', () => {
  const progressValues = [...buildSearchIndexInSteps(EXAMPLE_STOCKS)];
  expect(progressValues.length).toBeGreaterThan(1);
  expect(progressValues).toEqual(
    [...new Set(progressValues)].sort((first, second) => first - second),
  );
  expect(progressValues[0]).toBe(0);
  expect(progressValues.at(-1)).toBeLessThanOrEqual(1);
});

test('the build does not reorder its input', () => {
  const stocks = [...EXAMPLE_STOCKS];
  buildSearchIndex(stocks);
  expect(stocks).toEqual(EXAMPLE_STOCKS);
});

test('an index of no stocks has no result', () => {
  expect(searchStocks(buildSearchIndex([]), '삼성', 10)).toEqual([]);
});

import { summarizeReturns } from '..';
import { createCandles, repeatValue } from '../../candles/__tests__/candleFixtures';

const EMPTY_SAMPLE = { median: null, sampleSize: 0 };

test('the median of the signals excludes pending returns', () => {
  const events = [
    { ret5: -4, ret20: 0, ret60: null },
    { ret5: 30, ret20: 5, ret60: null },
    { ret5: 1, ret20: null, ret60: null },
  ];
  expect(summarizeReturns(events, [])).toMatchObject([
    { horizon: 5, signals: { median: 1, sampleSize: 3 } },
    { horizon: 20, signals: { median: 2.5, sampleSize: 2 } },
    { horizon: 60, signals: EMPTY_SAMPLE },
  ]);
});

test('the median of all days uses every day whose horizon has passed', () => {
  const dailyCandles = createCandles([...repeatValue(100, 5), 50, 400, 125]);
  expect(summarizeReturns([], dailyCandles).map(({ allDays }) => allDays)).toEqual([
    { median: 25, sampleSize: 3 },
    EMPTY_SAMPLE,
    EMPTY_SAMPLE,
  ]);
});

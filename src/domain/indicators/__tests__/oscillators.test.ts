import { range } from 'd3-array';
import { createIndicator } from '..';
import { createCandles, repeatValue } from '../../candles/__tests__/candleFixtures';
import { readIndicator } from './readIndicator';

/** Each close is 2 above the previous one, so the ATR is 2. */
const RISING_CLOSES = range(100, 180, 2);

test('momentum is the change over 10 candles in units of ATR', () => {
  expect(readIndicator('momentum', RISING_CLOSES)).toEqual({ vote: 2, value: 10 });
});

describe('trendAngle', () => {
  test('is 45 degrees for a rise of one ATR in 5 candles', () => {
    const entries = RISING_CLOSES.map((close) => ({ close, low: close - 5, high: close + 5 }));
    expect(readIndicator('trendAngle', entries)).toEqual({ vote: 2, value: expect.closeTo(45, 9) });
  });

  test('has a regression line over the last 20 closes', () => {
    const indicator = createIndicator('trendAngle', createCandles(RISING_CLOSES));
    expect(indicator.getRegressionLine(18)).toBeNull();
    expect(indicator.getRegressionLine(39)).toEqual({
      startIndex: 20,
      startPrice: 140,
      endIndex: 39,
      endPrice: 178,
    });
  });
});

describe('rsi', () => {
  const closes = [100, 142, ...repeatValue(128, 13)];

  test('starts from the simple mean of 14 gains and losses', () => {
    expect(readIndicator('rsi', closes)).toEqual({ vote: 1, value: expect.closeTo(75, 9) });
  });

  test('gives a later change a weight of 1/14', () => {
    expect(readIndicator('rsi', [...closes, 102]).value).toBeCloseTo(50, 9);
  });
});

describe('bollinger', () => {
  const closes = [...repeatValue(100, 16), ...repeatValue(150, 4)];

  test('votes 1 exactly on the upper band', () => {
    expect(readIndicator('bollinger', closes)).toEqual({ vote: 1, value: 2 });
  });

  test('has bands at multiples of the population standard deviation', () => {
    const indicator = createIndicator('bollinger', createCandles(closes));
    expect(indicator.getBands(18)).toBeNull();
    expect(indicator.getBands(19)).toEqual({ lower: 70, middle: 110, upper: 150 });
    expect(indicator.getBands(19, 1)).toEqual({ lower: 90, middle: 110, upper: 130 });
  });
});

describe('movingAverages', () => {
  test.each([
    [5, 1, 1],
    [20, 2, 1],
    [60, 3, 2],
    [120, 4, 2],
  ])('on %i rising candles has value %i and vote %i', (candleCount, value, vote) => {
    expect(readIndicator('movingAverages', range(1, candleCount + 1))).toEqual({ vote, value });
  });

  test('counts an average that equals the close as neither above nor below', () => {
    const closes = [...repeatValue(50, 40), ...repeatValue(110, 15), ...repeatValue(100, 5)];
    expect(createIndicator('movingAverages', createCandles(closes)).getParams(59)).toEqual({
      averageCount: 3,
      aboveCount: 1,
      belowCount: 1,
    });
  });
});

describe('volumeProfile', () => {
  const entries = [90, 120, { low: 80, high: 100 }, { low: 90, high: 130 }, 100];

  test('spreads volume over a range, and counts half of a rangeless candle at the close', () => {
    expect(readIndicator('volumeProfile', entries).value).toBe((100 + 0 + 100 + 25 + 50) / 5);
  });

  test('reads only the last 60 candles', () => {
    expect(readIndicator('volumeProfile', [1, ...repeatValue(100, 60)]).value).toBe(50);
    expect(readIndicator('volumeProfile', [1, ...repeatValue(100, 59)]).value).toBeCloseTo(50.833);
  });

  test('gives the price range and the volume between two prices', () => {
    const indicator = createIndicator('volumeProfile', createCandles(entries));
    expect(indicator.getPriceRange(4)).toEqual({ low: 80, high: 130 });
    expect(indicator.getVolumeBetween(4, 110, 130)).toBe(150);
  });
});

describe('volume', () => {
  test('excludes the first candle, and counts half of an equal close', () => {
    const entries = [{ volume: 9999 }, { close: 101, volume: 700 }, 101, 99, 98];
    expect(readIndicator('volume', entries)).toEqual({ vote: 1, value: 75 });
  });

  test('reads only the last 20 candles', () => {
    expect(readIndicator('volume', [1, ...repeatValue(100, 21)]).value).toBe(50);
    expect(readIndicator('volume', [1, ...repeatValue(100, 20)]).value).toBe(52.5);
  });
});

describe('stochasticHeatmap', () => {
  test('is the mean of the available %K rows', () => {
    const closes = [1, 180, ...repeatValue(100, 7), 120, 120];
    const indicator = createIndicator('stochasticHeatmap', createCandles(closes));
    expect(indicator.listPercentKs(10)).toEqual([100, 25]);
    expect(indicator.getValue(10)).toBe(62.5);
  });

  test('has ten rows from 50 candles on', () => {
    const indicator = createIndicator('stochasticHeatmap', createCandles(range(1, 61)));
    const rowCounts = [3, 48, 49, 59].map((index) => indicator.listPercentKs(index).length);
    expect(rowCounts).toEqual([0, 9, 10, 10]);
  });
});

import { range } from 'd3-array';
import { createIndicator } from '..';
import { createCandles, repeatValue } from '../../candles/__tests__/candleFixtures';
import { readIndicator } from './readIndicator';

describe.each([
  ['upward', 1],
  ['downward', -1],
])('%s', (_, sign) => {
  /** Returns closes at `offsets` from 1000 in the direction under test. */
  const createCloses = (offsets) => offsets.map((offset) => 1000 + sign * offset);
  const readOffsets = (indicatorId, offsets) => readIndicator(indicatorId, createCloses(offsets));
  const createFromOffsets = (indicatorId, offsets) =>
    createIndicator(indicatorId, createCandles(createCloses(offsets)));

  describe('macd', () => {
    const stepOffsets = [...repeatValue(0, 40), 351];

    test('votes 2 beyond both zero and the signal line', () => {
      const indicator = createFromOffsets('macd', stepOffsets);
      expect(indicator.getVote(40)).toBe(2 * sign);
      expect(indicator.getValue(40)).toBeCloseTo(28 * sign, 9);
      expect(indicator.getSignal(40)).toBeCloseTo(5.6 * sign, 9);
      expect(indicator.getHistogram(40)).toBeCloseTo(22.4 * sign, 9);
    });

    test('votes 1 on the signal line', () => {
      expect(readOffsets('macd', range(34))).toEqual({
        vote: sign,
        value: expect.closeTo(7 * sign, 9),
      });
    });

    test('votes 0 between zero and the signal line', () => {
      expect(readOffsets('macd', [...stepOffsets, ...repeatValue(351, 30)]).vote).toBe(0);
    });
  });

  describe('movingAverageCross', () => {
    const crossOffsets = [...repeatValue(0, 59), -10, 100];

    test.each([0, 9])('votes for a cross %i candles ago', (age) => {
      const offsets = [...crossOffsets, ...repeatValue(100, age)];
      expect(readOffsets('movingAverageCross', offsets)).toEqual({ vote: sign, value: age });
    });

    test('ignores a cross 10 candles ago', () => {
      const offsets = [...crossOffsets, ...repeatValue(100, 10)];
      expect(readOffsets('movingAverageCross', offsets)).toEqual({ vote: 0, value: null });
    });

    test('votes for the latest of two crosses', () => {
      const offsets = [...crossOffsets, -500, 0];
      expect(readOffsets('movingAverageCross', offsets)).toEqual({ vote: -sign, value: 1 });
    });

    test('detects a cross through equal averages', () => {
      const indicator = createFromOffsets('movingAverageCross', [
        ...repeatValue(0, 59),
        -10,
        10,
        5,
      ]);
      expect([59, 60, 61].map((index) => indicator.getCross(index))).toEqual([0, 0, sign]);
    });

    test('does not count the first separation of the averages', () => {
      expect(readOffsets('movingAverageCross', [...repeatValue(0, 70), 100]).vote).toBe(0);
    });
  });

  describe('sma200', () => {
    const createOffsets = (age) => [...repeatValue(0, 199), -10, ...repeatValue(50, age)];

    test.each([1, 100])('votes when the close was on the other side %i candles ago', (age) => {
      expect(readOffsets('sma200', createOffsets(age)).vote).toBe(sign);
    });

    test('votes 0 when that was 101 candles ago', () => {
      expect(readOffsets('sma200', createOffsets(101)).vote).toBe(0);
    });

    test('marks only the breakout candle', () => {
      const indicator = createFromOffsets('sma200', createOffsets(2));
      expect([199, 200, 201].map((index) => indicator.getBreakout(index))).toEqual([0, sign, 0]);
    });
  });

  describe('ichimoku', () => {
    test('votes 2 outside the cloud when the conversion line agrees', () => {
      expect(readOffsets('ichimoku', range(77)).vote).toBe(2 * sign);
    });

    test('votes 1 outside the cloud when the conversion line equals the base line', () => {
      expect(readOffsets('ichimoku', [...repeatValue(0, 76), 10]).vote).toBe(sign);
    });

    test.each([25.5, 30, 42.75])('votes 0 in the cloud or on its edge, at offset %p', (offset) => {
      expect(readOffsets('ichimoku', [...range(76), offset]).vote).toBe(0);
    });

    test('has a cloud that runs 25 candles ahead of its lines', () => {
      const indicator = createFromOffsets('ichimoku', range(52));
      const [conversion, base, spanA, spanB] = createCloses([47, 38.5, 42.75, 25.5]);
      expect(indicator.getConversionLine(51)).toBe(conversion);
      expect(indicator.getBaseLine(51)).toBe(base);
      const clouds = [75, 76, 77].map((index) => indicator.getCloud(index));
      expect(clouds).toEqual([null, { spanA, spanB }, null]);
    });
  });

  describe('supertrend', () => {
    const breakOffsets = [...repeatValue(0, 11), 100];

    test('follows a break with the opposite band, 3 ATR away', () => {
      const reading = readOffsets('supertrend', breakOffsets);
      expect(reading).toEqual({ vote: sign, value: 1000 + 70 * sign });
    });

    test('keeps its direction and its line when the close touches the line', () => {
      const reading = readOffsets('supertrend', [...breakOffsets, 70]);
      expect(reading).toEqual({ vote: sign, value: 1000 + 70 * sign });
    });

    test('reverses when the close breaks the line', () => {
      expect(readOffsets('supertrend', [...breakOffsets, 69]).vote).toBe(-sign);
    });
  });

  describe('divergence', () => {
    // The second pivot is more extreme in price. The recovery before it moderates its RSI.
    const createOffsets = ({ pivotDistance = 10, endOffset = -110, age = 0 }) => [
      ...repeatValue(0, 20),
      -100,
      ...repeatValue(-50, pivotDistance - 1),
      endOffset,
      ...repeatValue(-60, 5 + age),
    ];

    test.each([
      { age: 0 },
      { age: 9 },
      { age: 0, pivotDistance: 6 },
      { age: 0, pivotDistance: 60 },
    ])('votes with %j', (options) => {
      const reading = readOffsets('divergence', createOffsets(options));
      expect(reading).toEqual({ vote: sign, value: options.age });
    });

    test.each([{ age: -1 }, { age: 10 }, { pivotDistance: 61 }, { endOffset: -100 }])(
      'votes 0 with %j',
      (options) => {
        expect(readOffsets('divergence', createOffsets(options))).toEqual({ vote: 0, value: null });
      },
    );

    test('gives both pivots on the confirming candle', () => {
      const indicator = createFromOffsets('divergence', createOffsets({}));
      expect(indicator.listConfirmedLines(35)).toEqual([
        {
          direction: sign,
          start: { index: 20, price: 1000 - 100 * sign, rsi: indicator.getRsi(20) },
          end: { index: 30, price: 1000 - 110 * sign, rsi: indicator.getRsi(30) },
        },
      ]);
    });
  });
});

test('a bullish and a bearish divergence on one candle vote 0', () => {
  const entries = [
    ...repeatValue(100, 20),
    ...[120, ...repeatValue(100, 7)],
    ...[80, ...repeatValue(100, 7)],
    ...[{ low: 70, high: 130 }, ...repeatValue(100, 5)],
  ];
  const indicator = createIndicator('divergence', createCandles(entries));
  expect(indicator.listConfirmedLines(41).map((line) => line.direction)).toEqual([1, -1]);
  expect(indicator.getVote(41)).toBe(0);
  expect(indicator.getValue(41)).toBeNull();
});

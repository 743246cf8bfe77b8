import { group, pairs } from 'd3-array';
import * as fc from 'fast-check';
import { describeWithReferenceData } from '@/test/referenceData';
import { buildSignalHistory, replayCachedSignalHistory, replaySignalHistory } from '..';
import { analyzeStock } from '../../analysis';
import {
  matchRounded,
  readDailyCandles,
  readExpectedRows,
} from '../../analysis/__tests__/referenceFiles';
import { buildCandleSet, trimCandleSet } from '../../candles';
import {
  CODE,
  createHistoryArbitrary,
  generateHistory,
  PROPERTY_OPTIONS,
} from '../../candles/__tests__/candleFixtures';
import { createStageTracker } from '../stageTracker';

function drainReplay(replay) {
  let step = replay.next();
  while (!step.done) step = replay.next();
  return step.value;
}

function analyzeEachDay(history) {
  return history.map(
    (_, index) => analyzeStock(CODE, buildCandleSet(history.slice(0, index + 1))).stage,
  );
}

test.each([
  { minLength: 0, maxLength: 400, numRuns: 20 },
  { minLength: 1200, maxLength: 1300, numRuns: 1 },
])(
  "each day's replayed stage equals analyzeStock, on up to $maxLength candles",
  ({ minLength, maxLength, numRuns }) => {
    const property = fc.property(createHistoryArbitrary(minLength, maxLength), (history) => {
      expect(history.map(createStageTracker(buildCandleSet([])))).toEqual(analyzeEachDay(history));
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns });
  },
);

describe('buildSignalHistory', () => {
  const history = generateHistory(300);

  test('has one event for each change between two stages', () => {
    const expected = pairs(analyzeEachDay(history))
      .map(([fromStage, toStage], index) => {
        const { date, close } = history[index + 1];
        return { id: `${CODE}:${date}`, code: CODE, date, fromStage, toStage, closeAt: close };
      })
      .filter(({ fromStage, toStage }) => fromStage !== null && fromStage !== toStage);
    expect(expected).not.toHaveLength(0);
    expect(buildSignalHistory(CODE, history)).toMatchObject(expected);
  });

  test.each([5, 20, 60])('ret%i is the later percent change, or null while pending', (horizon) => {
    for (const event of buildSignalHistory(CODE, history)) {
      const laterCandle = history[history.findIndex(({ date }) => date === event.date) + horizon];
      const expected = laterCandle ? 100 * (laterCandle.close / event.closeAt - 1) : null;
      expect(event[`ret${horizon}`]).toBe(expected);
    }
  });

  test.each([0, 1, 5])('has no events on %i candles', (candleCount) => {
    expect(buildSignalHistory(CODE, history.slice(0, candleCount))).toEqual([]);
  });
});

test('replaySignalHistory yields its progress every 10 days', () => {
  expect([...replaySignalHistory(CODE, generateHistory(40))]).toEqual([0, 0.25, 0.5, 0.75]);
});

describe('replayCachedSignalHistory', () => {
  test.each([
    [200, 0],
    [330, 0],
    [331, 301],
    [2000, 1970],
  ])('on the cache of %i candles is complete from index %i', (candleCount, startIndex) => {
    const history = generateHistory(candleCount);
    const startDate = history[startIndex].date;
    const events = buildSignalHistory(CODE, history).filter(({ date }) => date >= startDate);

    const replay = replayCachedSignalHistory(CODE, trimCandleSet(buildCandleSet(history)));

    expect(events).not.toHaveLength(0);
    expect(drainReplay(replay)).toEqual({ events, startDate });
  });

  test.each([
    ['D', 299, null],
    ['D', 300, null],
    ['D', 301, '2026-11-06'],
    ['W', 299, null],
    ['W', 300, '2026-11-03'],
  ])('with %s cut to %i candles starts on %p', (timeframe, candleCount, startDate) => {
    const candleSet = buildCandleSet(generateHistory(2000));
    const shortSet = { ...candleSet, [timeframe]: candleSet[timeframe].slice(-candleCount) };
    expect(drainReplay(replayCachedSignalHistory(CODE, shortSet)).startDate).toBe(startDate);
  });

  test('covers nothing without candles', () => {
    const replay = replayCachedSignalHistory(CODE, buildCandleSet([]));
    expect(drainReplay(replay)).toEqual({ events: [], startDate: null });
  });
});

describeWithReferenceData('buildSignalHistory on real market data', () => {
  test('reproduces the expected signals', () => {
    expect.hasAssertions();
    for (const [code, rows] of group(readExpectedRows('signals.csv'), (row) => row.code)) {
      expect(buildSignalHistory(code, readDailyCandles(code))).toMatchObject(
        rows.map((row) => ({
          ...row,
          closeAt: Number(row.closeAt),
          ret5: matchRounded(row.ret5, 4),
          ret20: matchRounded(row.ret20, 4),
          ret60: matchRounded(row.ret60, 4),
        })),
      );
    }
  });
});

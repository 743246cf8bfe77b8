import { mean, range } from 'd3-array';
import * as fc from 'fast-check';
import { analyzeStock, getTimeframeScore } from '..';
import { buildCandleSet, TIMEFRAMES, trimCandleSet } from '../../candles';
import {
  CODE,
  createCandles,
  createHistoryArbitrary,
  generateHistory,
  repeatValue,
  scalePrices,
  PROPERTY_OPTIONS,
} from '../../candles/__tests__/candleFixtures';

const analyzeHistory = (dailyCandles) => analyzeStock(CODE, buildCandleSet(dailyCandles));
const listVoteNumbers = (analysis) => analysis.votes.map(({ vote }) => vote);

function listDailyVotes(closes) {
  return analyzeHistory(createCandles(closes)).votes.filter(({ timeframe }) => timeframe === 'D');
}

test('returns null without daily candles', () => {
  expect(analyzeHistory([])).toBeNull();
});

test('one candle gives a drawdown but no vote or score', () => {
  expect(analyzeHistory(createCandles([{ high: 300, close: 100 }]))).toEqual({
    code: CODE,
    asOf: '2026-11-06',
    scoreD: null,
    scoreW: null,
    scoreM: null,
    combined: null,
    stage: null,
    drawdownPct: 66.7,
    peak: { price: 300, month: '2026-11' },
    conflicts: [],
    votes: [],
  });
});

test('five candles give a daily score but no stage', () => {
  expect(analyzeHistory(createCandles([105, 104, 103, 102, 101]))).toMatchObject({
    scoreD: -1.75,
    scoreW: null,
    stage: null,
    votes: [
      {
        rationaleKey: 'movingAverages.fear',
        value: -1,
        params: { averageCount: 1, aboveCount: 0, belowCount: 1 },
      },
      { rationaleKey: 'volumeProfile.fear', value: 10, params: { candleCount: 5 } },
      { rationaleKey: 'volume.fear', value: 0, params: { candleCount: 4 } },
      { rationaleKey: 'stochasticHeatmap.fear', value: 0, params: {} },
    ],
  });
});

test.each(TIMEFRAMES)('the %s score is the mean of the available votes', (timeframe) => {
  const analysis = analyzeHistory(generateHistory(500));
  const votes = analysis.votes.filter((vote) => vote.timeframe === timeframe);
  expect(getTimeframeScore(analysis, timeframe)).toBe(mean(votes, ({ vote }) => vote));
});

describe('peak', () => {
  test('comes from the monthly candles when the others are trimmed', () => {
    const history = createCandles([400, ...repeatValue(100, 2000)]);
    expect(analyzeStock(CODE, trimCandleSet(buildCandleSet(history)))).toMatchObject({
      drawdownPct: 75,
      peak: { price: 400, month: history[0].date.slice(0, 7) },
    });
  });

  test('has the month of its day, not that of the end of its week', () => {
    const history = createCandles([{ date: '2026-09-30', close: 200 }, { date: '2026-10-01' }]);
    expect(analyzeHistory(history).peak).toEqual({ price: 200, month: '2026-09' });
  });
});

describe('low volatility', () => {
  const steadyCloses = range(100_000, 100_250);

  test('exempts four indicators', () => {
    const votes = listDailyVotes(steadyCloses);
    expect(votes.map((vote) => vote.rationaleKey).filter((key) => key !== 'lowVolatility')).toEqual(
      ['rsi.greed', 'movingAverageCross.neutral', 'sma200.neutral', 'supertrend.greed'],
    );
  });

  test('sets a vote to 0 and keeps its value', () => {
    const [momentum] = listDailyVotes(steadyCloses);
    expect(momentum).toMatchObject({ vote: 0, value: 10, rationaleKey: 'lowVolatility' });
  });

  test('gives every vote the mean change', () => {
    const votes = listDailyVotes([986, ...repeatValue(1000, 14)]);
    expect([...new Set(votes.map((vote) => vote.params.meanChangePct))]).toEqual([0.1]);
  });

  test.each([
    ['a mean change of exactly 0.3%', [958, ...repeatValue(1000, 14)], false],
    ['a mean change just below 0.3%', [959, ...repeatValue(1000, 14)], true],
    ['a large change 15 candles ago', [500, ...repeatValue(1000, 15)], true],
    ['a mean of exactly 0.3% over 4 changes', [988, ...repeatValue(1000, 4)], false],
  ])('with %s', (_, closes, expected) => {
    const votes = listDailyVotes(closes);
    expect(votes.some((vote) => vote.rationaleKey === 'lowVolatility')).toBe(expected);
  });
});

test('scaling all prices changes no vote', () => {
  const factorArbitrary = fc.integer({ min: 2, max: 100_000 }).map((percent) => percent / 100);
  const property = fc.property(
    createHistoryArbitrary(5, 1500),
    factorArbitrary,
    (history, factor) => {
      expect(listVoteNumbers(analyzeHistory(scalePrices(history, factor)))).toEqual(
        listVoteNumbers(analyzeHistory(history)),
      );
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
});

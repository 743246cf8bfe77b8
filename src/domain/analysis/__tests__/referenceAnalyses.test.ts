import { group, range } from 'd3-array';
import { describeWithReferenceData } from '@/test/referenceData';
import { analyzeStock, INDICATOR_IDS } from '..';
import { buildCandleSet, trimCandleSet } from '../../candles';
import { matchRounded, readDailyCandles, readExpectedRows } from './referenceFiles';

/** Splits the 6 million candles over several tests, each far below the timeout. */
const SHARD_COUNT = 20;

function formatVotes({ votes }, timeframe) {
  const timeframeVotes = votes.filter((vote) => vote.timeframe === timeframe);
  return INDICATOR_IDS.map(
    (id) => timeframeVotes.find((vote) => vote.indicatorId === id)?.vote ?? '.',
  ).join(' ');
}

function formatAnalysis(analysis) {
  return {
    ...analysis,
    conflicts: analysis.conflicts.join(' '),
    votesD: formatVotes(analysis, 'D'),
    votesW: formatVotes(analysis, 'W'),
    votesM: formatVotes(analysis, 'M'),
  };
}

describeWithReferenceData('analyzeStock on real market data', () => {
  test.each(range(SHARD_COUNT))('reproduces shard %i of the expected analyses', (shardIndex) => {
    expect.hasAssertions();
    const rows = readExpectedRows('analyses.csv');
    for (const row of rows.filter((_, index) => index % SHARD_COUNT === shardIndex)) {
      const candleSet = buildCandleSet(readDailyCandles(row.code));
      const expected = {
        ...row,
        scoreD: matchRounded(row.scoreD, 6),
        scoreW: matchRounded(row.scoreW, 6),
        scoreM: matchRounded(row.scoreM, 6),
        combined: matchRounded(row.combined, 6),
        stage: row.stage || null,
        drawdownPct: Number(row.drawdownPct),
      };
      for (const inputSet of [candleSet, trimCandleSet(candleSet)]) {
        expect(formatAnalysis(analyzeStock(row.code, inputSet))).toMatchObject(expected);
      }
    }
  });

  test('reproduces the expected indicator values', () => {
    expect.hasAssertions();
    for (const [code, rows] of group(readExpectedRows('indicator-values.csv'), (row) => row.code)) {
      const { votes } = analyzeStock(code, buildCandleSet(readDailyCandles(code)));
      expect(votes.map((vote) => ({ value: null, ...vote }))).toMatchObject(
        rows.map((row) => ({ ...row, vote: Number(row.vote), value: matchRounded(row.value, 6) })),
      );
    }
  });
});

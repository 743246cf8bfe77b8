import { countVotes, listIndicatorConflicts, rankRationale } from '..';
import { findConflicts } from '../conflicts';

function createVotes(votesByTimeframe) {
  return Object.entries(votesByTimeframe).flatMap(([timeframe, votesById]) =>
    Object.entries(votesById).map(([indicatorId, vote]) => ({ timeframe, indicatorId, vote })),
  );
}

test('countVotes counts every timeframe by direction', () => {
  const votes = createVotes({ D: { rsi: -2, macd: 0 }, W: { rsi: -1 }, M: { rsi: 2 } });
  expect(countVotes({ votes })).toEqual({ fear: 2, neutral: 1, greed: 1 });
});

describe('rankRationale', () => {
  function rankVotes(votesByTimeframe, scores = { combined: 1 }) {
    return rankRationale({ ...scores, votes: createVotes(votesByTimeframe) }).map(
      ({ timeframe, indicatorId }) => `${timeframe} ${indicatorId}`,
    );
  }

  test('ranks the non-zero votes by vote times timeframe weight', () => {
    const votes = { D: { momentum: 0, rsi: 1, volume: -1 }, W: { macd: 2 }, M: { bollinger: 2 } };
    expect(rankVotes(votes)).toEqual(['W macd', 'D rsi', 'M bollinger', 'D volume']);
  });

  test.each([
    [{ combined: -0.1, scoreD: 1 }, 'D rsi'],
    [{ combined: 0, scoreD: -1 }, 'D macd'],
    [{ combined: null, scoreD: -1 }, 'D rsi'],
  ])('with %j ranks %s first', (scores, expected) => {
    expect(rankVotes({ D: { rsi: -1, macd: 1 } }, scores)[0]).toBe(expected);
  });

  test('keeps the indicator order on a tie', () => {
    const votes = { D: { momentum: 1, rsi: 1, macd: 1 } };
    expect(rankVotes(votes)).toEqual(['D momentum', 'D rsi', 'D macd']);
  });

  test('lists an indicator once, with its highest-ranked timeframe', () => {
    expect(rankVotes({ D: { rsi: 1 }, W: { rsi: 2 }, M: { rsi: -1 } })).toEqual(['W rsi']);
  });
});

describe('conflicts', () => {
  test.each([
    [{ D: -0.4, W: 0.39, M: 0 }, []],
    [{ D: -0.4, W: 0.4, M: 0 }, ['D-W']],
    [{ D: -1.2, W: 0, M: 2 }, ['D-W', 'D-M']],
    [{ D: 1, W: 1, M: -1 }, ['D-M', 'W-M']],
    [{ D: -2, W: 2, M: null }, ['D-W']],
  ])('the scores %j conflict in %j', (scores, expected) => {
    expect(findConflicts(scores)).toEqual(expected);
  });

  test('an indicator conflicts when its votes in a conflicting pair have opposite signs', () => {
    const votes = createVotes({
      D: { momentum: -1, rsi: -2, macd: 0, sma200: -1, volume: 1 },
      W: { momentum: 2, sma200: 1 },
      M: { momentum: -1, rsi: 1, macd: 2, volume: -1 },
    });
    expect(listIndicatorConflicts({ conflicts: ['D-M'], votes })).toEqual([
      { pair: 'D-M', timeframes: ['D', 'M'], indicatorIds: ['rsi', 'volume'] },
    ]);
  });
});

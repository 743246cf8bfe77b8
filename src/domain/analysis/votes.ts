import type { Analysis, IndicatorVote, Vote, VoteDirection } from './analysis';
import { TIMEFRAME_WEIGHTS } from './scores';

export function getVoteDirection(vote: Vote): VoteDirection {
  if (vote === 0) return 'neutral';
  return vote < 0 ? 'fear' : 'greed';
}

/** Counts the votes of all three timeframes. */
export function countVotes(analysis: Analysis): Record<VoteDirection, number> {
  const counts = { fear: 0, neutral: 0, greed: 0 };
  for (const { vote } of analysis.votes) counts[getVoteDirection(vote)]++;
  return counts;
}

/**
 * Returns the non-zero votes, one for each indicator, by their weighted contribution in the
 * direction of the score. Ties keep the order of `analysis.votes`.
 */
export function rankRationale(analysis: Analysis): IndicatorVote[] {
  const scoreSign = (analysis.combined ?? analysis.scoreD ?? 0) < 0 ? -1 : 1;
  const getContribution = ({ vote, timeframe }: IndicatorVote): number =>
    scoreSign * vote * TIMEFRAME_WEIGHTS[timeframe];
  const rankedVotes = analysis.votes
    .filter(({ vote }) => vote !== 0)
    .sort((left, right) => getContribution(right) - getContribution(left));
  return rankedVotes.filter(
    (vote) => vote === rankedVotes.find(({ indicatorId }) => indicatorId === vote.indicatorId),
  );
}

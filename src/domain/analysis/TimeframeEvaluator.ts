import type { Candle, Timeframe } from '../candles/candle';
import { CandleSeries } from '../indicators/CandleSeries';
import { INDICATOR_CLASSES } from '../indicators/createIndicator';
import type { Indicator } from '../indicators/Indicator';
import { INDICATOR_IDS, type IndicatorVote, type Vote } from './analysis';
import { hasLowVolatility, LOW_VOLATILITY_EXEMPT_IDS } from './lowVolatility';
import { getVoteDirection } from './votes';

const MIN_VOTE_COUNT = 3;

/** The fewest candles on which `MIN_VOTE_COUNT` indicators have a vote. */
export const MIN_SCORE_CANDLE_COUNT = 5;

/** Evaluates the 14 indicators on the last of `candles`, which are those of one timeframe. */
export class TimeframeEvaluator {
  private readonly series: CandleSeries;
  private readonly indicators: Indicator[];
  /** One element for each indicator; null is insufficient history. */
  private readonly votes: (Vote | null)[] = [];
  private isLowVolatility = false;

  constructor(candles: readonly Candle[]) {
    this.series = new CandleSeries(candles);
    this.indicators = INDICATOR_IDS.map((id) => new INDICATOR_CLASSES[id](this.series));
    this.updateVotes(0);
  }

  /** Evaluates again after the candles from `startIndex` on were replaced or appended. */
  updateVotes(startIndex: number): void {
    const { series, indicators, votes } = this;
    const lastIndex = series.candles.length - 1;
    series.updateColumns(startIndex);
    this.isLowVolatility = hasLowVolatility(series.closes);
    for (let indicatorIndex = 0; indicatorIndex < indicators.length; indicatorIndex++) {
      const indicator = indicators[indicatorIndex];
      indicator.updateColumns(startIndex);
      const vote = indicator.getVote(lastIndex);
      votes[indicatorIndex] = vote !== null && this.isSuppressed(indicator) ? 0 : vote;
    }
  }

  /** Returns the mean of the available votes, or null with fewer than 3. */
  getScore(): number | null {
    const { votes } = this;
    let voteSum = 0;
    let voteCount = 0;
    for (let indicatorIndex = 0; indicatorIndex < votes.length; indicatorIndex++) {
      const vote = votes[indicatorIndex];
      if (vote === null) continue;
      voteSum += vote;
      voteCount++;
    }
    return voteCount < MIN_VOTE_COUNT ? null : voteSum / voteCount;
  }

  listVotes(code: string, timeframe: Timeframe): IndicatorVote[] {
    const lastIndex = this.series.candles.length - 1;
    const indicatorVotes: IndicatorVote[] = [];
    this.indicators.forEach((indicator, indicatorIndex) => {
      const vote = this.votes[indicatorIndex];
      if (vote === null) return;
      const indicatorVote: IndicatorVote = {
        code,
        timeframe,
        indicatorId: indicator.id,
        vote,
        rationaleKey: this.isSuppressed(indicator)
          ? 'lowVolatility'
          : `${indicator.id}.${getVoteDirection(vote)}`,
        params: indicator.getParams(lastIndex),
      };
      const value = indicator.getValue(lastIndex);
      if (value !== null) indicatorVote.value = value;
      indicatorVotes.push(indicatorVote);
    });
    return indicatorVotes;
  }

  private isSuppressed(indicator: Indicator): boolean {
    return this.isLowVolatility && !LOW_VOLATILITY_EXEMPT_IDS.has(indicator.id);
  }
}

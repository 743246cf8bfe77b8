import type { Candle, Timeframe } from '../candles/candle';
import { CandleSeries } from '../indicators/CandleSeries';
import { INDICATOR_CLASSES } from '../indicators/createIndicator';
import type { Indicator } from '../indicators/Indicator';
import { INDICATOR_IDS, type IndicatorVote } from './analysis';
import { detectLowVolatility, SUPPRESSED_IDS, type LowVolatility } from './lowVolatility';
import { getVoteDirection } from './votes';

const MIN_VOTE_COUNT = 3;

/** The fewest candles on which `MIN_VOTE_COUNT` indicators have a vote. */
export const MIN_SCORE_CANDLE_COUNT = 5;

interface TimeframeResult {
  score: number | null;
  votes: IndicatorVote[];
}

/** Evaluates the 14 indicators on the last of `candles`, which are those of one timeframe. */
export class TimeframeEvaluator {
  private readonly series: CandleSeries;
  private readonly indicators: Indicator[];
  private readonly indicatorsWithColumns: Indicator[];
  private lowVolatility: LowVolatility | null = null;
  private lastIndex = -1;
  /** The indicators that have enough candles for a vote. */
  private availableIndicators: Indicator[] = [];

  constructor(candles: readonly Candle[]) {
    this.series = new CandleSeries(candles);
    this.indicators = INDICATOR_IDS.map((id) => new INDICATOR_CLASSES[id](this.series));
    this.indicatorsWithColumns = this.indicators.filter((indicator) => indicator.updateColumns);
    this.updateColumns(0);
  }

  /** Must be called after the candles from `startIndex` on were replaced or appended. */
  updateColumns(startIndex: number): void {
    const { series, indicators, indicatorsWithColumns } = this;
    series.updateColumns(startIndex);
    for (let index = 0; index < indicatorsWithColumns.length; index++) {
      indicatorsWithColumns[index].updateColumns?.(startIndex);
    }
    const candleCount = series.candles.length;
    const isAppended = candleCount - 1 > this.lastIndex;
    this.lastIndex = candleCount - 1;
    this.lowVolatility = detectLowVolatility(series.closes);
    if (isAppended && this.availableIndicators.length < indicators.length) {
      this.availableIndicators = indicators.filter(
        (indicator) => indicator.minimumCandleCount <= candleCount,
      );
    }
  }

  /** Returns the score of `computeResult` without allocating its votes. */
  computeScore(): number | null {
    const { availableIndicators, lowVolatility, lastIndex } = this;
    let voteSum = 0;
    for (let index = 0; index < availableIndicators.length; index++) {
      const indicator = availableIndicators[index];
      if (lowVolatility && SUPPRESSED_IDS.has(indicator.id)) continue;
      voteSum += indicator.computeVote(lastIndex);
    }
    return this.computeMeanVote(voteSum);
  }

  /** Returns the available votes and their mean, which is null with fewer than 3. */
  computeResult(code: string, timeframe: Timeframe): TimeframeResult {
    const { availableIndicators, lowVolatility, lastIndex } = this;
    let voteSum = 0;
    const votes = availableIndicators.map((indicator) => {
      const { id } = indicator;
      const { vote, value } = indicator.computeReading(lastIndex);
      const params = indicator.getParams(lastIndex);
      const isSuppressed = lowVolatility && SUPPRESSED_IDS.has(id);
      const indicatorVote: IndicatorVote = {
        code,
        timeframe,
        indicatorId: id,
        vote: isSuppressed ? 0 : vote,
        rationaleKey: isSuppressed ? 'lowVolatility' : `${id}.${getVoteDirection(vote)}`,
        params: lowVolatility ? { ...params, ...lowVolatility } : params,
      };
      if (value !== null) indicatorVote.value = value;
      voteSum += indicatorVote.vote;
      return indicatorVote;
    });
    return { score: this.computeMeanVote(voteSum), votes };
  }

  private computeMeanVote(voteSum: number): number | null {
    const voteCount = this.availableIndicators.length;
    return voteCount < MIN_VOTE_COUNT ? null : voteSum / voteCount;
  }
}

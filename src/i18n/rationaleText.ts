import type { IndicatorVote } from '@/src/domain';
import { formatMacd, formatNumber, formatPrice, formatSignedNumber } from './numberFormats';
import type { MessageKey, Translator } from './translator';

interface Rationale {
  /** What happened, in everyday words: `최근 많이 내렸어요`. */
  meaning: string;
  /** The timeframe and the figure: `일봉 RSI 24`. */
  evidence: string;
}

function formatCandleAge({ timeframe, value }: IndicatorVote, { translate }: Translator): string {
  return value
    ? translate(`timeframe.candlesAgo.${timeframe}`, { candleCount: value })
    : translate(`timeframe.latestCandle.${timeframe}`);
}

function formatFigure(indicatorVote: IndicatorVote, translator: Translator): string {
  const { indicatorId, timeframe, vote, value = 0, params } = indicatorVote;
  const { language, translate } = translator;
  switch (indicatorId) {
    case 'momentum':
    case 'bollinger':
      return translate(`figure.${indicatorId}`, { value: formatSignedNumber(value, 1) });
    case 'trendAngle':
      return translate('figure.trendAngle', { value: formatSignedNumber(value) });
    case 'rsi':
    case 'stochasticHeatmap':
      return translate(`figure.${indicatorId}`, { value: formatNumber(value) });
    case 'macd':
      return translate('figure.macd', { value: formatMacd(value) });
    case 'movingAverages':
      return translate(vote < 0 ? 'figure.belowAverages' : 'figure.aboveAverages', params);
    case 'movingAverageCross':
      if (vote === 0) return translate('figure.noCross');
      return translate(vote < 0 ? 'figure.deadCross' : 'figure.goldenCross', {
        age: formatCandleAge(indicatorVote, translator),
      });
    case 'sma200':
      return translate(`figure.sma200.${timeframe}`, { value: formatSignedNumber(value, 1) });
    case 'volumeProfile':
      return vote < 0
        ? translate('figure.volumeAbovePrice', { value: formatNumber(100 - value) })
        : translate('figure.volumeBelowPrice', { value: formatNumber(value) });
    case 'ichimoku':
      if (vote === 0) return translate('figure.insideCloud');
      return translate(vote < 0 ? 'figure.belowCloud' : 'figure.aboveCloud');
    case 'supertrend':
      if (vote === 0) return translate('figure.noSupertrendFlip');
      // After a collapse, 3 ATR can exceed the price and put the lower band below zero.
      if (vote > 0 && value < 1) return translate('figure.aboveSupertrendWithoutPrice');
      return translate(vote < 0 ? 'figure.belowSupertrend' : 'figure.aboveSupertrend', {
        price: formatPrice(value, language),
      });
    case 'divergence':
      if (vote === 0) return translate('figure.noDivergence');
      return translate(vote < 0 ? 'figure.bearishDivergence' : 'figure.bullishDivergence', {
        age: formatCandleAge(indicatorVote, translator),
      });
    case 'volume':
      return vote < 0
        ? translate('figure.fallingVolume', { value: formatNumber(100 - value) })
        : translate('figure.risingVolume', { value: formatNumber(value) });
  }
}

function getMeaningKey({ indicatorId, vote, rationaleKey, params }: IndicatorVote): MessageKey {
  // RSI ignores the size of the moves: a money-market ETF has an RSI of 100.
  const isLowVolatilityRsi = indicatorId === 'rsi' && vote !== 0 && 'meanChangePct' in params;
  return isLowVolatilityRsi
    ? `rationale.lowVolatilityRsi.${vote < 0 ? 'fear' : 'greed'}`
    : `rationale.${rationaleKey}`;
}

export function describeVote(vote: IndicatorVote, translator: Translator): Rationale {
  const { translate } = translator;
  const figure =
    vote.rationaleKey === 'lowVolatility'
      ? translate('figure.lowVolatility', { value: formatNumber(vote.params.meanChangePct, 2) })
      : formatFigure(vote, translator);
  return {
    meaning: translate(getMeaningKey(vote), {
      period: translate(`timeframe.sentenceOpening.${vote.timeframe}`),
    }),
    evidence: translate(`timeframe.evidence.${vote.timeframe}`, { figure }),
  };
}

import type { IndicatorId } from '../analysis/analysis';
import type { Candle } from '../candles/candle';
import { Bollinger } from './Bollinger';
import { CandleSeries } from './CandleSeries';
import { Divergence } from './Divergence';
import { Ichimoku } from './Ichimoku';
import { Macd } from './Macd';
import { Momentum } from './Momentum';
import { MovingAverageCross } from './MovingAverageCross';
import { MovingAverages } from './MovingAverages';
import { Rsi } from './Rsi';
import { Sma200 } from './Sma200';
import { StochasticHeatmap } from './StochasticHeatmap';
import { Supertrend } from './Supertrend';
import { TrendAngle } from './TrendAngle';
import { Volume } from './Volume';
import { VolumeProfile } from './VolumeProfile';

export const INDICATOR_CLASSES = {
  momentum: Momentum,
  trendAngle: TrendAngle,
  rsi: Rsi,
  macd: Macd,
  bollinger: Bollinger,
  movingAverages: MovingAverages,
  movingAverageCross: MovingAverageCross,
  sma200: Sma200,
  volumeProfile: VolumeProfile,
  ichimoku: Ichimoku,
  supertrend: Supertrend,
  divergence: Divergence,
  volume: Volume,
  stochasticHeatmap: StochasticHeatmap,
} satisfies { [Id in IndicatorId]: new (series: CandleSeries) => { id: Id } };

/** The class of an indicator. For a union of ids it is a union that `id` discriminates. */
export type IndicatorOf<Id extends IndicatorId> = InstanceType<(typeof INDICATOR_CLASSES)[Id]>;

/** Returns an indicator that can be read at any index of `candles`, which must not change. */
export function createIndicator<Id extends IndicatorId>(
  indicatorId: Id,
  candles: readonly Candle[],
): IndicatorOf<Id> {
  const series = new CandleSeries(candles);
  const indicator = new INDICATOR_CLASSES[indicatorId](series);
  series.updateColumns(0);
  indicator.updateColumns?.(0);
  return indicator as IndicatorOf<Id>;
}

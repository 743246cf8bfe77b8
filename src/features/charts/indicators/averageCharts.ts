import { createMarkerSeries, type ValueReader } from '@/src/components/chart/series';
import { createIndicator } from '@/src/domain';
import type { ColorName } from '@/src/theme';
import {
  createLineGroup,
  mergeGroups,
  type ChartContext,
  type IndicatorChart,
  type SeriesGroup,
} from './IndicatorChart';

/** By period, so that an average has one colour in every chart. */
const AVERAGE_COLORS: Record<number, ColorName> = {
  5: 'chartPink',
  20: 'chartOrange',
  60: 'chartPurple',
  120: 'chartTeal',
  200: 'text',
};

export function createAverageGroup(
  { timeframe, translate }: ChartContext,
  period: number,
  getValue: ValueReader,
): SeriesGroup {
  const label = translate(`chart.average.${timeframe}`, { period });
  return createLineGroup({ label, color: AVERAGE_COLORS[period], getValue });
}

function createCrossGroup(
  getValue: ValueReader,
  getDirection: ValueReader,
  [upLabel, downLabel]: string[],
): SeriesGroup {
  return {
    series: [createMarkerSeries(getValue, getDirection)],
    legend: [
      { label: upLabel, swatch: { symbol: 'up', color: 'rise' } },
      { label: downLabel, swatch: { symbol: 'down', color: 'fall' } },
    ],
  };
}

export function createMovingAveragesChart(context: ChartContext): IndicatorChart {
  const indicator = createIndicator('movingAverages', context.candles);
  const groups = indicator.periods.map((period) =>
    createAverageGroup(context, period, (index) => indicator.getAverage(index, period)),
  );
  return { overlay: mergeGroups(...groups) };
}

export function createMovingAverageCrossChart(context: ChartContext): IndicatorChart {
  const { candles, translate } = context;
  const indicator = createIndicator('movingAverageCross', candles);
  const getSlowAverage: ValueReader = (index) => indicator.getSlowAverage(index);
  return {
    overlay: mergeGroups(
      createAverageGroup(context, indicator.fastPeriod, (index) => indicator.getFastAverage(index)),
      createAverageGroup(context, indicator.slowPeriod, getSlowAverage),
      createCrossGroup(getSlowAverage, (index) => indicator.getCross(index), [
        translate('chart.legend.goldenCross'),
        translate('chart.legend.deadCross'),
      ]),
    ),
  };
}

export function createSma200Chart(context: ChartContext): IndicatorChart {
  const { candles, translate } = context;
  const indicator = createIndicator('sma200', candles);
  const getAverage: ValueReader = (index) => indicator.getAverage(index);
  return {
    overlay: mergeGroups(
      createAverageGroup(context, indicator.period, getAverage),
      createCrossGroup(getAverage, (index) => indicator.getBreakout(index), [
        translate('chart.legend.upwardBreakout'),
        translate('chart.legend.downwardBreakout'),
      ]),
    ),
    slotCount: indicator.lookbackCount + 5,
  };
}

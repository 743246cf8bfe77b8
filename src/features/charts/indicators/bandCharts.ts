import {
  createBandSeries,
  createLineSeries,
  type ValueReader,
} from '@/src/components/chart/series';
import { createIndicator } from '@/src/domain';
import { getChangeColor } from '@/src/theme/colors';
import { createAverageGroup } from './averageCharts';
import {
  createLineGroup,
  mergeGroups,
  type ChartContext,
  type IndicatorChart,
} from './IndicatorChart';

export function createBollingerChart(context: ChartContext): IndicatorChart {
  const { candles, translate } = context;
  const indicator = createIndicator('bollinger', candles);
  const getUpper: ValueReader = (index) => indicator.getBands(index)?.upper ?? null;
  const getLower: ValueReader = (index) => indicator.getBands(index)?.lower ?? null;
  const edgeStyle = { color: 'chartTeal', strokeWidth: 1 } as const;
  return {
    overlay: mergeGroups(
      {
        series: [
          createBandSeries(getUpper, getLower, {
            colors: ['chartTeal', 'chartTeal'],
            opacity: 0.1,
          }),
        ],
      },
      createLineGroup({
        ...edgeStyle,
        label: translate('chart.legend.upperBand'),
        getValue: getUpper,
      }),
      createAverageGroup(
        context,
        indicator.period,
        (index) => indicator.getBands(index)?.middle ?? null,
      ),
      createLineGroup({
        ...edgeStyle,
        label: translate('chart.legend.lowerBand'),
        getValue: getLower,
      }),
    ),
  };
}

export function createIchimokuChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('ichimoku', candles);
  const getSpanA: ValueReader = (index) => indicator.getCloud(index)?.spanA ?? null;
  const getSpanB: ValueReader = (index) => indicator.getCloud(index)?.spanB ?? null;
  return {
    overlay: mergeGroups(
      {
        series: [
          createBandSeries(getSpanA, getSpanB, { colors: ['rise', 'fall'], opacity: 0.18 }),
          createLineSeries(getSpanA, 'rise', 0.5),
          createLineSeries(getSpanB, 'fall', 0.5),
        ],
        legend: [
          {
            label: translate('chart.legend.spanA'),
            swatch: { symbol: 'area', color: 'rise' },
            getValue: getSpanA,
          },
          {
            label: translate('chart.legend.spanB'),
            swatch: { symbol: 'area', color: 'fall' },
            getValue: getSpanB,
          },
        ],
      },
      createLineGroup({
        label: translate('chart.legend.conversionLine'),
        color: 'chartOrange',
        getValue: (index) => indicator.getConversionLine(index),
      }),
      createLineGroup({
        label: translate('chart.legend.baseLine'),
        color: 'chartPurple',
        getValue: (index) => indicator.getBaseLine(index),
      }),
    ),
    futureCount: indicator.displacement,
    slotCount: indicator.minimumCandleCount,
  };
}

export function createSupertrendChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('supertrend', candles);
  const series = [1, -1].map((direction) =>
    createLineSeries(
      (index) => (indicator.getDirection(index) === direction ? indicator.getValue(index) : null),
      getChangeColor(direction),
      2,
    ),
  );
  return {
    overlay: {
      series,
      legend: [
        { label: translate('chart.legend.uptrend'), swatch: { symbol: 'line', color: 'rise' } },
        { label: translate('chart.legend.downtrend'), swatch: { symbol: 'line', color: 'fall' } },
        {
          label: translate('indicator.name.supertrend'),
          getValue: (index) => indicator.getValue(index),
        },
      ],
    },
  };
}

import { createBarSeries, type Series, type ValueReader } from '@/src/components/chart/series';
import { buildRectanglePath, type Shape } from '@/src/components/chart/shapes';
import { createIndicator, type VoteScale } from '@/src/domain';
import { formatMacd, formatNumber, formatSignedNumber } from '@/src/i18n';
import { getChangeColor } from '@/src/theme/colors';
import {
  createLineGroup,
  mergeGroups,
  type ChartContext,
  type IndicatorChart,
  type LineOptions,
} from './IndicatorChart';

/** Tints the ranges that vote ±1, and those that vote ±2 twice. */
function createThresholdSeries({ center, weakThreshold, strongThreshold }: VoteScale): Series {
  return {
    listExtremes: () => [center - strongThreshold, center + strongThreshold],
    drawShapes: ({ plotWidth, height, getY }) =>
      [1, -1].flatMap((side): Shape[] => {
        const color = getChangeColor(side);
        const edgeY = side > 0 ? 0 : height;
        const thresholdYs = [weakThreshold, strongThreshold].map((threshold) =>
          getY(center + side * threshold),
        );
        return [
          ...thresholdYs.map((y) => ({
            path: buildRectanglePath(0, edgeY, plotWidth, y),
            fill: color,
            opacity: 0.07,
          })),
          {
            path: `M0 ${thresholdYs[0]}H${plotWidth}`,
            stroke: color,
            opacity: 0.6,
            isDashed: true,
          },
        ];
      }),
  };
}

interface Oscillator {
  scale: VoteScale;
  getValue(index: number): number | null;
}

/** Returns a pane with the line of `indicator` over its vote thresholds. */
export function createOscillatorPane(
  indicator: Oscillator,
  { formatValue = formatNumber, ...line }: Omit<LineOptions, 'getValue'>,
): IndicatorChart['pane'] {
  const { center, weakThreshold, strongThreshold } = indicator.scale;
  const getValue = (index: number): number | null => indicator.getValue(index);
  return {
    ...mergeGroups(
      { series: [createThresholdSeries(indicator.scale)] },
      createLineGroup({ ...line, getValue, formatValue }),
    ),
    axis: {
      formatValue,
      tickValues: [weakThreshold, -weakThreshold, strongThreshold, -strongThreshold, 0].map(
        (offset) => center + offset,
      ),
      highlight: { getValue, color: line.color },
    },
  };
}

export function createMomentumChart({ candles, translate }: ChartContext): IndicatorChart {
  return {
    pane: createOscillatorPane(createIndicator('momentum', candles), {
      label: translate('indicator.name.momentum'),
      color: 'chartTeal',
      formatValue: (value) => formatSignedNumber(value, 2),
    }),
  };
}

export function createRsiChart({ candles }: ChartContext): IndicatorChart {
  return {
    pane: createOscillatorPane(createIndicator('rsi', candles), {
      label: 'RSI',
      color: 'chartPurple',
    }),
  };
}

export function createMacdChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('macd', candles);
  const getHistogram: ValueReader = (index) => indicator.getHistogram(index);
  const macdLine: LineOptions = {
    label: 'MACD',
    color: 'chartPurple',
    getValue: (index) => indicator.getValue(index),
    formatValue: formatMacd,
  };
  const group = mergeGroups(
    { series: [createBarSeries(getHistogram, getHistogram)] },
    createLineGroup(macdLine),
    createLineGroup({
      label: translate('chart.legend.signal'),
      color: 'chartOrange',
      getValue: (index) => indicator.getSignal(index),
      formatValue: formatMacd,
    }),
    {
      legend: [
        {
          label: translate('chart.legend.histogram'),
          getValue: getHistogram,
          formatValue: formatMacd,
        },
      ],
    },
  );
  return {
    pane: { ...group, axis: { formatValue: formatMacd, precision: 0.01, highlight: macdLine } },
  };
}

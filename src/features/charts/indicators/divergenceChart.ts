import { createRangeReader } from '@/src/components/chart/rangeReader';
import { PathGroup, type Series } from '@/src/components/chart/series';
import { buildCapsulePath, buildPolylinePath } from '@/src/components/chart/shapes';
import { createIndicator } from '@/src/domain';
import { formatNumber } from '@/src/i18n';
import { getChangeColor } from '@/src/theme/colors';
import {
  createLineGroup,
  mergeGroups,
  type ChartContext,
  type IndicatorChart,
  type LineOptions,
} from './IndicatorChart';

const PIVOT_RADIUS = 3.5;

export function createDivergenceChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('divergence', candles);
  const listLines = createRangeReader((index) => indicator.listConfirmedLines(index));
  const maxConfirmationDelay = indicator.maxPivotDistance + indicator.pivotRadius;

  function createPivotSeries(field: 'price' | 'rsi'): Series {
    return {
      drawShapes({ firstIndex, lastIndex, getX, getY }) {
        const lines = new PathGroup();
        const pivots = new PathGroup();
        // A line that starts at a visible candle can be confirmed beyond the right edge.
        const range = { firstIndex, lastIndex: lastIndex + maxConfirmationDelay };
        for (const { direction, start, end } of listLines(range).flat()) {
          const color = getChangeColor(direction);
          const points = [start, end].map((pivot) => ({
            x: getX(pivot.index),
            y: getY(pivot[field]),
          }));
          lines.addPath(color, buildPolylinePath(points));
          for (const point of points) pivots.addPath(color, buildCapsulePath(point, PIVOT_RADIUS));
        }
        return [
          ...lines.listShapes('stroke', { strokeWidth: 2 }),
          ...pivots.listShapes('stroke', { strokeWidth: 1.5, fill: 'card' }),
        ];
      },
    };
  }

  const rsiLine: LineOptions = {
    label: 'RSI',
    color: 'chartPurple',
    getValue: (index) => indicator.getRsi(index),
  };
  const group = mergeGroups(createLineGroup(rsiLine), {
    series: [createPivotSeries('rsi')],
    legend: [
      {
        label: translate('chart.legend.bullishDivergence'),
        swatch: { symbol: 'line', color: 'rise' },
      },
      {
        label: translate('chart.legend.bearishDivergence'),
        swatch: { symbol: 'line', color: 'fall' },
      },
    ],
  });
  return {
    overlay: { series: [createPivotSeries('price')], legend: [] },
    pane: { ...group, axis: { formatValue: formatNumber, highlight: rsiLine } },
    slotCount: maxConfirmationDelay + indicator.lookbackCount + 2,
  };
}

import { bisectRight, range } from 'd3-array';
import { createRangeReader } from '@/src/components/chart/rangeReader';
import { PathGroup, type Series } from '@/src/components/chart/series';
import { createIndicator, STAGES } from '@/src/domain';
import { STAGE_COLORS } from '@/src/theme/colors';
import type { ChartContext, IndicatorChart } from './IndicatorChart';

const ROW_HEIGHT_RATIO = 0.92;

/** One row for each period, the shortest at the bottom. The y-values are row indexes. */
export function createStochasticHeatmapChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('stochasticHeatmap', candles);
  const { periods } = indicator;
  const { center, weakThreshold, strongThreshold } = indicator.scale;
  const boundaries = [-strongThreshold, -weakThreshold, 0, weakThreshold, strongThreshold].map(
    (offset) => center + offset,
  );
  const listColumns = createRangeReader((index) =>
    indicator
      .listPercentKs(index)
      .map((percentK) => STAGE_COLORS[STAGES[bisectRight(boundaries, percentK)]].surface),
  );

  const heatmapSeries: Series = {
    listExtremes: () => [-0.5, periods.length - 0.5],
    drawShapes({ firstIndex, lastIndex, getX, getY }) {
      const columns = listColumns({ firstIndex, lastIndex });
      const edgeXs = range(firstIndex, lastIndex + 2).map((index) => String(getX(index - 0.5)));
      const cells = new PathGroup();
      for (let row = 0; row < periods.length; row++) {
        const yInfix = ` ${getY(row)}H`;
        // Adjacent cells of one colour become one stroke.
        let runStart = 0;
        let runColor = columns[0][row];
        for (let column = 1; column <= columns.length; column++) {
          const color = columns[column]?.[row];
          if (color === runColor) continue;
          if (runColor) cells.addPath(runColor, `M${edgeXs[runStart]}${yInfix}${edgeXs[column]}`);
          runStart = column;
          runColor = color;
        }
      }
      return cells.listShapes('stroke', {
        strokeWidth: (ROW_HEIGHT_RATIO * (getY(0) - getY(periods.length))) / periods.length,
      });
    },
  };
  return {
    pane: {
      series: [heatmapSeries],
      legend: [
        { label: translate('chart.legend.nearHigh'), swatch: { symbol: 'area', color: 'rise' } },
        { label: translate('chart.legend.nearLow'), swatch: { symbol: 'area', color: 'fall' } },
        {
          label: translate('chart.legend.stochastic'),
          getValue: (index) => indicator.getValue(index),
        },
      ],
      axis: { tickValues: [0, 9, 3, 6], formatValue: (row) => String(periods[row]) },
    },
  };
}

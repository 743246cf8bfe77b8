import { pairs, range } from 'd3-array';
import {
  createBarSeries,
  PathGroup,
  type Series,
  type ValueReader,
} from '@/src/components/chart/series';
import { buildRectanglePath, roundCoordinate } from '@/src/components/chart/shapes';
import { createIndicator, type IndicatorOf } from '@/src/domain';
import { formatVolume } from '@/src/i18n';
import {
  formatPercent,
  type ChartContext,
  type IndicatorChart,
  type LegendItem,
} from './IndicatorChart';

const PROFILE_BIN_COUNT = 14;
/** The length of the longest bar, as a share of the plot's width. */
const PROFILE_WIDTH_RATIO = 0.7;

interface ProfileBin {
  low: number;
  high: number;
  volume: number;
}

/** Returns the legend items of a percent that leans to greed, and of its remainder. */
function listShareItems(getPercent: ValueReader, [riseLabel, fallLabel]: string[]): LegendItem[] {
  const getRemainder: ValueReader = (index) => {
    const percent = getPercent(index);
    return percent === null ? null : 100 - percent;
  };
  return [
    {
      label: riseLabel,
      swatch: { symbol: 'area', color: 'rise' },
      getValue: getPercent,
      formatValue: formatPercent,
    },
    {
      label: fallLabel,
      swatch: { symbol: 'area', color: 'fall' },
      getValue: getRemainder,
      formatValue: formatPercent,
    },
  ];
}

/** `close` is a bin boundary, so that the bins below it add up to the value of the vote. */
function listProfileBins(
  indicator: IndicatorOf<'volumeProfile'>,
  index: number,
  close: number,
): ProfileBin[] {
  const priceRange = indicator.getPriceRange(index);
  if (!priceRange || priceRange.low === priceRange.high) return [];
  const binSize = (priceRange.high - priceRange.low) / PROFILE_BIN_COUNT;
  const innerBoundaries = range(-PROFILE_BIN_COUNT, PROFILE_BIN_COUNT)
    .map((step) => close + step * binSize)
    .filter((price) => price > priceRange.low && price < priceRange.high);
  return pairs([priceRange.low, ...innerBoundaries, priceRange.high], (low, high) => {
    // The outer bins are open-ended, or a candle with no range at an extreme would count half.
    const volume = indicator.getVolumeBetween(
      index,
      low === priceRange.low ? 0 : low,
      high === priceRange.high ? Infinity : high,
    );
    return { low, high, volume: volume ?? 0 };
  });
}

/** The profile is that of the window that ends at the last visible candle. */
export function createVolumeProfileChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('volumeProfile', candles);
  const profileSeries: Series = {
    drawShapes({ lastCandleIndex, plotWidth, getY }) {
      if (lastCandleIndex < 0) return [];
      const { close } = candles[lastCandleIndex];
      const bins = listProfileBins(indicator, lastCandleIndex, close);
      if (bins.length === 0) return [];
      const unitWidth =
        (PROFILE_WIDTH_RATIO * plotWidth) / Math.max(...bins.map(({ volume }) => volume));
      const bars = new PathGroup();
      for (const { low, high, volume } of bins) {
        const path = buildRectanglePath(
          0,
          getY(high) + 0.5,
          roundCoordinate(volume * unitWidth),
          getY(low) - 0.5,
        );
        bars.addPath(low < close ? 'rise' : 'fall', path);
      }
      return [
        ...bars.listShapes('fill', { opacity: 0.25 }),
        { path: `M0 ${getY(close)}H${plotWidth}`, stroke: 'text', isDashed: true },
      ];
    },
  };
  const legend = listShareItems(
    (index) => indicator.getValue(index),
    [translate('chart.legend.volumeBelowPrice'), translate('chart.legend.volumeAbovePrice')],
  );
  return { overlay: { series: [profileSeries], legend }, slotCount: indicator.period + 1 };
}

export function createVolumeChart({ candles, language, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('volume', candles);
  const windowSeries: Series = {
    drawShapes({ lastCandleIndex, height, getX }) {
      if (indicator.getValue(lastCandleIndex) === null) return [];
      const left = getX(indicator.getStartIndex(lastCandleIndex) - 0.5);
      return [
        {
          path: buildRectanglePath(left, 0, getX(lastCandleIndex + 0.5), height),
          fill: 'outline',
          opacity: 0.14,
        },
      ];
    },
  };
  const barSeries = createBarSeries(
    (index) => candles[index]?.volume ?? null,
    (index) =>
      index > 0 && index < candles.length ? candles[index].close - candles[index - 1].close : null,
  );
  return {
    pane: {
      series: [windowSeries, barSeries],
      legend: [
        ...listShareItems(
          (index) => indicator.getValue(index),
          [translate('chart.legend.risingVolume'), translate('chart.legend.fallingVolume')],
        ),
        {
          label: translate('chart.legend.voteWindow'),
          swatch: { symbol: 'area', color: 'outline' },
        },
      ],
      // The English unit is a separate word, which does not fit on the axis.
      axis: { formatValue: (volume) => formatVolume(volume, language).split(' ')[0] },
    },
  };
}

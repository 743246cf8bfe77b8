import { bisectLeft, bisectRight } from 'd3-array';
import { getStage, STAGES, type SectorSummary } from '@/src/domain';
import {
  describeChange,
  formatPercentChange,
  formatScore,
  roundNumber,
  UNKNOWN_VALUE,
  type Translator,
} from '@/src/i18n';
import { GREY_COLORS, STAGE_COLORS, type SurfaceColors } from '@/src/theme';

export const HEATMAP_METRICS = ['change', 'score'] as const;
export type HeatmapMetric = (typeof HEATMAP_METRICS)[number];

/** The percent changes that separate the six colours, which are those of the stages. */
export const CHANGE_BOUNDARIES = [-3, -1, 0, 1, 3];

export interface MetricValue {
  text: string;
  spokenText: string;
  colors: SurfaceColors;
}

function getChangeColors(percent: number): SurfaceColors {
  const rounded = roundNumber(percent, 2);
  if (rounded === 0) return GREY_COLORS;
  // As with the stages, a boundary belongs to the band that is further from zero.
  const findBandIndex = rounded < 0 ? bisectLeft : bisectRight;
  return STAGE_COLORS[STAGES[findBandIndex(CHANGE_BOUNDARIES, rounded)]];
}

export function getMetricValue(
  sector: SectorSummary,
  metric: HeatmapMetric,
  translator: Translator,
): MetricValue {
  const { translate } = translator;
  const value = metric === 'change' ? sector.averageChangePct : sector.averageScore;
  if (value === null) {
    return {
      text: UNKNOWN_VALUE,
      spokenText: translate('stage.status.insufficient'),
      colors: GREY_COLORS,
    };
  }
  if (metric === 'change') {
    return {
      text: formatPercentChange(value),
      spokenText: describeChange(value, translator),
      colors: getChangeColors(value),
    };
  }
  const stage = getStage(value);
  return {
    text: formatScore(value),
    spokenText: translate(`stage.name.${stage}`),
    colors: STAGE_COLORS[stage],
  };
}

import { memo, type ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { ShapeList } from '@/src/components/chart';
import { buildPolylinePath, type Point, type Shape } from '@/src/components/chart/shapes';
import { createValueScale } from '@/src/components/chart/valueScale';
import {
  getTimeframeStage,
  INDICATOR_IDS,
  listIndicatorConflicts,
  type Analysis,
  type Candle,
  type IndicatorId,
  type Timeframe,
  type Vote,
} from '@/src/domain';
import { formatSignedNumber, UNKNOWN_VALUE, useTranslator, type Translator } from '@/src/i18n';
import {
  getVoteColors,
  GREY_COLORS,
  RADIUS,
  STAGE_COLORS,
  TEXT_STYLES,
  useColors,
} from '@/src/theme';
import { LAYER_SIZE } from './camera';

const CLOSE_COUNT = 60;
const PADDING = 8;
const PRICE_AREA = { top: 34, bottom: 80 };
export const CELL_SIZE = (LAYER_SIZE.width - 2 * PADDING) / INDICATOR_IDS.length;

export function getCellCenter(indicatorId: IndicatorId): Point {
  return {
    x: PADDING + (INDICATOR_IDS.indexOf(indicatorId) + 0.5) * CELL_SIZE,
    y: LAYER_SIZE.height - PADDING - CELL_SIZE / 2,
  };
}

export function findVote(
  { votes }: Analysis,
  timeframe: Timeframe,
  indicatorId: IndicatorId,
): Vote | undefined {
  return votes.find((vote) => vote.timeframe === timeframe && vote.indicatorId === indicatorId)
    ?.vote;
}

export function formatVote(vote: Vote | undefined): string {
  return vote === undefined ? UNKNOWN_VALUE : formatSignedNumber(vote);
}

export function describeLayer(
  analysis: Analysis,
  timeframe: Timeframe,
  { translate }: Translator,
): string {
  const stage = getTimeframeStage(analysis, timeframe);
  return `${translate(`timeframe.name.${timeframe}`)} · ${translate(stage ? `stage.name.${stage}` : 'stage.status.insufficient')}`;
}

function buildPricePath(candles: Candle[]): string {
  const closes = candles.slice(-CLOSE_COUNT).map(({ close }) => close);
  const { getY } = createValueScale(closes, PRICE_AREA.top, PRICE_AREA.bottom);
  const slotWidth = (LAYER_SIZE.width - 2 * PADDING) / closes.length;
  return buildPolylinePath(
    closes.map((close, index) => ({ x: PADDING + (index + 0.5) * slotWidth, y: getY(close) })),
  );
}

interface LayerProps {
  analysis: Analysis;
  timeframe: Timeframe;
  candles: Candle[];
}

/** One timeframe on its stage colour: its price line over its 14 numbered votes. */
export const Layer = memo(function Layer({ analysis, timeframe, candles }: LayerProps): ReactNode {
  const translator = useTranslator();
  const colors = useColors();
  const stage = getTimeframeStage(analysis, timeframe);
  const { surface, text: color } = stage ? STAGE_COLORS[stage] : GREY_COLORS;
  const conflictingIds = listIndicatorConflicts(analysis)
    .filter(({ timeframes }) => timeframes.includes(timeframe))
    .flatMap(({ indicatorIds }) => indicatorIds);
  const chartShapes: Shape[] = [
    { text: describeLayer(analysis, timeframe, translator), x: 12, y: 18, color, isBold: true },
    { path: buildPricePath(candles), stroke: color, strokeWidth: 2 },
  ];

  return (
    <>
      <Rect
        {...LAYER_SIZE}
        rx={RADIUS.field}
        fill={colors[surface]}
        fillOpacity={0.94}
        stroke={colors[color]}
        strokeOpacity={0.4}
      />
      <ShapeList shapes={chartShapes} fontSize={TEXT_STYLES.body.fontSize} />
      {INDICATOR_IDS.map((indicatorId, index) => {
        const { x, y } = getCellCenter(indicatorId);
        const vote = findVote(analysis, timeframe, indicatorId);
        const cellColors = getVoteColors(vote);
        const isConflicting = conflictingIds.includes(indicatorId);
        const labels: Shape[] = [
          {
            text: String(index + 1),
            x,
            y: y - CELL_SIZE,
            color,
            anchor: 'middle',
            isBold: isConflicting,
          },
          {
            text: formatVote(vote),
            x,
            y,
            color: isConflicting ? 'warning' : cellColors.text,
            anchor: 'middle',
            isBold: true,
          },
        ];
        return (
          <G key={indicatorId}>
            <Rect
              x={x - CELL_SIZE / 2 + 1}
              y={y - CELL_SIZE / 2}
              width={CELL_SIZE - 2}
              height={CELL_SIZE}
              rx={4}
              fill={colors[isConflicting ? 'warningSurface' : cellColors.surface]}
              stroke={isConflicting ? colors.warning : colors.card}
              strokeWidth={isConflicting ? 2 : 0.75}
            />
            <ShapeList shapes={labels} fontSize={TEXT_STYLES.micro.fontSize} />
          </G>
        );
      })}
    </>
  );
});

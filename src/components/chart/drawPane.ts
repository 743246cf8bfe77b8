import { ticks } from 'd3-array';
import type { ColorName } from '@/src/theme';
import type { Frame, Series, ValueReader } from './series';
import {
  buildCapsulePath,
  clampNumber,
  estimateTextWidth,
  type Shape,
  type TextShape,
} from './shapes';
import { createValueScale } from './valueScale';
import type { TimeScale } from './viewport';

const AXIS_LABEL_X = 8;
/** In ems. */
const HIGHLIGHT_RADIUS = 0.75;
const MAX_PADDING = 16;

export interface ValueAxis {
  formatValue(value: number): string;
  /** Fixed ticks, the most important first. The default is round values within the range. */
  tickValues?: number[];
  /** The smallest difference that `formatValue` shows. The default is 1. */
  precision?: number;
  /** The value that the axis highlights: at the crosshair, or else at the last visible candle. */
  highlight?: { getValue: ValueReader; color: ColorName };
}

export interface PaneContent {
  series: Series[];
  axis: ValueAxis;
}

export interface PaneLayout {
  scale: TimeScale;
  height: number;
  fontSize: number;
  /** The candle under the crosshair. */
  crosshairIndex?: number | null;
}

/** The axis has coordinates of its own, and stands to the right of the plot. */
interface PaneDrawing {
  plotShapes: Shape[];
  axisShapes: Shape[];
}

/** Returns the width of an axis whose longest label is `label`. */
export function getAxisWidth(label: string, fontSize: number): number {
  return Math.ceil(estimateTextWidth(label, fontSize)) + 2 * AXIS_LABEL_X;
}

function listRoundValues(extremes: number[], tickCount: number, precision = 1): number[] {
  if (extremes.length === 0) return [];
  const min = Math.min(...extremes);
  const max = Math.max(...extremes);
  return ticks(min, max, Math.min(tickCount, (max - min) / precision));
}

function createAxisLabel(
  value: number,
  axis: ValueAxis,
  { getY, height, fontSize }: Frame,
): TextShape {
  const margin = HIGHLIGHT_RADIUS * fontSize;
  return {
    text: axis.formatValue(value),
    x: AXIS_LABEL_X,
    y: clampNumber(getY(value), margin, height - margin),
  };
}

function drawHighlight(label: TextShape, fill: ColorName | undefined, fontSize: number): Shape[] {
  const radius = HIGHLIGHT_RADIUS * fontSize;
  const length = Math.max(0, getAxisWidth(label.text, fontSize) - 2 * radius - 2);
  return [
    { path: buildCapsulePath({ x: radius + 1, y: label.y }, radius, length), fill },
    { ...label, x: radius + 1 + length / 2, anchor: 'middle', color: 'card', isBold: true },
  ];
}

/** Draws the visible range of `series`, with a y-range that fits it. */
export function drawPane(
  { series, axis }: PaneContent,
  { scale, height, fontSize, crosshairIndex = null }: PaneLayout,
): PaneDrawing {
  const extremes = series.flatMap(({ listExtremes }) => listExtremes?.(scale) ?? []);
  const padding = Math.min(MAX_PADDING, height / 10);
  const frame = {
    ...scale,
    height,
    fontSize,
    ...createValueScale(extremes, padding, height - padding),
  };
  const buildLevelPath = (value: number): string => `M0 ${frame.getY(value)}H${scale.plotWidth}`;
  const hasMinimumSpacing = (first: TextShape, second: TextShape): boolean =>
    Math.abs(first.y - second.y) >= 1.35 * fontSize;

  const tickCount = Math.max(2, height / (3.5 * fontSize));
  const tickLabels: TextShape[] = [];
  let gridPath = '';
  for (const value of axis.tickValues ?? listRoundValues(extremes, tickCount, axis.precision)) {
    const label = createAxisLabel(value, axis, frame);
    if (!tickLabels.every((other) => hasMinimumSpacing(label, other))) continue;
    tickLabels.push(label);
    gridPath += buildLevelPath(value);
  }
  const plotShapes: Shape[] = [
    { path: axis.tickValues ? '' : gridPath, stroke: 'hairline', opacity: 0.7 },
    ...series.flatMap(({ drawShapes }) => drawShapes(frame)),
  ];

  const highlightedValue =
    axis.highlight?.getValue(crosshairIndex ?? scale.lastCandleIndex) ?? null;
  if (highlightedValue === null) return { plotShapes, axisShapes: tickLabels };
  const highlightLabel = createAxisLabel(highlightedValue, axis, frame);
  if (crosshairIndex !== null) {
    plotShapes.push({ path: buildLevelPath(highlightedValue), stroke: 'secondaryText' });
  }
  const axisShapes = [
    ...tickLabels.filter((label) => hasMinimumSpacing(label, highlightLabel)),
    ...drawHighlight(highlightLabel, axis.highlight?.color, fontSize),
  ];
  return { plotShapes, axisShapes };
}

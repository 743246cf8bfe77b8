import type { Candle } from '@/src/domain';
import { getChangeColor, type ColorName } from '@/src/theme/colors';
import { createRangeReader } from './rangeReader';
import type { PathShape, Shape } from './shapes';
import type { ValueScale } from './valueScale';
import type { TimeScale } from './viewport';

const BODY_WIDTH_RATIO = 0.7;
const MARKER_GAP = 5;
const MARKER_SIZE = 10;

/** Returns null where the value does not exist. */
export type ValueReader = (index: number) => number | null;

/** The scales of one pane in one frame. */
export interface Frame extends TimeScale, ValueScale {
  height: number;
  fontSize: number;
}

/** A series draws its visible range as one path for each colour. */
export interface Series {
  /** Returns the values that the pane's y-range has to include. */
  listExtremes?(scale: TimeScale): number[];
  drawShapes(frame: Frame): Shape[];
}

function findExtremes(values: (number | null)[]): number[] {
  let min = Infinity;
  let max = -Infinity;
  for (let slot = 0; slot < values.length; slot++) {
    const value = values[slot];
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? [min, max] : [];
}

/** Joins subpaths into one path for each colour. */
export class PathGroup {
  private readonly paths: Partial<Record<ColorName, string>> = {};

  addPath(color: ColorName, path: string): void {
    this.paths[color] = (this.paths[color] ?? '') + path;
  }

  listShapes(paint: 'fill' | 'stroke', style?: Partial<PathShape>): PathShape[] {
    return Object.entries(this.paths).map(([color, path]) => ({ ...style, path, [paint]: color }));
  }
}

export function createCandleSeries(candles: readonly Candle[]): Series {
  const listLows = createRangeReader((index) => candles[index]?.low ?? null);
  const listHighs = createRangeReader((index) => candles[index]?.high ?? null);
  return {
    listExtremes: (scale) => findExtremes(listLows(scale).concat(listHighs(scale))),
    drawShapes({ firstIndex, lastIndex, slotWidth, xPrefixes, formatY }) {
      const wicks = new PathGroup();
      const bodies = new PathGroup();
      candles.slice(firstIndex, lastIndex + 1).forEach(({ open, high, low, close }, slot) => {
        const color = getChangeColor(close - open);
        const start = `M${xPrefixes[slot]}`;
        const top = formatY(Math.max(open, close));
        const bottom = formatY(Math.min(open, close));
        wicks.addPath(color, `${start}${formatY(high)}V${formatY(low)}`);
        // Half a dp at each end keeps an unchanged candle visible.
        bodies.addPath(color, `${start}${top}m0 -0.5V${bottom}v0.5`);
      });
      return [
        ...wicks.listShapes('stroke', { strokeWidth: Math.min(1, slotWidth / 3) }),
        ...bodies.listShapes('stroke', { strokeWidth: slotWidth * BODY_WIDTH_RATIO }),
      ];
    },
  };
}

/** The line has a gap wherever `getValue` returns null. */
export function createLineSeries(
  getValue: ValueReader,
  stroke: ColorName,
  strokeWidth = 1.5,
): Series {
  const listValues = createRangeReader(getValue);
  return {
    listExtremes: (scale) => findExtremes(listValues(scale)),
    drawShapes(frame) {
      const { xPrefixes, formatY } = frame;
      const values = listValues(frame);
      let path = '';
      let isConnected = false;
      for (let slot = 0; slot < values.length; slot++) {
        const value = values[slot];
        if (value !== null) {
          const point = xPrefixes[slot] + formatY(value);
          // A subpath starts with a short dash, so that an isolated value is visible.
          path += isConnected ? `L${point}` : `M${point}m-2 0h2`;
        }
        isConnected = value !== null;
      }
      return [{ path, stroke, strokeWidth }];
    },
  };
}

/** Bars that start at 0. `getDirection` chooses the rise or the fall colour. */
export function createBarSeries(getValue: ValueReader, getDirection: ValueReader): Series {
  const listValues = createRangeReader(getValue);
  const listColors = createRangeReader((index) => getChangeColor(getDirection(index) ?? 0));
  return {
    listExtremes: (scale) => [0, ...findExtremes(listValues(scale))],
    drawShapes(frame) {
      const { slotWidth, xPrefixes, formatY } = frame;
      const colors = listColors(frame);
      const bars = new PathGroup();
      const baseY = formatY(0);
      listValues(frame).forEach((value, slot) => {
        if (value === null) return;
        bars.addPath(colors[slot], `M${xPrefixes[slot]}${baseY}V${formatY(value)}`);
      });
      return bars.listShapes('stroke', { strokeWidth: slotWidth * BODY_WIDTH_RATIO, opacity: 0.6 });
    },
  };
}

interface BandStyle {
  /** The colours where the first line is above, and below, the second. */
  colors: [ColorName, ColorName];
  opacity: number;
}

/** Fills the area between two lines that have no gaps. */
export function createBandSeries(
  getFirst: ValueReader,
  getSecond: ValueReader,
  { colors, opacity }: BandStyle,
): Series {
  const listFirstValues = createRangeReader(getFirst);
  const listSecondValues = createRangeReader(getSecond);
  return {
    drawShapes(frame) {
      const { firstIndex, getX, xPrefixes, formatY } = frame;
      const firstValues = listFirstValues(frame);
      const secondValues = listSecondValues(frame);
      const areas = new PathGroup();
      // Runs backward along the second line, then forward along the first.
      let outline = '';
      let previousFirst = 0;
      let previousGap = 0;
      const closeArea = (): void => areas.addPath(colors[previousGap < 0 ? 1 : 0], `M${outline}`);

      for (let slot = 0; slot < firstValues.length; slot++) {
        const first = firstValues[slot];
        const second = secondValues[slot];
        if (first === null || second === null) continue;
        const gap = first - second;
        const hasCrossed = previousGap < 0 ? gap >= 0 : gap < 0;
        if (hasCrossed && outline !== '') {
          const share = previousGap / (previousGap - gap);
          const y = formatY(previousFirst + share * (first - previousFirst));
          const intersection = `${getX(firstIndex + slot - 1 + share)} ${y}`;
          outline += `L${intersection}`;
          closeArea();
          outline = intersection;
        }
        const x = xPrefixes[slot];
        outline = `${x}${formatY(second)}${outline && 'L'}${outline}L${x}${formatY(first)}`;
        previousFirst = first;
        previousGap = gap;
      }
      if (outline !== '') closeArea();
      return areas.listShapes('fill', { opacity });
    },
  };
}

/** Triangles that point at `getValue`: from below where `getDirection` is 1, from above where -1. */
export function createMarkerSeries(getValue: ValueReader, getDirection: ValueReader): Series {
  const listDirections = createRangeReader(getDirection);
  return {
    drawShapes(frame) {
      const { firstIndex, lastIndex, getX, getY } = frame;
      const directions = listDirections(frame);
      const markers = new PathGroup();
      for (let index = firstIndex; index <= lastIndex; index++) {
        const direction = directions[index - firstIndex];
        if (!direction) continue;
        const value = getValue(index);
        if (value === null) continue;
        const tip = `M${getX(index)} ${getY(value) + direction * MARKER_GAP}`;
        markers.addPath(
          getChangeColor(direction),
          `${tip}l${MARKER_SIZE * 0.6} ${direction * MARKER_SIZE}h${-MARKER_SIZE * 1.2}Z`,
        );
      }
      return markers.listShapes('fill', { stroke: 'card' });
    },
  };
}

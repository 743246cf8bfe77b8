import type { ColorName } from '@/src/theme';

export interface Point {
  x: number;
  y: number;
}

export interface PathShape {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  opacity?: number;
  isDashed?: boolean;
}

/** `y` is the vertical center of the text. */
export interface TextShape extends Point {
  text: string;
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
  isBold?: boolean;
}

/** One SVG element, as plain data. */
export type Shape = PathShape | TextShape;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** A quarter of a dp is under one pixel and keeps paths short. */
export const STEPS_PER_DP = 4;

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * STEPS_PER_DP) / STEPS_PER_DP;
}

export function buildPolylinePath(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

export function buildRectanglePath(
  left: number,
  top: number,
  right: number,
  bottom: number,
): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** Returns a horizontal capsule that extends `length` to the right; without `length`, a circle. */
export function buildCapsulePath({ x, y }: Point, radius: number, length = 0): string {
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${x} ${y - radius}h${length}${arc} ${2 * radius}h${-length}${arc} ${-2 * radius}Z`;
}

/** SVG text cannot be measured before it is drawn. CJK characters are one em wide. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.replace(/[^ -~]/g, '').length;
  return fontSize * (text.length - 0.42 * narrowCount);
}

/** Centers `label` on its `x`, or as near to it as keeps the text between 0 and `width`. */
export function centerLabel(label: TextShape, width: number, fontSize: number): TextShape {
  const halfWidth = estimateTextWidth(label.text, fontSize) / 2;
  return { ...label, x: clampNumber(label.x, halfWidth, width - halfWidth), anchor: 'middle' };
}

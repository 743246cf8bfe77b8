import { STEPS_PER_DP } from './shapes';

/** By step count. Without a JIT, converting fractions to strings is the largest cost of a frame. */
const coordinateTexts: string[] = [];

export interface ValueScale {
  getY(value: number): number;
  /** Returns `getY(value)` as a string. Paths with a point for every candle use this. */
  formatY(value: number): string;
}

/** Maps the range of `values` onto `bottom` to `top`. A single value maps to the middle. */
export function createValueScale(values: number[], top: number, bottom: number): ValueScale {
  const min = values.length > 0 ? Math.min(...values) : 0;
  const span = Math.max(...values) - min;
  const baseStepCount = STEPS_PER_DP * (span > 0 ? bottom : (top + bottom) / 2);
  const stepsPerUnit = span > 0 ? (STEPS_PER_DP * (bottom - top)) / span : 0;
  function formatY(value: number): string {
    const stepCount = Math.round(baseStepCount - (value - min) * stepsPerUnit);
    return (coordinateTexts[stepCount] ??= String(stepCount / STEPS_PER_DP));
  }
  return { formatY, getY: (value) => Number(formatY(value)) };
}

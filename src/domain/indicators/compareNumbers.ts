export type Sign = -1 | 0 | 1;

const RELATIVE_TOLERANCE = 1e-9;

/**
 * Returns the sign of `left - right`, or 0 when the difference is within rounding error.
 * "Above" and "below" in every vote rule mean this comparison.
 */
export function compareNumbers(left: number, right: number): Sign {
  const tolerance = RELATIVE_TOLERANCE * Math.max(1, left, -left, right, -right);
  if (left - right > tolerance) return 1;
  return right - left > tolerance ? -1 : 0;
}

export type Sign = -1 | 0 | 1;

const RELATIVE_TOLERANCE = 1e-9;

/**
 * Returns whether `left` exceeds `right` by more than rounding error. "Above" and "below" in every
 * vote rule mean this comparison.
 */
export function isAbove(left: number, right: number): boolean {
  if (left <= right) return false;
  const magnitude = left > -right ? left : -right;
  return left - right > RELATIVE_TOLERANCE * (magnitude > 1 ? magnitude : 1);
}

/** Returns the sign of `left - right`, or 0 when neither is above the other. */
export function compareNumbers(left: number, right: number): Sign {
  if (left > right) return isAbove(left, right) ? 1 : 0;
  return isAbove(right, left) ? -1 : 0;
}

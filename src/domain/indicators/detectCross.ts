import type { Sign } from './compareNumbers';

interface LinePair {
  /** Returns the side of one line that the other is on: 0 where they meet or do not exist. */
  getSide(index: number): Sign;
}

/** Returns the side at `index` if it is the opposite of the previous non-zero side, or else 0. */
export function detectCross(lines: LinePair, index: number): Sign {
  const side = lines.getSide(index);
  if (side === 0) return 0;
  for (let previousIndex = index - 1; previousIndex >= 0; previousIndex--) {
    const previousSide = lines.getSide(previousIndex);
    if (previousSide !== 0) return previousSide === side ? 0 : side;
  }
  return 0;
}

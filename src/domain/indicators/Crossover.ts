import { compareNumbers, type Sign } from './compareNumbers';
import { LazyColumn } from './LazyColumn';

type Line = (index: number) => number | null;

/** The side of `slowLine` on which `fastLine` is at each index: 0 where they meet or one is null. */
export class Crossover extends LazyColumn<Sign> {
  constructor(fastLine: Line, slowLine: Line) {
    super((index) => {
      const fast = fastLine(index);
      const slow = slowLine(index);
      return fast === null || slow === null ? 0 : compareNumbers(fast, slow);
    });
  }

  /** Returns the side at `index` if it is the opposite of the previous non-zero side, or else 0. */
  getCross(index: number): Sign {
    const side = this.getValue(index);
    if (side === 0) return 0;
    for (let previousIndex = index - 1; previousIndex >= 0; previousIndex--) {
      const previousSide = this.getValue(previousIndex);
      if (previousSide !== 0) return previousSide === side ? 0 : side;
    }
    return 0;
  }
}

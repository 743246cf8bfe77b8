import type { Vote } from '../analysis/analysis';
import { compareNumbers } from './compareNumbers';
import { Indicator } from './Indicator';

/** The thresholds are distances from `center`, in either direction. */
export interface VoteScale {
  center: number;
  weakThreshold: number;
  strongThreshold: number;
}

/** Returns ±2 beyond `strongThreshold`, ±1 beyond `weakThreshold`, and otherwise 0. */
export function computeThresholdVote(value: number, scale: VoteScale): Vote {
  const isPositive = value > scale.center;
  const distance = isPositive ? value - scale.center : scale.center - value;
  if (compareNumbers(distance, scale.weakThreshold) <= 0) return 0;
  if (compareNumbers(distance, scale.strongThreshold) <= 0) return isPositive ? 1 : -1;
  return isPositive ? 2 : -2;
}

/** An indicator that votes by the distance of its value from a center. */
export abstract class Oscillator extends Indicator {
  abstract readonly scale: VoteScale;

  protected abstract computeValue(index: number): number;

  protected computeVote(index: number): Vote {
    return computeThresholdVote(this.computeValue(index), this.scale);
  }
}

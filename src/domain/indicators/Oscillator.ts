import type { Vote } from '../analysis/analysis';
import { isAbove } from './compareNumbers';
import { Indicator, type Reading } from './Indicator';

/** The thresholds are distances from `center`, in either direction. */
export interface VoteScale {
  center: number;
  weakThreshold: number;
  strongThreshold: number;
}

/** Returns ±2 beyond `strongThreshold`, ±1 beyond `weakThreshold`, and otherwise 0. */
export function computeThresholdVote(value: number, scale: VoteScale): Vote {
  const { center, weakThreshold, strongThreshold } = scale;
  const isPositive = value > center;
  const distance = isPositive ? value - center : center - value;
  // The plain comparisons avoid most of the calls.
  if (distance > strongThreshold && isAbove(distance, strongThreshold)) return isPositive ? 2 : -2;
  if (distance > weakThreshold && isAbove(distance, weakThreshold)) return isPositive ? 1 : -1;
  return 0;
}

/** An indicator that votes by the distance of its value from a center. */
export abstract class Oscillator extends Indicator {
  abstract readonly scale: VoteScale;

  protected abstract computeValue(index: number): number;

  computeReading(index: number): Reading {
    const value = this.computeValue(index);
    return { vote: computeThresholdVote(value, this.scale), value };
  }

  computeVote(index: number): Vote {
    return computeThresholdVote(this.computeValue(index), this.scale);
  }
}

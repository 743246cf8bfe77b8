import { getStage } from '@/src/domain';
import { formatSignedNumber, roundNumber } from './numberFormats';

const DECIMAL_COUNTS = [2, 3, 4, 5];

/** Adds decimals when two would round `score` into the next band: -0.396 is not Fear's -0.40. */
export function formatScore(score: number): string {
  const decimalCount = DECIMAL_COUNTS.find(
    (count) => getStage(roundNumber(score, count)) === getStage(score),
  );
  return formatSignedNumber(score, decimalCount ?? 2);
}

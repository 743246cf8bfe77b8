import { sum } from 'd3-array';
import type { Candle, CandleSet, Timeframe } from '../candles/candle';
import { countCandlesBefore } from '../candles/periods';
import { compareNumbers } from '../indicators/compareNumbers';

/** This many daily or weekly candles give the same votes as the whole history. */
const REQUIRED_CANDLE_COUNT = 300;

function sumVolume(candles: Candle[]): number {
  return sum(candles, (candle) => candle.volume);
}

/** Every candle has volume and M is never trimmed, so a lower total means missing older candles. */
export function hasOlderHistory(candleSet: CandleSet, timeframe: Timeframe): boolean {
  return compareNumbers(sumVolume(candleSet[timeframe]), sumVolume(candleSet.M)) !== 0;
}

function findTimeframeStartIndex(candleSet: CandleSet, timeframe: 'D' | 'W'): number {
  const candles = candleSet[timeframe];
  if (!hasOlderHistory(candleSet, timeframe)) return 0;
  if (candles.length < REQUIRED_CANDLE_COUNT) return candleSet.D.length;
  return countCandlesBefore(candleSet.D, candles[REQUIRED_CANDLE_COUNT - 1].date, timeframe);
}

/**
 * Returns the index of the first daily candle for which a possibly trimmed `candleSet` gives the
 * same stage as the whole history; the number of daily candles if there is none.
 */
export function findFirstCoveredIndex(candleSet: CandleSet): number {
  return Math.max(findTimeframeStartIndex(candleSet, 'D'), findTimeframeStartIndex(candleSet, 'W'));
}

import { createIndicator } from '..';
import { createCandles } from '../../candles/__tests__/candleFixtures';

/** Returns the vote and the value on the last of `entries`, as `createCandles` takes them. */
export function readIndicator(indicatorId, entries) {
  const indicator = createIndicator(indicatorId, createCandles(entries));
  const lastIndex = entries.length - 1;
  return { vote: indicator.getVote(lastIndex), value: indicator.getValue(lastIndex) };
}

import { formatNumber } from './numberFormats';
import type { Translator } from './translator';

/** `topic` selects the written or the spoken wording. */
export function describeDrawdown(
  drawdownPct: number,
  topic: 'detail' | 'voice',
  { translate }: Translator,
): string {
  if (drawdownPct === 0) return translate(`${topic}.zeroDrawdown`);
  // A close is always positive, so 100 results only from rounding.
  if (drawdownPct === 100) return translate(`${topic}.nearTotalDrawdown`);
  return translate(`${topic}.drawdown`, { percent: formatNumber(drawdownPct, 1) });
}

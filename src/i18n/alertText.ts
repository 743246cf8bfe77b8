import type { Stage } from '@/src/domain';
import type { Translator } from './translator';

export function describeFearAlert(
  { stockName, stage, isIntraday }: { stockName: string; stage: Stage; isIntraday: boolean },
  { translate }: Translator,
): string {
  return translate(isIntraday ? 'alerts.enteredIntraday' : 'alerts.entered', {
    stage: translate(`stage.name.${stage}`),
    name: stockName,
  });
}

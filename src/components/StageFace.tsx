import type { ReactNode } from 'react';
import type { Stage } from '@/src/domain';
import { AppText } from './AppText';

const STAGE_FACES: Record<Stage, string> = {
  EXTREME_FEAR: '😱',
  FEAR: '😨',
  NEUTRAL_BEARISH: '😕',
  NEUTRAL_BULLISH: '🙂',
  GREED: '😋',
  EXTREME_GREED: '🤑',
};

/** Decorative: the text near it names the stage. */
export function StageFace({ stage, size }: { stage: Stage; size: number }): ReactNode {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      fontFamily="regular"
      fontSize={size}
      lineHeight={1.25}
    >
      {STAGE_FACES[stage]}
    </AppText>
  );
}

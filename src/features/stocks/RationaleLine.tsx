import type { ReactNode } from 'react';
import { AppText } from '@/src/components';
import type { IndicatorVote } from '@/src/domain';
import { describeVote, useTranslator } from '@/src/i18n';

export function RationaleLine({ vote }: { vote: IndicatorVote }): ReactNode {
  const { meaning, evidence } = describeVote(vote, useTranslator());
  return (
    <AppText flexShrink={1}>
      {meaning}
      {'\n'}
      <AppText variant="caption" color="secondaryText">
        ({evidence})
      </AppText>
    </AppText>
  );
}

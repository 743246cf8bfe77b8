import type { ReactNode } from 'react';
import { AppText, Card } from '@/src/components';
import { getFirstBadgeMonth, type CandleSet } from '@/src/domain';
import { formatYearMonth, UNKNOWN_VALUE, useTranslator } from '@/src/i18n';

interface NoStageCardProps {
  candleSet: CandleSet;
  latestTradingDay: string;
  isDelisted: boolean;
}

/** Replaces `StageCard` for a stock with too little history, and says when its badge begins. */
export function NoStageCard({
  candleSet,
  latestTradingDay,
  isDelisted,
}: NoStageCardProps): ReactNode {
  const { language, translate } = useTranslator();
  const month = formatYearMonth(getFirstBadgeMonth(candleSet, latestTradingDay), language);
  return (
    <Card alignItems="center" gap="xs">
      <AppText aria-hidden variant="hero" weight="bold" color="secondaryText">
        {UNKNOWN_VALUE}
      </AppText>
      <AppText role="heading" variant="title" weight="bold">
        {translate('stage.status.insufficient')}
      </AppText>
      <AppText color="secondaryText" textAlign="center">
        {isDelisted
          ? translate('detail.delistedWithoutBadge')
          : translate('detail.firstBadge', { month })}
      </AppText>
    </Card>
  );
}

import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Section } from '@/src/components';
import type { Analysis } from '@/src/domain';
import {
  formatNumber,
  formatPrice,
  formatYearMonth,
  useTranslator,
  type MessageKey,
} from '@/src/i18n';
import { getChangeColor } from '@/src/theme';

interface DrawdownSectionProps {
  analysis: Analysis;
  /** A date in the first month of the history in which the peak was found. */
  historyStartDate: string;
}

function getDrawdownKey(drawdownPct: number): MessageKey {
  if (drawdownPct === 0) return 'detail.zeroDrawdown';
  // A close is always positive, so 100 results only from rounding.
  return drawdownPct === 100 ? 'detail.nearTotalDrawdown' : 'detail.drawdown';
}

export function DrawdownSection({ analysis, historyStartDate }: DrawdownSectionProps): ReactNode {
  const { language, translate } = useTranslator();
  const { drawdownPct, peak } = analysis;
  return (
    <Section title={translate('detail.humanIndicator')}>
      <View gap="xs">
        <AppText variant="title" weight="bold" color={getChangeColor(-drawdownPct)}>
          {translate(getDrawdownKey(drawdownPct), { percent: formatNumber(drawdownPct, 1) })}
        </AppText>
        <AppText color="secondaryText">
          {translate('detail.peak', {
            since: formatYearMonth(historyStartDate, language),
            month: formatYearMonth(peak.month, language),
            price: formatPrice(peak.price, language),
          })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {translate('detail.adjustedPrices')}
        </AppText>
      </View>
    </Section>
  );
}

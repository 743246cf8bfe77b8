import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Section } from '@/src/components';
import type { Analysis } from '@/src/domain';
import { describeDrawdown, formatPrice, formatYearMonth, useTranslator } from '@/src/i18n';
import { getChangeColor } from '@/src/theme';

interface DrawdownSectionProps {
  analysis: Analysis;
  /** A date in the first month of the history in which the peak was found. */
  historyStartDate: string;
}

export function DrawdownSection({ analysis, historyStartDate }: DrawdownSectionProps): ReactNode {
  const translator = useTranslator();
  const { language, translate } = translator;
  const { drawdownPct, peak } = analysis;
  return (
    <Section title={translate('detail.humanIndicator')}>
      <View gap="xs">
        <AppText variant="title" weight="bold" color={getChangeColor(-drawdownPct)}>
          {describeDrawdown(drawdownPct, 'detail', translator)}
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

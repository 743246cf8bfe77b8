import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Notice } from '@/src/components';
import { formatDate, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

export function OfflineBanner(): ReactNode {
  const { language, translate } = useTranslator();
  const cacheDate = useAppStore((state) => (state.isOffline ? state.latestTradingDay : null));
  if (!cacheDate) return null;
  return (
    <View paddingHorizontal="lg" paddingBottom="sm">
      <Notice
        icon="cloud-offline-outline"
        text={translate('quote.offline', { date: formatDate(cacheDate, language) })}
      />
    </View>
  );
}

import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, ErrorState, ProgressBar } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { BrandedScreen } from './BrandedScreen';

/** Shows the progress of a refresh that has no cache to show instead, or offers to retry it. */
export function LaunchScreen(): ReactNode {
  const { translate } = useTranslator();
  const progress = useAppStore((state) => state.refreshProgress);
  const hasFailed = useAppStore((state) => state.refreshFailure !== null);
  const refreshData = useAppStore((state) => state.refreshData);
  return (
    <BrandedScreen>
      {progress === null && hasFailed ? (
        <ErrorState onRetry={refreshData} />
      ) : (
        <View paddingHorizontal={48} paddingVertical="lg" gap="md">
          <ProgressBar label={translate('launch.refreshing')} progress={progress ?? 0} />
          <AppText color="secondaryText" textAlign="center">
            {translate('launch.refreshing')}
          </AppText>
        </View>
      )}
    </BrandedScreen>
  );
}

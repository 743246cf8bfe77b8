import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, IconButton, ProgressBar, Row } from '@/src/components';
import { ListQuoteTime, OfflineBanner } from '@/src/features/stocks';
import { BalanceButton } from '@/src/features/wallet';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

const PROGRESS_BAR_HEIGHT = 2;

function RefreshProgress(): ReactNode {
  const { translate } = useTranslator();
  const progress = useAppStore((state) => state.refreshProgress);
  return (
    <View height={PROGRESS_BAR_HEIGHT}>
      {progress !== null && (
        <ProgressBar
          label={translate('launch.refreshing')}
          progress={progress}
          height={PROGRESS_BAR_HEIGHT}
        />
      )}
    </View>
  );
}

export function HomeHeader({ title, codes }: { title: string; codes: string[] }): ReactNode {
  const { translate } = useTranslator();
  return (
    <>
      <Row paddingTop="sm" paddingLeft="lg" paddingRight="xs">
        <AppText
          role="heading"
          variant="heading"
          weight="bold"
          flex={1}
          isSingleLine
          allowFontScaling={false}
        >
          {title}
        </AppText>
        <IconButton
          icon="search-outline"
          label={translate('search.title')}
          onPress={() => router.navigate('/search')}
        />
        <IconButton
          icon="grid-outline"
          label={translate('heatmap.title')}
          onPress={() => router.navigate('/heatmap')}
        />
        <BalanceButton />
        <IconButton
          icon="settings-outline"
          label={translate('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </Row>
      <View paddingHorizontal="lg" paddingBottom="xs" gap="xs">
        <ListQuoteTime codes={codes} />
        <RefreshProgress />
      </View>
      <OfflineBanner />
    </>
  );
}

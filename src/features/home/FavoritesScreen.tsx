import { View } from '@tamagui/core';
import { sort } from 'd3-array';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Button, Card, EmptyState, Screen } from '@/src/components';
import { AdBanner } from '@/src/features/ads';
import { AlertBanner } from '@/src/features/alerts';
import { StockList } from '@/src/features/stocks';
import { FeatureEntry } from '@/src/features/wallet';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { HomeHeader } from './HomeHeader';

function FavoritesHeader(): ReactNode {
  return (
    <>
      <AlertBanner />
      <Card marginHorizontal="lg" marginBottom="sm" paddingVertical="xs">
        <FeatureEntry feature="AI" href="/ai-analysis" />
      </Card>
    </>
  );
}

function FavoritesFooter(): ReactNode {
  return (
    <View padding="lg">
      <AdBanner />
    </View>
  );
}

function EmptyFavorites(): ReactNode {
  const { translate } = useTranslator();
  return (
    <EmptyState
      title={translate('home.emptyFavoritesTitle')}
      body={translate('home.emptyFavoritesBody')}
    >
      <Button
        icon="search-outline"
        label={translate('home.findStock')}
        onPress={() => router.navigate('/search')}
      />
    </EmptyState>
  );
}

export function FavoritesScreen(): ReactNode {
  const { translate } = useTranslator();
  const watchlist = useAppStore((state) => state.watchlist);
  const codes = useMemo(
    () => sort(watchlist, (item) => item.sortIndex).map((item) => item.code),
    [watchlist],
  );
  return (
    <Screen hasTabBar>
      <HomeHeader title={translate('home.tab.favorites')} codes={codes} />
      <StockList
        codes={codes}
        ListHeaderComponent={codes.length > 0 ? FavoritesHeader : null}
        ListFooterComponent={codes.length > 0 ? FavoritesFooter : null}
        ListEmptyComponent={EmptyFavorites}
      />
    </Screen>
  );
}

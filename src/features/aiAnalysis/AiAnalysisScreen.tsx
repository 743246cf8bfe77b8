import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText, Button, EmptyState, Screen, ScreenHeader } from '@/src/components';
import { DisclaimerFooter, ListQuoteTime, OfflineBanner } from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { groupFavorites } from './groupFavorites';
import { GroupedStockRow, GroupHeader } from './GroupRows';

export function AiAnalysisScreen(): ReactNode {
  const { translate } = useTranslator();
  const codes = useAppStore(useShallow((state) => state.watchlist.map((item) => item.code)));
  const badgeSources = useAppStore(
    useShallow(({ stocksByCode, badgesByCode, failedCodes, isOffline }) => ({
      stocksByCode,
      badgesByCode,
      failedCodes,
      isOffline,
    })),
  );
  const groups = codes.length > 0 ? groupFavorites(codes, badgeSources) : [];

  return (
    <Screen>
      <ScreenHeader title={translate('feature.name.AI')} />
      <OfflineBanner />
      <FlashList
        data={groups.flatMap((group) => [group, ...group.codes])}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? <GroupedStockRow code={item} /> : <GroupHeader {...item} />
        }
        ListHeaderComponent={
          codes.length > 0 ? (
            <View paddingHorizontal="lg" paddingBottom="xs">
              <AppText>{translate('grouping.method')}</AppText>
              <ListQuoteTime codes={codes} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            title={translate('grouping.emptyTitle')}
            body={translate('grouping.emptyBody')}
          >
            <Button
              icon="search-outline"
              label={translate('home.findStock')}
              onPress={() => router.navigate('/search')}
            />
          </EmptyState>
        }
        ListFooterComponent={
          <View padding="lg">
            <DisclaimerFooter />
          </View>
        }
      />
    </Screen>
  );
}

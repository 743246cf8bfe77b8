import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ViewToken,
} from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useAppStore } from '@/src/store';
import { useColors } from '@/src/theme';
import { openStock } from './navigation';
import { StockRow } from './StockRow';

/** From the first visible row: a screenful, and the rows that scrolling reveals next. */
const FETCHED_ROW_COUNT = 20;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
const SCROLL_ANCHORING = { disabled: true };

interface StockListProps extends Pick<
  FlashListProps<string>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  codes: string[];
  /** The list scrolls to the top whenever this changes. */
  scrollResetKey?: string;
  onOpen?(code: string): void;
}

/** A virtualized list of stock rows that fetches the badges of the rows in view. */
export function StockList({
  codes,
  scrollResetKey,
  onOpen = openStock,
  ...listProps
}: StockListProps): ReactNode {
  const colors = useColors();
  const refreshData = useAppStore((state) => state.refreshData);
  const setVisibleCodes = useAppStore((state) => state.setVisibleCodes);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const list = useRef<FlashListRef<string>>(null);

  useEffect(() => list.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  useFocusEffect(
    useCallback(() => {
      setVisibleCodes(codes.slice(firstVisibleIndex, firstVisibleIndex + FETCHED_ROW_COUNT));
    }, [codes, firstVisibleIndex, setVisibleCodes]),
  );

  const updateFirstVisibleIndex = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<string>[] }) =>
      setFirstVisibleIndex(viewableItems[0]?.index ?? 0),
    [],
  );
  const renderRow = useCallback(
    ({ item }: { item: string }) => <StockRow code={item} onOpen={onOpen} />,
    [onOpen],
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={list}
      data={codes}
      keyExtractor={String}
      renderItem={renderRow}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateFirstVisibleIndex}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      {...listProps}
    />
  );
}

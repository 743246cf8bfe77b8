import { View } from '@tamagui/core';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  AppText,
  EmptyState,
  Row,
  Screen,
  ScreenHeader,
  Section,
  Touchable,
} from '@/src/components';
import {
  ListQuoteTime,
  OfflineBanner,
  openStock,
  StockList,
  StockListSkeleton,
} from '@/src/features/stocks';
import { useReportSaveResult } from '@/src/hooks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { SearchField } from './SearchField';
import { useStockSearch } from './useStockSearch';

function RecentSearchesHeader(): ReactNode {
  const { translate } = useTranslator();
  const reportSaveResult = useReportSaveResult();
  const clearRecentSearches = useAppStore((state) => state.clearRecentSearches);
  return (
    <Row justifyContent="space-between">
      <Section title={translate('search.recent')} />
      <Touchable
        label={translate('search.clearRecent')}
        onPress={() => clearRecentSearches().then(reportSaveResult)}
        borderRadius="field"
      >
        <AppText color="secondaryText">{translate('search.clearRecent')}</AppText>
      </Touchable>
    </Row>
  );
}

export function SearchScreen(): ReactNode {
  const { translate } = useTranslator();
  const [text, setText] = useState('');
  const query = text.trim();
  const matchingCodes = useStockSearch(query);
  const recentCodes = useAppStore((state) => state.recentSearchCodes);
  const addRecentSearch = useAppStore((state) => state.addRecentSearch);
  const codes = query === '' ? recentCodes : matchingCodes;
  const emptyTopic = query === '' ? 'hint' : 'noMatch';

  const openResult = useCallback(
    (code: string) => {
      Keyboard.dismiss();
      void addRecentSearch(code);
      openStock(code);
    },
    [addRecentSearch],
  );

  return (
    <Screen>
      <ScreenHeader>
        <SearchField hasText={text !== ''} onChangeText={setText} />
      </ScreenHeader>
      <OfflineBanner />
      {codes === null ? (
        <StockListSkeleton />
      ) : (
        <StockList
          codes={codes}
          scrollResetKey={query}
          onOpen={openResult}
          ListHeaderComponent={
            <View paddingHorizontal="lg" paddingVertical="xs">
              {query === '' && codes.length > 0 && <RecentSearchesHeader />}
              <ListQuoteTime codes={codes} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              title={translate(`search.${emptyTopic}Title`)}
              body={translate(`search.${emptyTopic}Body`)}
            />
          }
        />
      )}
    </Screen>
  );
}

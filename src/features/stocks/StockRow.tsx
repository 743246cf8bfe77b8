import { View } from '@tamagui/core';
import { memo, type ReactNode } from 'react';
import { AppText, ChangeText, describeBadge, Row, StageBadge, Touchable } from '@/src/components';
import { describeChange, formatPrice, UNKNOWN_VALUE, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { useIsLargeText } from '@/src/theme';
import { FavoriteButton } from './FavoriteButton';
import {
  formatRowCaption,
  selectBadgeState,
  selectLaggingDate,
  selectStockName,
} from './stockRowViewModel';

interface StockRowProps {
  code: string;
  onOpen(code: string): void;
}

/** Subscribes to its own stock alone, so that a new badge renders one row. */
export const StockRow = memo(function StockRow({ code, onOpen }: StockRowProps): ReactNode {
  const translator = useTranslator();
  const isLargeText = useIsLargeText();
  const stock = useAppStore((state) => state.stocksByCode[code]);
  const name = useAppStore((state) => selectStockName(state, code));
  const badgeState = useAppStore((state) => selectBadgeState(state, code));
  const laggingDate = useAppStore((state) => selectLaggingDate(state, code));
  const latestTradingDay = useAppStore((state) => state.latestTradingDay);

  const caption = formatRowCaption({ code, stock, laggingDate, latestTradingDay }, translator);
  const price = stock?.quote ? formatPrice(stock.quote.close, translator.language) : null;
  const changePct = stock?.quote?.changePct ?? null;
  const spokenChange = changePct === null ? null : describeChange(changePct, translator);
  const labelParts = [name, describeBadge(badgeState, translator), price, spokenChange, caption];
  const englishName = translator.language !== 'ko' && Boolean(stock?.nameEn) && (
    <AppText variant="caption" color="secondaryText" isSingleLine>
      {stock?.nameEn}
    </AppText>
  );

  return (
    <Row marginHorizontal="sm" marginRight="xs">
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(code)}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="md"
        padding="sm"
        paddingRight={0}
        borderRadius="card"
      >
        <StageBadge state={badgeState} />
        <View flex={1}>
          <View flexDirection={isLargeText ? 'column' : 'row'} columnGap="sm">
            <View flexGrow={1} flexShrink={1}>
              <AppText weight="semibold">{name}</AppText>
              {isLargeText && englishName}
              <AppText variant="caption" color="secondaryText">
                {caption}
              </AppText>
            </View>
            <View alignItems={isLargeText ? 'flex-start' : 'flex-end'}>
              <AppText weight="bold">{price ?? UNKNOWN_VALUE}</AppText>
              {changePct !== null && <ChangeText variant="caption" percent={changePct} />}
            </View>
          </View>
          {!isLargeText && englishName}
        </View>
      </Touchable>
      <FavoriteButton code={code} name={name} />
    </Row>
  );
});

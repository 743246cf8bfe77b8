import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText, Icon, Row, Touchable } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, useColors } from '@/src/theme';
import type { CandleHistory } from './useCandleHistory';

const PANEL_STYLE = { gap: 'sm', padding: 'md', borderRadius: 'field' } as const;
const TEXT_STYLE = {
  variant: 'caption',
  flexShrink: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
} as const;

/** Lies over the chart, so that the chart keeps its size. */
export function HistoryStatus({ history }: { history: CandleHistory }): ReactNode {
  const { translate } = useTranslator();
  const colors = useColors();
  if (!history.isLoading && !history.hasFailed) return null;
  const loadingText = translate('chart.loadingHistory');
  const failureText = `${translate('chart.historyFailed')} · ${translate('common.retry')}`;
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      position="absolute"
      top="xl"
      left={0}
      right="lg"
      alignItems="flex-start"
    >
      {history.isLoading ? (
        <Row
          {...PANEL_STYLE}
          accessible
          role="progressbar"
          aria-label={loadingText}
          pointerEvents="none"
          backgroundColor="raised"
        >
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
          <AppText {...TEXT_STYLE}>{loadingText}</AppText>
        </Row>
      ) : (
        <Touchable
          {...PANEL_STYLE}
          label={failureText}
          onPress={history.retryRequest}
          color="warningSurface"
          flexDirection="row"
          alignItems="center"
        >
          <Icon name="refresh" size={18} color="warning" />
          <AppText {...TEXT_STYLE} weight="semibold" color="warning">
            {failureText}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

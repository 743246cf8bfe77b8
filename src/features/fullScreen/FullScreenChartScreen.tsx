import { View } from '@tamagui/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  AppText,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  TimeframeSwitcher,
} from '@/src/components';
import type { Analysis, IndicatorId } from '@/src/domain';
import {
  AnalysisPlaceholder,
  OfflineBanner,
  selectStockName,
  useStockAnalysis,
} from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { parseChartParams, type ChartSelection } from './chartParams';
import { IndicatorPicker } from './IndicatorPicker';
import { InteractiveChart } from './InteractiveChart';
import { SPLIT_PERCENT } from './paneLayout';
import type { PaneArrangement } from './PaneStack';

const LANDSCAPE_CONTROLS_WIDTH = 360;

/** Names the chosen indicators that have too few candles for a vote. */
function InsufficientHistoryNote({
  analysis,
  timeframe,
  indicatorIds,
}: ChartSelection & { analysis: Analysis }): ReactNode {
  const { translate } = useTranslator();
  const names = indicatorIds
    .filter(
      (id) =>
        !analysis.votes.some((vote) => vote.indicatorId === id && vote.timeframe === timeframe),
    )
    .map((id) => translate(`indicator.name.${id}`));
  if (names.length === 0) return null;
  return (
    <AppText
      variant="micro"
      color="warning"
      numberOfLines={2}
      paddingHorizontal="lg"
      paddingBottom="xs"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {translate('stage.status.insufficient')}: {names.join(', ')}
    </AppText>
  );
}

export function FullScreenChartScreen({ code }: { code: string }): ReactNode {
  const { translate } = useTranslator();
  const name = useAppStore((state) => selectStockName(state, code));
  const result = useStockAnalysis(code);
  const { width, height } = useWindowDimensions();
  const [selection, setSelection] = useState(parseChartParams(useLocalSearchParams()));
  const [arrangement, setArrangement] = useState<PaneArrangement>({
    splitPercent: SPLIT_PERCENT.initial,
    maximizedPaneId: null,
  });
  const isLandscape = width > height;

  function restorePanes(): void {
    setArrangement({ ...arrangement, maximizedPaneId: null });
  }

  function selectIndicators(indicatorIds: IndicatorId[]): void {
    setSelection({ ...selection, indicatorIds });
    restorePanes();
  }

  const controls = result.status === 'ready' && (
    <Row gap="sm">
      <View flex={1}>
        <TimeframeSwitcher
          value={selection.timeframe}
          onChange={(timeframe) => setSelection({ ...selection, timeframe })}
        />
      </View>
      <IndicatorPicker indicatorIds={selection.indicatorIds} onChange={selectIndicators} />
    </Row>
  );

  return (
    <Screen>
      {/* On iOS, swipe-back would take over a pan to the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={name}>
        {arrangement.maximizedPaneId && (
          <IconButton
            icon="contract-outline"
            label={translate('chart.action.restore')}
            onPress={restorePanes}
          />
        )}
        {isLandscape && (
          <View width={LANDSCAPE_CONTROLS_WIDTH} paddingRight="sm">
            {controls}
          </View>
        )}
      </ScreenHeader>
      <OfflineBanner />
      {result.status === 'ready' ? (
        <>
          <InsufficientHistoryNote analysis={result.analysis} {...selection} />
          <InteractiveChart
            key={selection.timeframe}
            code={code}
            candleSet={result.candleSet}
            arrangement={arrangement}
            onArrange={setArrangement}
            {...selection}
          />
          {!isLandscape && (
            <View paddingHorizontal="lg" paddingBottom="sm" paddingTop="xs" gap="sm">
              {controls}
              <AppText
                variant="micro"
                color="secondaryText"
                textAlign="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {translate('chart.gestureHint')}
              </AppText>
            </View>
          )}
        </>
      ) : (
        <AnalysisPlaceholder result={result} />
      )}
    </Screen>
  );
}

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
import { useLayoutSize } from '@/src/components/chart';
import type { IndicatorId } from '@/src/domain';
import {
  AnalysisPlaceholder,
  OfflineBanner,
  selectStockName,
  useStockAnalysis,
} from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { parseChartParams } from './chartParams';
import { IndicatorPicker } from './IndicatorPicker';
import { InteractiveChart } from './InteractiveChart';
import { SPLIT_PERCENT } from './paneLayout';
import type { PaneArrangement } from './PaneStack';
import { VoteNotes } from './VoteNotes';

const LANDSCAPE_CONTROLS_WIDTH = 360;

export function FullScreenChartScreen({ code }: { code: string }): ReactNode {
  const { translate } = useTranslator();
  const name = useAppStore((state) => selectStockName(state, code));
  const result = useStockAnalysis(code);
  const { width, height } = useWindowDimensions();
  const { onLayout, ...chartSize } = useLayoutSize();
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
          <VoteNotes analysis={result.analysis} {...selection} />
          <View testID="chart-area" flex={1} marginLeft="lg" overflow="hidden" onLayout={onLayout}>
            <InteractiveChart
              key={selection.timeframe}
              code={code}
              candleSet={result.candleSet}
              arrangement={arrangement}
              onArrange={setArrangement}
              {...selection}
              {...chartSize}
            />
          </View>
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

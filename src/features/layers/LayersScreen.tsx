import { View } from '@tamagui/core';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Screen, ScreenContent, ScreenHeader } from '@/src/components';
import {
  AnalysisPlaceholder,
  OfflineBanner,
  selectStockName,
  useStockAnalysis,
} from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { ConflictLegend } from './ConflictLegend';
import { LayerScene } from './LayerScene';

export function LayersScreen({ code }: { code: string }): ReactNode {
  const { translate } = useTranslator();
  const name = useAppStore((state) => selectStockName(state, code));
  const result = useStockAnalysis(code);
  return (
    <Screen>
      {/* On iOS, swipe-back would take over a drag to the right. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader title={`${name} · ${translate('feature.name.3D')}`} />
      <OfflineBanner />
      {result.status === 'ready' ? (
        <>
          <View height="54%">
            <LayerScene analysis={result.analysis} candleSet={result.candleSet} />
          </View>
          <AppText
            variant="micro"
            color="secondaryText"
            textAlign="center"
            padding="sm"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {translate('chart.layers.gestureHint')}
          </AppText>
          <ScreenContent>
            <ConflictLegend analysis={result.analysis} />
          </ScreenContent>
        </>
      ) : (
        <AnalysisPlaceholder result={result} />
      )}
    </Screen>
  );
}

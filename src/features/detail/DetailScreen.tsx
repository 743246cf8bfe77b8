import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen, ScreenHeader } from '@/src/components';
import {
  AnalysisPlaceholder,
  FavoriteButton,
  OfflineBanner,
  selectStockName,
  useStockAnalysis,
} from '@/src/features/stocks';
import { Subtitles, useVoicePlayer, VoiceButton } from '@/src/features/voice';
import { useAppStore } from '@/src/store';
import { DetailContent } from './DetailContent';
import { StockPrice } from './StockSummary';

export function DetailScreen({ code }: { code: string }): ReactNode {
  const stock = useAppStore((state) => state.stocksByCode[code]);
  const name = useAppStore((state) => selectStockName(state, code));
  const result = useStockAnalysis(code);
  const voicePlayer = useVoicePlayer();
  return (
    <Screen>
      <ScreenHeader title={name}>
        {result.status === 'ready' && (
          <VoiceButton player={voicePlayer} stockName={name} analysis={result.analysis} />
        )}
        {stock && <FavoriteButton code={code} name={name} />}
      </ScreenHeader>
      <OfflineBanner />
      {result.status === 'ready' ? (
        <DetailContent stock={stock} analysis={result.analysis} candleSet={result.candleSet} />
      ) : (
        <ScrollView>
          <View paddingHorizontal="lg" paddingTop="xs">
            {stock && <StockPrice stock={stock} />}
          </View>
          <AnalysisPlaceholder result={result} />
        </ScrollView>
      )}
      <Subtitles playback={voicePlayer.playback} />
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Chip, EmptyState, Notice } from '@/src/components';
import { STAGES, type Stage } from '@/src/domain';
import { formatDate, useTranslator } from '@/src/i18n';
import { SPACE } from '@/src/theme';
import { ReturnsSummary } from './ReturnsSummary';
import { SignalRow } from './SignalRow';
import type { SignalHistory } from './useSignalHistory';

function CoveredPeriod({ dailyCandles, isFromCache }: SignalHistory): ReactNode {
  const { language, translate } = useTranslator();
  if (dailyCandles.length === 0) return null;
  const period = translate('signals.period', {
    startDate: formatDate(dailyCandles[0].date, language),
    endDate: formatDate(dailyCandles[dailyCandles.length - 1].date, language),
  });
  return isFromCache ? (
    <Notice icon="cloud-offline-outline" text={translate('signals.cachedPeriod', { period })} />
  ) : (
    <AppText variant="caption" color="secondaryText">
      {period}
    </AppText>
  );
}

export function SignalList({ history }: { history: SignalHistory }): ReactNode {
  const { translate } = useTranslator();
  const [stageFilter, setStageFilter] = useState<Stage | null>(null);
  const events = useMemo(
    () => history.events.filter((event) => !stageFilter || event.toStage === stageFilter).reverse(),
    [history, stageFilter],
  );
  return (
    <>
      <View role="radiogroup" aria-label={translate('signals.filterLabel')} paddingBottom="sm">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: SPACE.lg, gap: SPACE.sm }}
        >
          {[null, ...STAGES].map((stage) => (
            <Chip
              key={stage ?? 'all'}
              role="radio"
              label={translate(stage ? `stage.name.${stage}` : 'signals.all')}
              isSelected={stage === stageFilter}
              onPress={() => setStageFilter(stage)}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        key={stageFilter}
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <SignalRow event={item} />}
        ListHeaderComponent={
          <View padding="lg" paddingTop="xs" gap="sm">
            <CoveredPeriod {...history} />
            <ReturnsSummary
              stage={stageFilter}
              events={events}
              dailyCandles={history.dailyCandles}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            title={translate('signals.emptyTitle')}
            body={translate('signals.emptyBody')}
          />
        }
      />
    </>
  );
}

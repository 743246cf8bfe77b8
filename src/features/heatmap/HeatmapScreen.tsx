import { View } from '@tamagui/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SectorsResponse } from '@/src/api/wire';
import {
  AppText,
  ErrorState,
  Screen,
  ScreenContent,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
} from '@/src/components';
import type { SectorSummary } from '@/src/domain';
import { OfflineBanner, QuoteTime } from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useApiClient } from '@/src/store';
import { SPACE } from '@/src/theme';
import { HeatmapLegend } from './HeatmapLegend';
import { HEATMAP_METRICS, type HeatmapMetric } from './heatmapViewModel';
import { SectorListSheet } from './SectorListSheet';
import { Treemap } from './Treemap';

const TREEMAP_HEIGHT_RATIO = 0.9;

function Heatmap({ asOf, sectors }: SectorsResponse): ReactNode {
  const { translate } = useTranslator();
  const { width, height } = useWindowDimensions();
  const [metric, setMetric] = useState<HeatmapMetric>('change');
  const [listedSectors, setListedSectors] = useState<SectorSummary[] | null>(null);

  function openSector({ sector }: SectorSummary): void {
    setListedSectors(null);
    router.navigate({ pathname: '/sector', params: { name: sector } });
  }

  return (
    <ScreenContent>
      <View gap="sm">
        <SegmentedControl
          label={translate('heatmap.metricLabel')}
          options={HEATMAP_METRICS}
          value={metric}
          getOptionLabel={(option) => translate(`heatmap.metric.${option}`)}
          onChange={setMetric}
        />
        {asOf && <QuoteTime quote={asOf} />}
        <HeatmapLegend metric={metric} />
        <Treemap
          sectors={sectors}
          metric={metric}
          size={{ width: width - 2 * SPACE.lg, height: Math.round(height * TREEMAP_HEIGHT_RATIO) }}
          onPressTile={(group) =>
            group.length === 1 ? openSector(group[0]) : setListedSectors(group)
          }
        />
        <AppText variant="caption" color="secondaryText">
          {translate('heatmap.sizeLegend')}
        </AppText>
      </View>
      {listedSectors && (
        <SectorListSheet
          sectors={listedSectors}
          metric={metric}
          onPressSector={openSector}
          onClose={() => setListedSectors(null)}
        />
      )}
    </ScreenContent>
  );
}

function HeatmapLoader(): ReactNode {
  const { translate } = useTranslator();
  const apiClient = useApiClient();
  const { data, isError, refetch } = useQuery({
    queryKey: ['sectors'],
    queryFn: ({ signal }) => apiClient.fetchSectors(signal),
    staleTime: 0,
    gcTime: Infinity,
  });
  if (!data) return isError ? <ErrorState onRetry={refetch} /> : <Skeleton heights={[48, 400]} />;
  if (data.sectors.length === 0) {
    return (
      <ErrorState
        title={translate('heatmap.emptyTitle')}
        body={translate('heatmap.emptyBody')}
        onRetry={refetch}
      />
    );
  }
  return <Heatmap {...data} />;
}

export function HeatmapScreen(): ReactNode {
  const { translate } = useTranslator();
  return (
    <Screen>
      <ScreenHeader title={translate('heatmap.title')} />
      <OfflineBanner />
      <HeatmapLoader />
    </Screen>
  );
}

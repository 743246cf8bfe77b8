import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, BottomSheet, MenuRow } from '@/src/components';
import type { SectorSummary } from '@/src/domain';
import { getSectorName, useTranslator } from '@/src/i18n';
import { getMetricValue, type HeatmapMetric } from './heatmapViewModel';

interface SectorListSheetProps {
  sectors: SectorSummary[];
  metric: HeatmapMetric;
  onPressSector(sector: SectorSummary): void;
  onClose(): void;
}

export function SectorListSheet({
  sectors,
  metric,
  onPressSector,
  onClose,
}: SectorListSheetProps): ReactNode {
  const translator = useTranslator();
  const { language, translate } = translator;
  return (
    <BottomSheet title={translate('heatmap.otherSectors')} onClose={onClose}>
      <View>
        {sectors.map((sector) => {
          const name = getSectorName(sector.sector, language);
          const { text, spokenText, colors } = getMetricValue(sector, metric, translator);
          return (
            <MenuRow
              key={sector.sector}
              title={name}
              description={translate('heatmap.stockCount', { stockCount: sector.stockCount })}
              label={`${name}, ${spokenText}`}
              onPress={() => onPressSector(sector)}
            >
              <View minWidth={72} padding={6} borderRadius="chip" backgroundColor={colors.surface}>
                <AppText weight="bold" color={colors.text} textAlign="center">
                  {text}
                </AppText>
              </View>
            </MenuRow>
          );
        })}
      </View>
    </BottomSheet>
  );
}

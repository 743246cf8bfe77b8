import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Row } from '@/src/components';
import { STAGES } from '@/src/domain';
import { formatSignedNumber, useTranslator } from '@/src/i18n';
import { STAGE_COLORS } from '@/src/theme';
import { CHANGE_BOUNDARIES, type HeatmapMetric } from './heatmapViewModel';

/** A stage's word stands under its colour; a percent stands between the two colours it separates. */
export function HeatmapLegend({ metric }: { metric: HeatmapMetric }): ReactNode {
  const { translate } = useTranslator();
  const labels =
    metric === 'score'
      ? STAGES.map((stage) => translate(`stage.badge.${stage}`))
      : CHANGE_BOUNDARIES.map((percent) => `${formatSignedNumber(percent)}%`);
  return (
    <View aria-hidden gap="xs">
      <Row gap={2}>
        {STAGES.map((stage) => (
          <View
            key={stage}
            flex={1}
            height={8}
            borderRadius="pill"
            backgroundColor={STAGE_COLORS[stage].surface}
          />
        ))}
      </Row>
      <Row justifyContent="center" alignItems="flex-start">
        {labels.map((label) => (
          <AppText
            key={label}
            variant="micro"
            color="secondaryText"
            width={`${100 / STAGES.length}%`}
            textAlign="center"
            allowFontScaling={false}
          >
            {label}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

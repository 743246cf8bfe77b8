import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, BottomSheet, Row, StageFace } from '@/src/components';
import { STAGE_BOUNDARIES, STAGES } from '@/src/domain';
import { formatSignedNumber, useTranslator } from '@/src/i18n';

export function ScoreSheet({ onClose }: { onClose(): void }): ReactNode {
  const { translate } = useTranslator();
  return (
    <BottomSheet title={translate('detail.scoreHelp.title')} onClose={onClose}>
      <AppText>{translate('detail.scoreHelp.votes')}</AppText>
      <AppText>{translate('detail.scoreHelp.weights')}</AppText>
      <View gap="sm" padding="md" borderRadius="field" backgroundColor="canvas">
        {STAGES.map((stage, index) => (
          <Row key={stage} accessible gap="sm">
            <StageFace stage={stage} size={18} />
            <AppText weight="semibold" flex={1}>
              {translate(`stage.name.${stage}`)}
            </AppText>
            <AppText color="secondaryText">
              {translate('detail.scoreHelp.range', {
                minScore: formatSignedNumber(STAGE_BOUNDARIES[index], 1),
                maxScore: formatSignedNumber(STAGE_BOUNDARIES[index + 1], 1),
              })}
            </AppText>
          </Row>
        ))}
      </View>
      <AppText color="secondaryText">{translate('detail.scoreHelp.limit')}</AppText>
    </BottomSheet>
  );
}

import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { AppText, Card, Icon, Row, StageFace, Touchable } from '@/src/components';
import { getStage } from '@/src/domain';
import { formatScore, useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, STAGE_COLORS, useIsLargeText } from '@/src/theme';
import { ScoreScale } from './ScoreScale';
import { ScoreSheet } from './ScoreSheet';

/** The large badge, with the combined `score` on the six-band scale. */
export function StageCard({ score }: { score: number }): ReactNode {
  const { translate } = useTranslator();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textAlign = isLargeText ? 'center' : 'left';
  const stage = getStage(score);
  const scoreText = translate('detail.score', { score: formatScore(score) });
  return (
    <Card gap={0} paddingBottom="xs">
      <View
        flexDirection={isLargeText ? 'column' : 'row'}
        alignItems="center"
        columnGap="lg"
        rowGap="sm"
        marginBottom="xl"
      >
        <View
          width={88}
          height={88}
          alignItems="center"
          justifyContent="center"
          borderRadius="sheet"
          backgroundColor={STAGE_COLORS[stage].surface}
        >
          <StageFace stage={stage} size={52} />
        </View>
        <View flexShrink={1} gap={2}>
          <AppText
            role="heading"
            variant="hero"
            weight="bold"
            textAlign={textAlign}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {translate(`stage.name.${stage}`)}
          </AppText>
          <AppText color="secondaryText" textAlign={textAlign}>
            {translate(`stage.summary.${stage}`)}
          </AppText>
        </View>
      </View>
      <ScoreScale score={score} />
      <Touchable
        label={`${scoreText}, ${translate('detail.scoreHelp.title')}`}
        onPress={() => setIsSheetOpen(true)}
        borderRadius="field"
      >
        <Row justifyContent="center" gap="xs">
          <AppText weight="semibold">{scoreText}</AppText>
          <Icon name="help-circle-outline" size={18} color="secondaryText" />
        </Row>
      </Touchable>
      {isSheetOpen && <ScoreSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

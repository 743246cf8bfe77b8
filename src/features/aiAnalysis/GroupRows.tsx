import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, describeBadge, isStage, Row, StageFace, Touchable } from '@/src/components';
import { openStock, RationaleLine, selectBadgeState, selectStockName } from '@/src/features/stocks';
import { describeVote, formatScore, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { GREY_COLORS, STAGE_COLORS } from '@/src/theme';
import type { StageGroup } from './groupFavorites';

export function GroupHeader({ stage, codes }: StageGroup): ReactNode {
  const { translate } = useTranslator();
  const colors = stage ? STAGE_COLORS[stage] : GREY_COLORS;
  return (
    <View paddingHorizontal="lg" paddingTop="sm">
      <Row
        gap="sm"
        paddingHorizontal="md"
        paddingVertical="sm"
        borderRadius="field"
        backgroundColor={colors.surface}
      >
        {stage && <StageFace stage={stage} size={22} />}
        <AppText role="heading" weight="bold" color={colors.text} flex={1}>
          {translate(stage ? `stage.name.${stage}` : 'grouping.withoutStage')}
        </AppText>
        <AppText weight="semibold" color={colors.text}>
          {codes.length > 0 ? codes.length : translate('grouping.none')}
        </AppText>
      </Row>
    </View>
  );
}

export function GroupedStockRow({ code }: { code: string }): ReactNode {
  const translator = useTranslator();
  const name = useAppStore((state) => selectStockName(state, code));
  const badgeState = useAppStore((state) => selectBadgeState(state, code));
  const badge = useAppStore((state) =>
    isStage(badgeState) ? state.badgesByCode[code] : undefined,
  );
  const { combined = null, topReason = null } = badge ?? {};
  const status = combined === null ? describeBadge(badgeState, translator) : formatScore(combined);
  const labelParts = [name, status, topReason && describeVote(topReason, translator).meaning];
  return (
    <View paddingHorizontal="lg">
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openStock(code)}
        padding="md"
        gap={2}
        borderRadius="field"
      >
        <Row gap="sm">
          <AppText variant="section" weight="semibold" flex={1}>
            {name}
          </AppText>
          <AppText
            weight="bold"
            color={combined === null ? 'secondaryText' : 'text'}
            maxWidth="50%"
          >
            {status}
          </AppText>
        </Row>
        {topReason && <RationaleLine vote={topReason} />}
      </Touchable>
    </View>
  );
}

import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import type { Stage } from '@/src/domain';
import { UNKNOWN_VALUE, useTranslator, type Translator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, GREY_COLORS, STAGE_COLORS, useIsLargeText } from '@/src/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StageFace } from './StageFace';

const BADGE_WIDTH = 64;

/** A stage, or the reason why a stock shows none. */
export type BadgeState = Stage | 'loading' | 'insufficient' | 'failed' | 'delisted';

export function isStage(state: BadgeState): state is Stage {
  return state in STAGE_COLORS;
}

export function describeBadge(state: BadgeState, { translate }: Translator): string {
  return translate(isStage(state) ? `stage.name.${state}` : `stage.status.${state}`);
}

function BadgeSymbol({ state }: { state: Exclude<BadgeState, 'loading'> }): ReactNode {
  switch (state) {
    case 'insufficient':
      return <AppText color="secondaryText">{UNKNOWN_VALUE}</AppText>;
    case 'failed':
      return <Icon name="cloud-offline-outline" color="secondaryText" />;
    case 'delisted':
      return <Icon name="ban-outline" color="warning" />;
    default:
      return <StageFace stage={state} size={24} />;
  }
}

export function StageBadge({ state }: { state: BadgeState }): ReactNode {
  const { translate } = useTranslator();
  const colors = isStage(state) ? STAGE_COLORS[state] : GREY_COLORS;
  const isOutlined = state === 'insufficient' || state === 'delisted';
  return (
    <View
      width={BADGE_WIDTH * (useIsLargeText() ? COMPACT_FONT_SCALE_LIMIT : 1)}
      minHeight={56}
      paddingVertical="xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="field"
      borderWidth={isOutlined ? 1 : 0}
      borderColor="hairline"
      backgroundColor={isOutlined ? undefined : colors.surface}
    >
      {state !== 'loading' && (
        <>
          <BadgeSymbol state={state} />
          <AppText
            variant="micro"
            weight="bold"
            color={colors.text}
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {translate(`stage.badge.${state}`)}
          </AppText>
        </>
      )}
    </View>
  );
}

import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText } from '@/src/components';
import type { Vote } from '@/src/domain';
import { formatSignedNumber, UNKNOWN_VALUE } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT, getVoteColors } from '@/src/theme';

/** One vote, or a dash without `vote`. */
export function VoteMark({ vote }: { vote: Vote | undefined }): ReactNode {
  const colors = getVoteColors(vote);
  return (
    <View
      width={36}
      paddingVertical={5}
      alignItems="center"
      borderRadius="chip"
      backgroundColor={vote === undefined ? undefined : colors.surface}
    >
      <AppText
        variant="caption"
        weight="bold"
        color={colors.text}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {vote === undefined ? UNKNOWN_VALUE : formatSignedNumber(vote)}
      </AppText>
    </View>
  );
}

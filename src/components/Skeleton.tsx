import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslator } from '@/src/i18n';

/** Grey blocks that stand for loading content, one for each of `heights`. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { translate } = useTranslator();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      padding="lg"
      gap="md"
    >
      {heights.map((height, index) => (
        <View key={index} height={height} borderRadius="field" backgroundColor="raised" />
      ))}
    </View>
  );
}

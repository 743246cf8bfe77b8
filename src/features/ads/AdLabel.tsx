import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText } from '@/src/components';
import { useTranslator } from '@/src/i18n';

export function AdLabel(): ReactNode {
  const { translate } = useTranslator();
  return (
    <View paddingHorizontal="sm" paddingVertical="xs" borderRadius="chip" backgroundColor="raised">
      <AppText variant="micro" weight="semibold" color="secondaryText">
        {translate('ads.label')}
      </AppText>
    </View>
  );
}

import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View gap="md">
      <AppText role="heading" variant="section" weight="bold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

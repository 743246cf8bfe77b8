import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

export function Section({ title, caption, children }: SectionProps): ReactNode {
  return (
    <View gap="md">
      <View>
        <AppText role="heading" variant="section" weight="bold">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

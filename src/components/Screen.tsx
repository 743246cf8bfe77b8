import { View } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/src/theme';

interface ScreenProps extends PropsWithChildren {
  /** The tab bar covers the bottom inset itself. */
  hasTabBar?: boolean;
}

/** Fills the window with the canvas colour and keeps `children` inside the safe area. */
export function Screen({ hasTabBar, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      flex={1}
      backgroundColor="canvas"
      paddingTop={insets.top}
      paddingBottom={hasTabBar ? 0 : insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      {children}
    </View>
  );
}

/** The scrolling body of a screen, with the screen margin and the gap between sections. */
export function ScreenContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        padding: SPACE.lg,
        paddingTop: SPACE.xs,
        gap: SPACE.xxl,
      }}
    >
      {children}
    </ScrollView>
  );
}

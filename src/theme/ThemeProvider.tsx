import { TamaguiProvider } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { tamaguiConfig } from './tamaguiConfig';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      {children}
    </TamaguiProvider>
  );
}

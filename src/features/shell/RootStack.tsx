import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { openStock } from '@/src/features/stocks';
import { useServices } from '@/src/store';
import { useColors } from '@/src/theme';

export function RootStack(): ReactNode {
  const { notifier } = useServices();
  // The native stack and the tabs paint this background, which shows during transitions.
  const colors = { ...DefaultTheme.colors, background: useColors().canvas };
  const navigationTheme = { ...DefaultTheme, dark: useColorScheme() === 'dark', colors };
  useEffect(() => notifier.addTapListener(openStock), [notifier]);
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="stock/[code]/chart" options={{ orientation: 'default' }} />
      </Stack>
    </NavigationThemeProvider>
  );
}

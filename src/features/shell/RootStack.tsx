import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { openStock } from '@/src/features/stocks';
import { useServices } from '@/src/store';
import { useColors } from '@/src/theme';

export function RootStack(): ReactNode {
  const { notifier } = useServices();
  const contentStyle = { backgroundColor: useColors().canvas };
  useEffect(() => notifier.addTapListener(openStock), [notifier]);
  return (
    <Stack screenOptions={{ headerShown: false, orientation: 'portrait_up', contentStyle }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="stock/[code]/chart" options={{ orientation: 'default' }} />
    </Stack>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { parseStockCode } from '@/src/domain';
import { NotFoundScreen } from '@/src/features/launch';

/** Renders `screen` for the route's `code` parameter, which a deep link can spell in any way. */
export function StockRoute({
  screen: StockScreen,
}: {
  screen: ComponentType<{ code: string }>;
}): ReactNode {
  const code = parseStockCode(String(useLocalSearchParams().code));
  return code ? <StockScreen key={code} code={code} /> : <NotFoundScreen />;
}

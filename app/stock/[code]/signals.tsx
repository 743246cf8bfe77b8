import type { ReactNode } from 'react';
import { SignalHistoryScreen } from '@/src/features/signals';
import { StockRoute } from '@/src/features/stocks';
import { FeatureGate } from '@/src/features/wallet';

export default function SignalHistoryRoute(): ReactNode {
  return (
    <FeatureGate feature="HISTORY">
      <StockRoute screen={SignalHistoryScreen} />
    </FeatureGate>
  );
}

import type { ReactNode } from 'react';
import { FullScreenChartScreen } from '@/src/features/fullScreen';
import { StockRoute } from '@/src/features/stocks';
import { FeatureGate } from '@/src/features/wallet';

export default function FullScreenChartRoute(): ReactNode {
  return (
    <FeatureGate feature="FULLSCREEN">
      <StockRoute screen={FullScreenChartScreen} />
    </FeatureGate>
  );
}

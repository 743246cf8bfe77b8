import type { ReactNode } from 'react';
import { LayersScreen } from '@/src/features/layers';
import { StockRoute } from '@/src/features/stocks';
import { FeatureGate } from '@/src/features/wallet';

export default function LayersRoute(): ReactNode {
  return (
    <FeatureGate feature="3D">
      <StockRoute screen={LayersScreen} />
    </FeatureGate>
  );
}

import type { ReactNode } from 'react';
import { DetailScreen } from '@/src/features/detail';
import { StockRoute } from '@/src/features/stocks';

export default function DetailRoute(): ReactNode {
  return <StockRoute screen={DetailScreen} />;
}

import type { ReactNode } from 'react';
import { Skeleton } from '@/src/components';

export function StockListSkeleton(): ReactNode {
  return <Skeleton heights={[60, 60, 60, 60, 60]} />;
}

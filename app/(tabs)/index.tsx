import type { ReactNode } from 'react';
import { MarketScreen } from '@/src/features/home';

export default function KospiRoute(): ReactNode {
  return <MarketScreen market="KOSPI" />;
}

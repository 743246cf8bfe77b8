import type { ReactNode } from 'react';
import { MarketScreen } from '@/src/features/home';

export default function EtfRoute(): ReactNode {
  return <MarketScreen market="ETF" />;
}

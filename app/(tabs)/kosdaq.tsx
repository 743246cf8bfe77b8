import type { ReactNode } from 'react';
import { MarketScreen } from '@/src/features/home';

export default function KosdaqRoute(): ReactNode {
  return <MarketScreen market="KOSDAQ" />;
}

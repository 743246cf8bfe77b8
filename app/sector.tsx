import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SectorScreen } from '@/src/features/heatmap';

export default function SectorRoute(): ReactNode {
  const { name = '' } = useLocalSearchParams();
  return <SectorScreen sector={String(name)} />;
}

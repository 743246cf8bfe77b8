import type { ReactNode } from 'react';
import { AiAnalysisScreen } from '@/src/features/aiAnalysis';
import { FeatureGate } from '@/src/features/wallet';

export default function AiAnalysisRoute(): ReactNode {
  return (
    <FeatureGate feature="AI">
      <AiAnalysisScreen />
    </FeatureGate>
  );
}

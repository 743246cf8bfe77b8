import type { ReactNode } from 'react';
import { EmptyState, ErrorState, Skeleton } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import type { StockAnalysisResult } from './useStockAnalysis';

interface AnalysisPlaceholderProps {
  result: Exclude<StockAnalysisResult, { status: 'ready' }>;
}

export function AnalysisPlaceholder({ result }: AnalysisPlaceholderProps): ReactNode {
  const { translate } = useTranslator();
  switch (result.status) {
    case 'loading':
      return <Skeleton heights={[112, 48, 160]} />;
    case 'neverTraded':
      return (
        <EmptyState
          title={translate('detail.neverTradedTitle')}
          body={translate('detail.neverTradedBody')}
        />
      );
    case 'failed':
      return (
        <ErrorState body={translate('detail.unavailableBody')} onRetry={result.retryRequest} />
      );
  }
}

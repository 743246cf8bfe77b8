import type { ReactNode } from 'react';
import { ErrorState } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { BrandedScreen } from './BrandedScreen';

interface RecoveryScreenProps {
  cause: 'storage' | 'render';
  onRetry(): void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { translate } = useTranslator();
  return (
    <BrandedScreen>
      <ErrorState
        title={translate(`launch.${cause}FailedTitle`)}
        body={translate('launch.dataIsSafe')}
        onRetry={onRetry}
      />
    </BrandedScreen>
  );
}

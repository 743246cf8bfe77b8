import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { BrandedScreen } from './BrandedScreen';

export function NotFoundScreen(): ReactNode {
  const { translate } = useTranslator();
  return (
    <BrandedScreen>
      <EmptyState title={translate('launch.notFoundTitle')} body={translate('launch.notFoundBody')}>
        <Button label={translate('launch.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </BrandedScreen>
  );
}

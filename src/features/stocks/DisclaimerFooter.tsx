import type { ReactNode } from 'react';
import { AppText } from '@/src/components';
import { useTranslator } from '@/src/i18n';

export function DisclaimerFooter(): ReactNode {
  const { translate } = useTranslator();
  return (
    <AppText variant="caption" color="secondaryText">
      {translate('common.disclaimer')}
    </AppText>
  );
}

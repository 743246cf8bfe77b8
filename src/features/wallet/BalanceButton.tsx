import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Touchable } from '@/src/components';
import { useTranslator } from '@/src/i18n';
import { AntAmount } from './AntAmount';
import { useBalance } from './hooks';

export function BalanceButton(): ReactNode {
  const { translate } = useTranslator();
  const balance = useBalance();
  return (
    <Touchable
      label={`${translate('wallet.title')}, ${translate('wallet.ants', { antCount: balance })}`}
      onPress={() => router.navigate('/wallet')}
      minWidth="touch"
      paddingHorizontal={6}
      borderRadius="field"
    >
      <AntAmount antCount={balance} />
    </Touchable>
  );
}

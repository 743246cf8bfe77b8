import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Button, Notice, Row } from '@/src/components';
import { UNLOCK_COST, type LockedFeature } from '@/src/domain';
import { formatNumber, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { useBalance } from './hooks';
import { WatchAdButton } from './WatchAdButton';

function AmountRow({ label, antCount }: { label: string; antCount: number }): ReactNode {
  const { translate } = useTranslator();
  return (
    <Row accessible justifyContent="space-between" flexWrap="wrap">
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="section" weight="bold">
        {translate('wallet.ants', { antCount: formatNumber(antCount) })}
      </AppText>
    </Row>
  );
}

interface UnlockPanelProps {
  feature: LockedFeature;
  onUnlocked?(): void;
  onOpenPaywall?(): void;
}

/** The cost and the balance, then Confirm ("Watch ad" if the balance is too low) and Subscribe. */
export function UnlockPanel({ feature, onUnlocked, onOpenPaywall }: UnlockPanelProps): ReactNode {
  const { translate } = useTranslator();
  const balance = useBalance();
  const unlockFeature = useAppStore((state) => state.unlockFeature);
  const unlock = useMutation({
    mutationFn: () => unlockFeature(feature),
    onSuccess: (result) => {
      if (result === 'unlocked') onUnlocked?.();
    },
  });

  function openPaywall(): void {
    onOpenPaywall?.();
    router.navigate('/paywall');
  }

  return (
    <>
      <AppText>{translate(`feature.description.${feature}`)}</AppText>
      <AmountRow label={translate('wallet.cost')} antCount={UNLOCK_COST} />
      <AmountRow label={translate('wallet.balance')} antCount={balance} />
      {unlock.data === 'saveFailed' && <Notice text={translate('common.saveFailed')} />}
      {balance >= UNLOCK_COST || unlock.isPending ? (
        <Button
          label={translate('wallet.confirmUnlock')}
          disabled={unlock.isPending}
          onPress={unlock.mutate}
        />
      ) : (
        <>
          <Notice
            text={translate('wallet.insufficientBalance', { antCount: UNLOCK_COST - balance })}
          />
          <WatchAdButton />
        </>
      )}
      <Button variant="secondary" label={translate('paywall.entry')} onPress={openPaywall} />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText, Button, Notice } from '@/src/components';
import { ANT_AMOUNTS, getRemainingAdRewards } from '@/src/domain';
import { HouseAdModal } from '@/src/features/ads';
import { useCurrentTime } from '@/src/hooks';
import { useTranslator, type MessageKey } from '@/src/i18n';
import { useAppStore, type AdResult } from '@/src/store';

const FAILURE_MESSAGE_KEYS: Partial<Record<AdResult, MessageKey>> = {
  closedEarly: 'wallet.adResult.closedEarly',
  failed: 'wallet.adResult.failed',
  saveFailed: 'common.saveFailed',
};

export function WatchAdButton(): ReactNode {
  const { translate } = useTranslator();
  const ledger = useAppStore((state) => state.ledger);
  const adRequest = useMutation({ mutationFn: useAppStore((state) => state.watchAd) });
  const remainingCount = getRemainingAdRewards(ledger, useCurrentTime());
  const failureKey = adRequest.data && FAILURE_MESSAGE_KEYS[adRequest.data];
  return (
    <>
      <Button
        icon="play-circle-outline"
        label={translate('wallet.watchAd', { antCount: ANT_AMOUNTS.AD })}
        disabled={remainingCount === 0 || adRequest.isPending}
        onPress={adRequest.mutate}
      />
      <AppText variant="caption" color="secondaryText" textAlign="center">
        {remainingCount > 0
          ? translate('wallet.adsRemaining', { adCount: remainingCount })
          : translate('wallet.adResult.limitReached')}
      </AppText>
      {failureKey && <Notice text={translate(failureKey)} />}
      {adRequest.isPending && <HouseAdModal />}
    </>
  );
}

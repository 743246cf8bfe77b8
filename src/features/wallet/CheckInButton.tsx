import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, Notice } from '@/src/components';
import { ANT_AMOUNTS, canCheckIn } from '@/src/domain';
import { useCurrentTime } from '@/src/hooks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

export function CheckInButton(): ReactNode {
  const { translate } = useTranslator();
  const ledger = useAppStore((state) => state.ledger);
  const checkIn = useMutation({ mutationFn: useAppStore((state) => state.claimCheckIn) });
  const isAvailable = canCheckIn(ledger, useCurrentTime());
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={
          isAvailable
            ? translate('wallet.checkIn', { antCount: ANT_AMOUNTS.CHECKIN })
            : translate('wallet.checkedIn')
        }
        disabled={!isAvailable}
        onPress={checkIn.mutate}
      />
      {checkIn.data === 'saveFailed' && <Notice text={translate('common.saveFailed')} />}
    </>
  );
}

import { useMemo } from 'react';
import { findActiveUnlock, getBalance, type LockedFeature } from '@/src/domain';
import { useIsSubscribed } from '@/src/features/subscription';
import { useCurrentTime } from '@/src/hooks';
import { useAppStore } from '@/src/store';

export function useBalance(): number {
  const ledger = useAppStore((state) => state.ledger);
  return useMemo(() => getBalance(ledger), [ledger]);
}

/** Returns the expiry timestamp of the active pass for `feature`, or null. */
export function usePassExpiry(feature: LockedFeature): string | null {
  const unlocks = useAppStore((state) => state.unlocks);
  return findActiveUnlock(unlocks, feature, useCurrentTime())?.expiresAt ?? null;
}

export function useHasAccess(feature: LockedFeature): boolean {
  const hasPass = usePassExpiry(feature) !== null;
  return useIsSubscribed() || hasPass;
}

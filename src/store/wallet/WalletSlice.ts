import type { Entitlement, LedgerEntry, LockedFeature, Unlock } from '@/src/domain';

export type CheckInResult = 'credited' | 'alreadyCheckedIn' | 'saveFailed';
export type AdResult = 'credited' | 'closedEarly' | 'failed' | 'limitReached' | 'saveFailed';
export type UnlockResult = 'unlocked' | 'alreadyUnlocked' | 'insufficientBalance' | 'saveFailed';
export type BillingResult = 'subscribed' | 'notSubscribed' | 'storeUnavailable';

export interface WalletSlice {
  /** Oldest first. */
  ledger: LedgerEntry[];
  unlocks: Unlock[];
  entitlement: Entitlement | null;

  claimCheckIn(): Promise<CheckInResult>;
  watchAd(): Promise<AdResult>;
  unlockFeature(feature: LockedFeature): Promise<UnlockResult>;
  purchaseSubscription(): Promise<BillingResult>;
  restoreSubscription(): Promise<BillingResult>;
}

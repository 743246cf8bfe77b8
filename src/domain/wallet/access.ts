import { DAY_MS } from '../dates';
import type { Entitlement, LockedFeature, Unlock } from './wallet';

const UNLOCK_DURATION_MS = DAY_MS;
const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function createUnlock(feature: LockedFeature, now: Date): Unlock {
  return { feature, expiresAt: new Date(now.getTime() + UNLOCK_DURATION_MS).toISOString() };
}

export function findActiveUnlock(
  unlocks: Unlock[],
  feature: LockedFeature,
  now: Date,
): Unlock | undefined {
  return unlocks.find(
    (unlock) => unlock.feature === feature && now.getTime() < Date.parse(unlock.expiresAt),
  );
}

/** The grace period applies only while the store has not been reached since `expiresAt`. */
export function isSubscribed(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  if (entitlement.expiresAt === null) return true;
  const expiryTime = Date.parse(entitlement.expiresAt);
  const isExpiryVerified = Date.parse(entitlement.lastVerifiedAt) >= expiryTime;
  return now.getTime() < expiryTime + (isExpiryVerified ? 0 : OFFLINE_GRACE_MS);
}

export const LOCKED_FEATURES = ['AI', '3D', 'FULLSCREEN', 'HISTORY'] as const;
export type LockedFeature = (typeof LOCKED_FEATURES)[number];

export const LEDGER_REASONS = ['WELCOME', 'AD', 'CHECKIN', 'UNLOCK', 'REFUND'] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export interface LedgerEntry {
  id: string;
  /** ISO timestamp. */
  at: string;
  delta: number;
  reason: LedgerReason;
}

export interface Unlock {
  feature: LockedFeature;
  /** ISO timestamp. */
  expiresAt: string;
}

export interface Entitlement {
  active: boolean;
  productId: string;
  /** ISO timestamps. */
  expiresAt: string | null;
  lastVerifiedAt: string;
}

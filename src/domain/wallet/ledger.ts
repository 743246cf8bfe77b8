import { getLocalDayStart } from './localDay';
import type { LedgerEntry, LedgerReason } from './wallet';

export const ANT_AMOUNTS = { WELCOME: 30, AD: 10, CHECKIN: 5 } as const;
export const UNLOCK_COST = 10;
const MAX_DAILY_AD_REWARDS = 10;

export function getBalance(ledger: LedgerEntry[]): number {
  return ledger.reduce((balance, entry) => balance + entry.delta, 0);
}

function countEntriesSinceMidnight(ledger: LedgerEntry[], reason: LedgerReason, now: Date): number {
  const dayStart = getLocalDayStart(now);
  return ledger.filter((entry) => entry.reason === reason && entry.at >= dayStart).length;
}

export function canCheckIn(ledger: LedgerEntry[], now: Date): boolean {
  return countEntriesSinceMidnight(ledger, 'CHECKIN', now) === 0;
}

export function getRemainingAdRewards(ledger: LedgerEntry[], now: Date): number {
  return Math.max(0, MAX_DAILY_AD_REWARDS - countEntriesSinceMidnight(ledger, 'AD', now));
}

import PQueue from 'p-queue';
import { z } from 'zod';
import {
  ANT_AMOUNTS,
  canCheckIn,
  createUnlock,
  findActiveUnlock,
  getBalance,
  getRemainingAdRewards,
  isSubscribed,
  LOCKED_FEATURES,
  UNLOCK_COST,
  type LockedFeature,
} from '@/src/domain';
import type { StoreContext } from '../AppState';
import { deduplicateCalls } from '../deduplicateCalls';
import { createStoredRecord } from '../persistence/record';
import { openLedger, type LedgerStorage } from './ledgerStorage';
import type { AdResult, CheckInResult, UnlockResult, WalletSlice } from './WalletSlice';

const unlocksSchema = z.object({
  unlocks: z.array(z.object({ feature: z.enum(LOCKED_FEATURES), expiresAt: z.iso.datetime() })),
  /** The id of the ledger entry that paid for the newest pass. */
  lastPaymentId: z.string().nullable(),
});

export interface WalletModule {
  slice: Pick<WalletSlice, 'ledger' | 'unlocks' | 'claimCheckIn' | 'watchAd' | 'unlockFeature'>;
  /** Also pays the welcome grant, or the refund of an interrupted unlock, if one is due. */
  loadRecords(): Promise<void>;
}

export function createWalletModule(context: StoreContext): WalletModule {
  const { services, getState, setState } = context;
  const { ads, clock, haptics } = services;
  const transactionQueue = new PQueue({ concurrency: 1 });
  const unlocksRecord = createStoredRecord(
    context,
    {
      storage: services.secureStorage,
      key: 'unlocks',
      schema: unlocksSchema,
      defaultValue: { unlocks: [], lastPaymentId: null },
    },
    ({ unlocks }) => setState({ unlocks }),
  );
  let ledgerStorage: LedgerStorage | null = null;

  /** Precedes every transaction, so a payment without a pass can only be the last entry. */
  async function payDueCredits({ appendEntry }: LedgerStorage): Promise<void> {
    const lastEntry = getState().ledger.at(-1);
    const { lastPaymentId } = unlocksRecord.getValue();
    if (!lastEntry) {
      await appendEntry('WELCOME', ANT_AMOUNTS.WELCOME);
    } else if (lastEntry.reason === 'UNLOCK' && lastEntry.id !== lastPaymentId) {
      await appendEntry('REFUND', -lastEntry.delta);
    }
  }

  function runTransaction<Result>(
    transaction: (ledgerStorage: LedgerStorage) => Promise<Result>,
  ): Promise<Result | 'saveFailed'> {
    return transactionQueue.add(async () => {
      if (!ledgerStorage) return 'saveFailed';
      try {
        await payDueCredits(ledgerStorage);
        return await transaction(ledgerStorage);
      } catch {
        return 'saveFailed';
      }
    });
  }

  async function creditCheckIn({ appendEntry }: LedgerStorage): Promise<CheckInResult> {
    if (!canCheckIn(getState().ledger, clock.getTime())) return 'alreadyCheckedIn';
    await appendEntry('CHECKIN', ANT_AMOUNTS.CHECKIN);
    haptics.signalSuccess();
    return 'credited';
  }

  async function watchAd(): Promise<AdResult> {
    if (getRemainingAdRewards(getState().ledger, clock.getTime()) === 0) return 'limitReached';
    const outcome = await ads.showRewarded().catch(() => 'failed' as const);
    if (outcome !== 'completed') return outcome;
    return runTransaction<AdResult>(async ({ appendEntry }) => {
      await appendEntry('AD', ANT_AMOUNTS.AD);
      return 'credited';
    });
  }

  async function buyUnlock(storage: LedgerStorage, feature: LockedFeature): Promise<UnlockResult> {
    const { entitlement, ledger, unlocks } = getState();
    const now = clock.getTime();
    if (isSubscribed(entitlement, now) || findActiveUnlock(unlocks, feature, now)) {
      return 'alreadyUnlocked';
    }
    if (getBalance(ledger) < UNLOCK_COST) return 'insufficientBalance';

    const payment = await storage.appendEntry('UNLOCK', -UNLOCK_COST);
    const otherUnlocks = unlocks.filter((unlock) => unlock.feature !== feature);
    const result = await unlocksRecord.updateValue(() => ({
      unlocks: [...otherUnlocks, createUnlock(feature, now)],
      lastPaymentId: payment.id,
    }));
    if (result === 'saveFailed') {
      await payDueCredits(storage);
      return result;
    }
    haptics.signalSuccess();
    return 'unlocked';
  }

  return {
    slice: {
      ledger: [],
      unlocks: [],
      claimCheckIn: () => runTransaction(creditCheckIn),
      watchAd: deduplicateCalls(watchAd),
      unlockFeature: (feature) => runTransaction((storage) => buyUnlock(storage, feature)),
    },
    async loadRecords() {
      await unlocksRecord.loadValue();
      ledgerStorage ??= await openLedger(context);
      await runTransaction(payDueCredits);
    },
  };
}

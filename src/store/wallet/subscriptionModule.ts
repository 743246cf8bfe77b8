import PQueue from 'p-queue';
import { z } from 'zod';
import { isSubscribed, type Entitlement } from '@/src/domain';
import type { StoreEntitlement } from '@/src/services/Services';
import type { StoreContext } from '../AppState';
import { deduplicateCalls } from '../deduplicateCalls';
import { createStoredRecord } from '../persistence/record';
import type { BillingResult, WalletSlice } from './WalletSlice';

const entitlementSchema: z.ZodType<Entitlement | null> = z
  .object({
    active: z.boolean(),
    productId: z.string(),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
    lastVerifiedAt: z.iso.datetime(),
  })
  .nullable();

export interface SubscriptionModule {
  slice: Pick<WalletSlice, 'entitlement' | 'purchaseSubscription' | 'restoreSubscription'>;
  loadRecord(): Promise<void>;
  /** Keeps the cached entitlement when the store is unavailable. */
  refreshEntitlement(): Promise<BillingResult>;
}

export function createSubscriptionModule(context: StoreContext): SubscriptionModule {
  const { services, setState } = context;
  const { billing, clock, secureStorage } = services;
  // One call at a time, so that a slow verification cannot overwrite a later purchase.
  const billingQueue = new PQueue({ concurrency: 1 });
  const record = createStoredRecord(
    context,
    { storage: secureStorage, key: 'entitlement', schema: entitlementSchema, defaultValue: null },
    (entitlement) => setState({ entitlement }),
  );

  async function applyEntitlement(storeEntitlement: StoreEntitlement): Promise<BillingResult> {
    const now = clock.getTime();
    const entitlement = { ...storeEntitlement, lastVerifiedAt: now.toISOString() };
    // The store is the source of truth, so its answer applies even if it cannot be saved.
    setState({ entitlement });
    await record.updateValue(() => entitlement);
    return isSubscribed(entitlement, now) ? 'subscribed' : 'notSubscribed';
  }

  function createBillingAction(
    callStore: () => Promise<StoreEntitlement>,
  ): () => Promise<BillingResult> {
    return deduplicateCalls(() =>
      billingQueue.add(() => callStore().then(applyEntitlement, () => 'storeUnavailable' as const)),
    );
  }

  return {
    slice: {
      entitlement: null,
      purchaseSubscription: createBillingAction(() => billing.purchase()),
      restoreSubscription: createBillingAction(() => billing.restore()),
    },
    loadRecord: record.loadValue,
    refreshEntitlement: createBillingAction(() => billing.getEntitlement()),
  };
}

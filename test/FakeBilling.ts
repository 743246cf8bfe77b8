import { DAY_MS } from '@/src/domain';
import type { Billing, Clock, Plan, StoreEntitlement } from '@/src/services/Services';
import { FakeClock } from './FakeClock';

const PLAN: Plan = { productId: 'pyojeong.monthly', price: '₩4,900' };
const INACTIVE_ENTITLEMENT = { active: false, productId: PLAN.productId, expiresAt: null };

export class FakeBilling implements Billing {
  plan = PLAN;
  entitlement: StoreEntitlement = INACTIVE_ENTITLEMENT;
  /** While false, every call rejects. */
  isAvailable = true;
  /** While true, `purchase` leaves the entitlement as it is. */
  cancelsPurchase = false;
  purchaseCount = 0;

  constructor(private readonly clock: Clock = new FakeClock()) {}

  activateSubscription(durationMs = 30 * DAY_MS): void {
    const expiresAt = new Date(this.clock.getTime().getTime() + durationMs).toISOString();
    this.entitlement = { active: true, productId: this.plan.productId, expiresAt };
  }

  deactivateSubscription(): void {
    this.entitlement = INACTIVE_ENTITLEMENT;
  }

  async getPlan(): Promise<Plan> {
    this.assertAvailable();
    return this.plan;
  }

  async purchase(): Promise<StoreEntitlement> {
    this.assertAvailable();
    this.purchaseCount++;
    if (!this.cancelsPurchase) this.activateSubscription();
    return this.entitlement;
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertAvailable();
    return this.entitlement;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('The billing store is unavailable');
  }
}

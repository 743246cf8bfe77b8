import { DAY_MS, getBalance, isSubscribed } from '@/src/domain';
import { failWritesAfter, launchApp, loadApp, runUntilIdle } from '../../__tests__/storeHarness';

const PAID_PERIOD_MS = 30 * DAY_MS;

function hasAccess({ state, clock }) {
  return isSubscribed(state.entitlement, clock.getTime());
}

it('purchases once for a double tap and then charges no Ants', async () => {
  const app = await loadApp();
  await Promise.all([app.state.purchaseSubscription(), app.state.purchaseSubscription()]);
  expect(app.billing.purchaseCount).toBe(1);
  expect(await app.state.unlockFeature('AI')).toBe('alreadyUnlocked');
  expect(getBalance(app.state.ledger)).toBe(30);
});

it.each([
  [{ cancelsPurchase: true }, 'notSubscribed'],
  [{ isAvailable: false }, 'storeUnavailable'],
])('reports a purchase with %o as %s', async (billingState, expected) => {
  const app = await loadApp();
  Object.assign(app.billing, billingState);
  expect(await app.state.purchaseSubscription()).toBe(expected);
  expect(hasAccess(app)).toBe(false);
});

it('restores an entitlement that has no expiry', async () => {
  const app = await loadApp();
  app.billing.entitlement = { active: true, productId: 'lifetime', expiresAt: null };
  expect(await app.state.restoreSubscription()).toBe('subscribed');
});

it.each([
  { isAvailable: true, msAfterExpiry: -1, expected: true },
  { isAvailable: true, msAfterExpiry: 0, expected: false },
  { isAvailable: false, msAfterExpiry: 3 * DAY_MS - 1, expected: true },
  { isAvailable: false, msAfterExpiry: 3 * DAY_MS, expected: false },
])(
  'access is $expected $msAfterExpiry ms after expiry (store available: $isAvailable)',
  async ({ isAvailable, msAfterExpiry, expected }) => {
    const app = await loadApp();
    await app.state.purchaseSubscription();
    app.billing.isAvailable = isAvailable;
    app.clock.advanceTime(PAID_PERIOD_MS + msAfterExpiry);
    expect(hasAccess(await launchApp(app.services))).toBe(expected);
  },
);

it('ends access when the store revokes the entitlement', async () => {
  const app = await loadApp();
  await app.state.purchaseSubscription();
  app.billing.deactivateSubscription();
  await app.refreshData();
  expect(hasAccess(app)).toBe(false);
});

it('honours a purchase that cannot be saved', async () => {
  const app = await loadApp();
  failWritesAfter(app, 0);
  await app.state.purchaseSubscription();
  expect(hasAccess(app)).toBe(true);
});

it('does not let a slow verification undo a purchase', async () => {
  const app = await loadApp();
  const inactiveEntitlement = app.billing.entitlement;
  app.billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, 5_000, inactiveEntitlement));
  void app.state.refreshData();
  await jest.advanceTimersByTimeAsync(100);
  await runUntilIdle(app.state.purchaseSubscription());
  expect(hasAccess(app)).toBe(true);
});

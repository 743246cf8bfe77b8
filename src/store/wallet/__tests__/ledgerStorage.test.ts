import { DAY_MS, getBalance } from '@/src/domain';
import { loadApp } from '../../__tests__/storeHarness';

async function loadWithEntries(entryCount) {
  const app = await loadApp();
  for (let count = 1; count < entryCount; count++) {
    app.clock.advanceTime(DAY_MS);
    await app.state.claimCheckIn();
  }
  return app;
}

it('stores 5,000 entries in values under 2 KB and reads them all back', async () => {
  const app = await loadWithEntries(5_000);
  const sizes = [...app.secureStorage.items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2_000);
  const { ledger } = (await loadApp(app.services)).state;
  expect(ledger).toEqual(app.state.ledger);
  expect(getBalance(ledger)).toBe(30 + 4_999 * 5);
});

it.each([
  ['first chunk is corrupt', (items) => items.set('ledger.0', '{')],
  ['middle chunk is corrupt', (items) => items.set('ledger.1', '{')],
  ['middle chunk is missing', (items) => items.delete('ledger.1')],
])('keeps the balance when the %s', async (_, damageItems) => {
  const app = await loadWithEntries(40);
  damageItems(app.secureStorage.items);
  await (await loadApp(app.services)).state.watchAd();
  const { ledger } = (await loadApp(app.services)).state;
  expect(getBalance(ledger)).toBe(getBalance(app.state.ledger) + 10);
});

it('continues from the earlier chunks when the last one is corrupt', async () => {
  const app = await loadWithEntries(20);
  app.secureStorage.items.set('ledger.1', '{');
  const { state } = await loadApp(app.services);
  expect(state).toMatchObject({
    ledger: app.state.ledger.slice(0, 16),
    hasQuarantinedRecord: true,
  });
  await state.watchAd();
  expect(getBalance((await loadApp(app.services)).state.ledger)).toBe(30 + 15 * 5 + 10);
});

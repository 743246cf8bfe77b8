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

it.each([
  ['corrupt', 20, (items) => items.set('ledger.1', '{')],
  ['missing', 20, (items) => items.delete('ledger.1')],
  ['corrupt and the only one', 3, (items) => items.set('ledger.0', '{')],
])('keeps every entry when the last chunk is %s', async (_, entryCount, damageItems) => {
  const app = await loadWithEntries(entryCount);
  damageItems(app.secureStorage.items);
  await loadApp(app.services);
  await (await loadApp(app.services)).state.watchAd();
  const { ledger } = (await loadApp(app.services)).state;
  expect(ledger).toMatchObject([...app.state.ledger, { reason: 'AD' }]);
});

it('keeps an entry whose copy cannot be written', async () => {
  const app = await loadApp();
  app.secureStorage.shouldFailWrite = (key) => key === 'lastLedgerChunk';
  expect(await app.state.watchAd()).toBe('credited');
  expect(getBalance((await loadApp(app.services)).state.ledger)).toBe(40);
});

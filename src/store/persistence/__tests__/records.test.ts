import { getBalance } from '@/src/domain';
import { createTestServices } from '@/test/createTestServices';
import version1 from '@/test/fixtures/device/version1.json';
import { MemoryStorage } from '@/test/MemoryStorage';
import {
  allowWrites,
  createMarket,
  failWritesAfter,
  launchApp,
  listKeys,
  loadApp,
  runUntilIdle,
} from '../../__tests__/storeHarness';

const RECORDS = [
  ['settings', 'storage'],
  ['watchlist', 'storage'],
  ['recentSearches', 'storage'],
  ['ledger.1', 'secureStorage'],
  ['lastLedgerChunk', 'secureStorage'],
  ['unlocks', 'secureStorage'],
  ['entitlement', 'secureStorage'],
];

function createFixtureServices() {
  return createTestServices({
    storage: new MemoryStorage(version1.storage),
    secureStorage: new MemoryStorage(version1.secureStorage),
  });
}

function listBackups(storage) {
  return listKeys(storage, 'backup.').map((key) => storage.items.get(key));
}

describe('the version 1 fixture', () => {
  it('opens every record', async () => {
    const { state } = await loadApp(createFixtureServices());
    expect(state).toMatchObject({
      loadStatus: 'loaded',
      hasQuarantinedRecord: false,
      settings: { language: 'ja', voiceRate: 1.5, subtitles: false, disclaimerAck: true },
      watchlist: [
        { code: '800010', nameKo: '가람전자', lastStage: 'FEAR', lastStageDate: '2027-01-07' },
        { code: '8000Z0', nameKo: '누리제약', lastStage: null },
      ],
      inAppAlerts: [{ code: '800010', stage: 'FEAR', isIntraday: true }],
      recentSearchCodes: ['800010'],
      unlocks: [{ feature: '3D', expiresAt: '2027-01-08T12:00:00.000Z' }],
      entitlement: { active: true, expiresAt: '2027-02-06T12:00:00.000Z' },
    });
    expect(state.ledger).toHaveLength(19);
    expect(getBalance(state.ledger)).toBe(100);
  });

  it('opens every cache entry', async () => {
    const { state } = await loadApp(createFixtureServices());
    expect(state).toMatchObject({
      codesByMarket: { KOSPI: ['800010'], KOSDAQ: [], ETF: [] },
      stocksByCode: { '8000Z0': { listed: false } },
      badgesByCode: { '800010': { stage: 'FEAR', asOf: '2027-01-07' } },
    });
    expect((await state.readCachedCandles('800010')).D).toHaveLength(90);
  });
});

describe.each(RECORDS)('the %s record', (key, storageName) => {
  const validText = version1[storageName][key];

  it.each([
    ['truncated', validText.slice(0, -5)],
    ['of another shape', '{"version":1,"data":7}'],
    ['of a newer version', validText.replace('"version":1', '"version":2')],
  ])('is kept under a backup key when it is %s', async (_, text) => {
    const services = createFixtureServices();
    services[storageName].items.set(key, text);
    expect((await loadApp(services)).state).toMatchObject({
      loadStatus: 'loaded',
      hasQuarantinedRecord: true,
    });
    expect((await loadApp(services)).state.hasQuarantinedRecord).toBe(false);
    expect(listBackups(services[storageName])).toEqual([text]);
  });

  it('is not overwritten while its read throws, and loads on a later call', async () => {
    const services = createFixtureServices();
    const storage = services[storageName];
    storage.shouldFailRead = (readKey) => readKey === key;
    const app = await launchApp(services);
    expect(app.state.loadStatus).toBe('failed');
    await app.toggleFavorite('800020');
    await app.state.updateSettings({ voiceOn: false });
    await app.state.addRecentSearch('800020');
    await app.state.unlockFeature('AI');
    await app.state.resetLocalData();
    expect(storage.items.get(key)).toBe(validText);

    storage.shouldFailRead = () => false;
    await runUntilIdle(app.state.loadStoredData());
    expect(app.state.loadStatus).toBe('loaded');
  });
});

it('retries a read that throws', async () => {
  const services = createFixtureServices();
  let failureCount = 0;
  services.storage.shouldFailRead = (key) => key === 'watchlist' && failureCount++ < 2;
  expect((await loadApp(services)).state.watchlist).toHaveLength(2);
});

it.each([0, 1])(
  'keeps an invalid record whose backup is interrupted after %i writes',
  async (writeCount) => {
    const services = createFixtureServices();
    services.storage.items.set('watchlist', '{');
    failWritesAfter(services, writeCount);
    expect((await loadApp(services)).state.loadStatus).toBe('failed');
    allowWrites(services);
    await loadApp(services);
    expect(listBackups(services.storage)).toContain('{');
  },
);

describe('a full disk', () => {
  it('drops the candles, but not the badges, to save a star', async () => {
    const { services, codes } = createMarket(5);
    const app = await launchApp(services);
    app.storage.capacityBytes = app.storage.getUsedBytes();
    expect(await app.toggleFavorite(codes[0])).toBe('saved');
    const { state } = await loadApp(services);
    expect(state.watchlist).toHaveLength(1);
    expect(Object.keys(state.badgesByCode)).toEqual(codes);
  });

  it('drops the whole cache when the candles are not enough', async () => {
    const { services, codes } = createMarket(5);
    const app = await launchApp(services);
    app.storage.capacityBytes = 500;
    expect(await app.toggleFavorite(codes[0])).toBe('saved');
  });

  it('reports a failed save and keeps the previous watchlist', async () => {
    const app = await loadApp(createFixtureServices());
    const { watchlist } = app.state;
    app.storage.capacityBytes = 0;
    expect(await app.toggleFavorite('800020')).toBe('saveFailed');
    expect(app.state.watchlist).toBe(watchlist);
    expect((await loadApp(app.services)).state.watchlist).toEqual(watchlist);
  });
});

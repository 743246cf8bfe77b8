import {
  createMarket,
  launchApp,
  listKeys,
  loadApp,
  runUntilIdle,
} from '../../__tests__/storeHarness';

async function launchUsedApp() {
  const { services, codes } = createMarket(2);
  const app = await launchApp(services);
  await app.toggleFavorite(codes[0]);
  await app.state.addRecentSearch(codes[1]);
  await app.state.updateSettings({ language: 'en', disclaimerAck: true });
  await app.state.claimCheckIn();
  await app.state.unlockFeature('3D');
  await app.state.purchaseSubscription();
  return app;
}

function selectData({ state }) {
  return JSON.parse(JSON.stringify({ ...state, notificationPermission: undefined }));
}

it('leaves a fresh install plus the ledger, the passes and the entitlement', async () => {
  const app = await launchUsedApp();
  const { ledger, unlocks, entitlement } = app.state;
  const expected = { ...selectData(await loadApp()), ledger, unlocks, entitlement };
  expect(await app.state.resetLocalData()).toBe('saved');
  expect(selectData(app)).toEqual(expected);
  expect(selectData(await loadApp(app.services))).toEqual(expected);
  expect(await app.state.claimCheckIn()).toBe('alreadyCheckedIn');
});

it('refreshes from scratch afterwards', async () => {
  const app = await launchUsedApp();
  const { badgesByCode } = app.state;
  await app.state.resetLocalData();
  app.backend.requests.length = 0;
  await app.refreshData();
  expect(app.backend.listBatchItems()).toEqual(Object.keys(badgesByCode));
  expect(app.state.badgesByCode).toEqual(badgesByCode);
});

it('ignores responses to requests sent before it', async () => {
  const app = await launchUsedApp();
  app.backend.holdResponses();
  const refresh = app.state.refreshData();
  await jest.advanceTimersByTimeAsync(100);
  await app.state.resetLocalData();
  const expected = selectData(app);
  app.backend.releaseResponses();
  await runUntilIdle(refresh);
  expect(selectData(app)).toEqual(expected);
  expect(listKeys(app.storage, 'cache.')).toEqual([]);
});

it.each(['recentSearches', 'settings', 'watchlist'])(
  'changes no record when %s cannot be written',
  async (failingKey) => {
    const app = await launchUsedApp();
    const { settings, watchlist, recentSearchCodes } = app.state;
    app.storage.shouldFailWrite = (key) => key === failingKey;
    expect(await app.state.resetLocalData()).toBe('saveFailed');
    for (const { state } of [app, await loadApp(app.services)]) {
      expect(state).toMatchObject({ settings, watchlist, recentSearchCodes });
    }
  },
);

import {
  createCandles,
  createMarket,
  launchApp,
  loadApp,
  runUntilIdle,
} from '../../__tests__/storeHarness';

it('starts with voice, subtitles and Fear alerts on', async () => {
  expect((await loadApp()).state.settings).toEqual({
    language: null,
    voiceOn: true,
    voiceRate: 1,
    subtitles: true,
    fearAlerts: true,
    disclaimerAck: false,
  });
});

it('saves both of two concurrent setting changes', async () => {
  const { state, services } = await loadApp();
  await Promise.all([
    state.updateSettings({ language: 'zh' }),
    state.updateSettings({ voiceRate: 2 }),
  ]);
  expect((await loadApp(services)).state.settings).toMatchObject({ language: 'zh', voiceRate: 2 });
});

it('refuses a setting that could not be loaded again', async () => {
  const app = await loadApp();
  expect(await app.state.updateSettings({ voiceRate: 3 })).toBe('saveFailed');
  expect(app.state.settings.voiceRate).toBe(1);
});

it('applies rapid star taps in order', async () => {
  const { services, codes } = createMarket(3);
  const { state } = await loadApp(services);
  const taps = [2, 1, 0, 1].map((index) =>
    state.toggleFavorite({ code: codes[index], nameKo: '' }),
  );
  await runUntilIdle(Promise.all(taps));
  expect((await loadApp(services)).state.watchlist).toMatchObject([
    { code: codes[2], sortIndex: 0 },
    { code: codes[0], sortIndex: 2 },
  ]);
});

it('follows the new name of a favourite', async () => {
  const { services, backend, codes } = createMarket(1);
  const app = await launchApp(services);
  await app.toggleFavorite(codes[0]);
  backend.setStock({ code: codes[0], nameKo: '새 이름' }, createCandles());
  await app.refreshData();
  expect(app.state.watchlist[0].nameKo).toBe('새 이름');
});

it('keeps the ten newest distinct searches until they are cleared', async () => {
  const { services, codes } = createMarket(12);
  const app = await loadApp(services);
  for (const code of [...codes, codes[5]]) await app.state.addRecentSearch(code);
  const expectedCodes = [5, 11, 10, 9, 8, 7, 6, 4, 3, 2].map((index) => codes[index]);
  expect((await loadApp(services)).state.recentSearchCodes).toEqual(expectedCodes);
  await app.state.clearRecentSearches();
  expect(app.state.recentSearchCodes).toEqual([]);
});

describe('notification permission', () => {
  it('is requested on the first star, not at launch or on the second', async () => {
    const { services, codes } = createMarket(2);
    const app = await launchApp(services);
    expect(app.notifier.permissionRequestCount).toBe(0);
    for (const code of codes) await app.toggleFavorite(code);
    expect(app.notifier.permissionRequestCount).toBe(1);
    expect(app.state.notificationPermission).toBe('granted');
  });

  it('is requested on a later star while it is still undetermined', async () => {
    const { services, codes } = createMarket(2);
    services.notifier.promptAnswer = 'undetermined';
    const app = await launchApp(services);
    for (const code of codes) await app.toggleFavorite(code);
    expect(app.notifier.permissionRequestCount).toBe(2);
  });

  it('is not requested by a star after a refusal', async () => {
    const { services, codes } = createMarket(1);
    services.notifier.permission = 'denied';
    await (await launchApp(services)).toggleFavorite(codes[0]);
    expect(services.notifier.permissionRequestCount).toBe(0);
  });

  it('is requested when the switch is turned on, not while it is off', async () => {
    const { services, codes } = createMarket(1);
    const app = await launchApp(services);
    await app.state.updateSettings({ fearAlerts: false });
    await app.toggleFavorite(codes[0]);
    expect(app.notifier.permissionRequestCount).toBe(0);
    await app.state.updateSettings({ fearAlerts: true });
    expect(app.notifier.permissionRequestCount).toBe(1);
  });
});

import { DAY_MS } from '@/src/domain';
import {
  allowWrites,
  createCandles,
  createMarket,
  failWritesAfter,
  findCandlesWithStage,
  launchApp,
  loadApp,
  runInTimeZone,
  runUntilIdle,
} from '../../__tests__/storeHarness';

const CODE = '100000';
const FEAR_ALERT = { code: CODE, stage: 'FEAR', stockName: `종목 ${CODE}`, isIntraday: false };

function setStage(app, stage, options?) {
  app.backend.setStock({ code: CODE }, findCandlesWithStage(stage), options);
}

async function refreshThroughStages(app, stages, options?) {
  for (const stage of stages) {
    setStage(app, stage, options);
    await app.refreshData();
  }
}

async function launchWithFavorite(stage = 'NEUTRAL_BEARISH') {
  const app = await launchApp(createMarket(1, findCandlesWithStage(stage)).services);
  await app.toggleFavorite(CODE);
  return app;
}

describe('stage changes', () => {
  it.each([
    ['NEUTRAL_BEARISH', 'FEAR', 1],
    ['EXTREME_GREED', 'EXTREME_FEAR', 1],
    ['FEAR', 'EXTREME_FEAR', 0],
    ['EXTREME_FEAR', 'FEAR', 0],
    ['FEAR', 'GREED', 0],
    ['GREED', 'NEUTRAL_BEARISH', 0],
  ])('%s to %s sends %i', async (fromStage, toStage, alertCount) => {
    const app = await launchWithFavorite(fromStage);
    await refreshThroughStages(app, [toStage, toStage]);
    expect(app.notifier.scheduledAlerts).toHaveLength(alertCount);
    expect(app.state.watchlist[0].lastStage).toBe(toStage);
  });

  it('takes the first stage of a current stock without a request or an alert', async () => {
    const app = await launchWithFavorite('FEAR');
    expect(app.state.watchlist[0].lastStage).toBe('FEAR');
    expect(app.backend.listBatchItems()).toEqual([CODE]);
    expect(app.notifier.scheduledAlerts).toEqual([]);
  });

  it('fetches a starred stock that is not current', async () => {
    const app = await loadApp(createMarket(1, findCandlesWithStage('GREED')).services);
    await app.toggleFavorite(CODE);
    expect(app.state.watchlist[0].lastStage).toBe('GREED');
  });

  it('never takes the first stage from an outdated badge', async () => {
    const { services, backend } = createMarket(1, findCandlesWithStage('GREED'));
    await launchApp(services);
    backend.isOffline = true;
    const app = await launchApp(services);
    await app.toggleFavorite(CODE);
    expect(app.state.watchlist[0].lastStage).toBeNull();
    backend.isOffline = false;
    await refreshThroughStages(app, ['FEAR']);
    expect(app.notifier.scheduledAlerts).toEqual([]);
  });

  it.each([
    ['a failed quote', (backend) => backend.failingCodes.add(CODE)],
    ['too little history', (backend) => backend.setStock({ code: CODE }, createCandles(1, 10))],
  ])('keeps lastStage after %s', async (_, changeBackend) => {
    const app = await launchWithFavorite('GREED');
    changeBackend(app.backend);
    await app.refreshData();
    expect(app.state.watchlist[0].lastStage).toBe('GREED');
  });

  it('marks an alert from an unfinished candle, in the chosen language', async () => {
    const app = await launchWithFavorite();
    await app.state.updateSettings({ language: 'ja' });
    await refreshThroughStages(app, ['FEAR'], { isIntraday: true });
    expect(app.notifier.scheduledAlerts).toEqual([
      { ...FEAR_ALERT, isIntraday: true, language: 'ja' },
    ]);
  });

  it('does not alert after an intraday bounce out of Fear', async () => {
    const app = await launchWithFavorite('FEAR');
    await refreshThroughStages(app, ['NEUTRAL_BEARISH'], { isIntraday: true });
    await refreshThroughStages(app, ['FEAR']);
    expect(app.notifier.scheduledAlerts).toEqual([]);
  });

  it('does not alert later for a move made while alerts were off', async () => {
    const app = await launchWithFavorite();
    await app.state.updateSettings({ fearAlerts: false });
    await refreshThroughStages(app, ['FEAR']);
    await app.state.updateSettings({ fearAlerts: true });
    await app.refreshData();
    expect(app.notifier.scheduledAlerts).toEqual([]);
  });
});

describe('refreshes on different trading days', () => {
  /** Seeds by the stages of their last four days: F is a fear stage, N any other. */
  const SEEDS = { FFFF: 0, FFNF: 5, FFNN: 15, NFNF: 16, NNNF: 37, FNNF: 76, FNFF: 186 };

  async function countAlerts(stagePattern, [starDayIndex, ...refreshDayIndexes], options) {
    const candles = createCandles(SEEDS[stagePattern]);
    const app = await loadApp();
    async function refreshOnDay(dayIndex) {
      app.backend.setStock(
        { code: CODE },
        candles.slice(0, candles.length - 3 + dayIndex),
        options,
      );
      app.clock.advanceTime(DAY_MS);
      await app.refreshData();
    }
    await refreshOnDay(starDayIndex);
    await app.toggleFavorite(CODE);
    for (const dayIndex of refreshDayIndexes) await refreshOnDay(dayIndex);
    return app.notifier.scheduledAlerts.length;
  }

  it.each([
    ['FFNF', [0, 1, 2, 3], 1],
    ['NFNF', [0, 1, 2, 3], 2],
    ['FNNF', [0, 1, 2, 3, 3], 1],
    ['FNFF', [0, 3], 1],
    ['FNFF', [2, 3], 0],
    ['FFNN', [0, 1, 2, 3], 0],
    ['FFFF', [0, 1, 2, 3], 0],
  ])(
    '%s, refreshed only in the trading hours of days %j, sends %i',
    async (stagePattern, dayIndexes, alertCount) => {
      expect(await countAlerts(stagePattern, dayIndexes, { isIntraday: true })).toBe(alertCount);
    },
  );

  it('ignores a stage that is older than lastStage', async () => {
    expect(await countAlerts('NNNF', [2, 3, 2, 3], { isIntraday: false })).toBe(1);
  });
});

describe('one alert per stock and local day', () => {
  it.each([
    ['just before midnight', new Date(2027, 0, 7, 23, 59, 59), 1],
    ['at midnight', new Date(2027, 0, 8), 2],
    ['with the clock set back', new Date(2027, 0, 5), 1],
  ])('a second move into Fear %s', async (_, secondTime, alertCount) => {
    const app = await launchWithFavorite();
    app.clock.setTime(new Date(2027, 0, 7, 10));
    await refreshThroughStages(app, ['FEAR', 'GREED']);
    app.clock.setTime(secondTime);
    await refreshThroughStages(await loadApp(app.services), ['FEAR']);
    expect(app.notifier.scheduledAlerts).toHaveLength(alertCount);
  });

  it('holds after a change to a time zone that is a day ahead', async () => {
    const app = await launchWithFavorite();
    app.clock.setTime('2027-01-07T20:00:00Z');
    await runInTimeZone('America/Los_Angeles', () => refreshThroughStages(app, ['FEAR']));
    await runInTimeZone('Asia/Seoul', () => refreshThroughStages(app, ['GREED', 'FEAR']));
    expect(app.notifier.scheduledAlerts).toHaveLength(1);
  });

  it('holds for two refreshes at once', async () => {
    const app = await launchWithFavorite();
    setStage(app, 'FEAR');
    await runUntilIdle(Promise.all([app.state.refreshData(), app.state.refreshData()]));
    expect(app.notifier.scheduledAlerts).toEqual([{ ...FEAR_ALERT, language: 'ko' }]);
  });

  it('sends an alert that could not be logged on the next refresh', async () => {
    const app = await launchWithFavorite();
    failWritesAfter(app, 0);
    await refreshThroughStages(app, ['FEAR', 'FEAR']);
    allowWrites(app);
    await app.refreshData();
    expect(app.notifier.scheduledAlerts).toHaveLength(1);
  });
});

describe('delivery', () => {
  it('keeps one in-app alert per stock across restarts when permission is denied', async () => {
    const app = await launchWithFavorite();
    app.notifier.permission = 'denied';
    await refreshThroughStages(app, ['EXTREME_FEAR', 'GREED']);
    app.clock.advanceTime(DAY_MS);
    await refreshThroughStages(app, ['FEAR']);
    expect(app.notifier.scheduledAlerts).toEqual([]);

    const { state } = await launchApp(app.services);
    expect(state).toMatchObject({ inAppAlerts: [FEAR_ALERT], notificationPermission: 'denied' });
    await state.dismissInAppAlerts();
    expect((await loadApp(app.services)).state.inAppAlerts).toEqual([]);
  });

  it('falls back to an in-app alert when scheduling fails', async () => {
    const app = await launchWithFavorite();
    jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('No channel'));
    await refreshThroughStages(app, ['FEAR']);
    expect(app.state.inAppAlerts).toEqual([FEAR_ALERT]);
  });

  it('shows an in-app alert when the app was killed before scheduling', async () => {
    const app = await launchWithFavorite();
    jest.spyOn(app.notifier, 'schedule').mockReturnValueOnce(new Promise(() => {}));
    setStage(app, 'FEAR');
    void app.state.refreshData();
    await runUntilIdle();
    expect((await launchApp(app.services)).state.inAppAlerts).toEqual([FEAR_ALERT]);
  });

  it('never shows a scheduled alert in the app', async () => {
    const app = await launchWithFavorite();
    const shownAlerts = [];
    app.store.subscribe(({ inAppAlerts }) => shownAlerts.push(...inAppAlerts));
    await refreshThroughStages(app, ['FEAR', 'FEAR']);
    expect(shownAlerts).toEqual([]);
  });

  it('alerts in the background while the secure store is locked', async () => {
    const app = await launchWithFavorite();
    setStage(app, 'FEAR');
    app.secureStorage.shouldFailRead = () => true;
    await launchApp(app.services);
    expect(app.notifier.scheduledAlerts).toHaveLength(1);
  });

  it('does not alert while the settings cannot be read', async () => {
    const app = await launchWithFavorite();
    setStage(app, 'FEAR');
    app.storage.shouldFailRead = (key) => key === 'settings';
    await launchApp(app.services);
    expect(app.notifier.scheduledAlerts).toEqual([]);
  });
});

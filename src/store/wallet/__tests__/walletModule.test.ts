import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import {
  DAY_MS,
  findActiveUnlock,
  getBalance,
  getRemainingAdRewards,
  HOUR_MS,
  LOCKED_FEATURES,
} from '@/src/domain';
import { createTestServices } from '@/test/createTestServices';
import {
  allowWrites,
  failWritesAfter,
  launchApp,
  loadApp,
  runInTimeZone,
  runUntilIdle,
} from '../../__tests__/storeHarness';
import { createAppStore } from '../../createAppStore';

function listReasons({ state }) {
  return state.ledger.map((entry) => entry.reason);
}

describe('welcome grant', () => {
  it('is paid once across concurrent loads and restarts', async () => {
    const services = createTestServices();
    const { loadStoredData, refreshData } = createAppStore(services).getState();
    await runUntilIdle(Promise.all([loadStoredData(), loadStoredData(), refreshData()]));
    expect((await launchApp(services)).state.ledger).toMatchObject([
      { reason: 'WELCOME', delta: 30 },
    ]);
  });

  it('is paid by the next refresh after a failed write', async () => {
    const services = createTestServices();
    failWritesAfter(services, 0);
    const app = await loadApp(services);
    expect(app.state).toMatchObject({ loadStatus: 'loaded', ledger: [] });
    allowWrites(services);
    await app.refreshData();
    expect(listReasons(app)).toEqual(['WELCOME']);
  });
});

describe('check-in', () => {
  it('pays 5 once for a double tap', async () => {
    const app = await loadApp();
    const results = await Promise.all([app.state.claimCheckIn(), app.state.claimCheckIn()]);
    expect(results).toEqual(['credited', 'alreadyCheckedIn']);
    expect(getBalance(app.state.ledger)).toBe(35);
    expect(app.haptics.successCount).toBe(1);
  });

  it.each([
    ['2027-01-07T23:59:59-08:00', 'America/Los_Angeles', 'alreadyCheckedIn'],
    ['2027-01-08T00:00:00-08:00', 'America/Los_Angeles', 'credited'],
    ['2027-01-03T12:00:00-08:00', 'America/Los_Angeles', 'alreadyCheckedIn'],
    ['2027-01-08T05:00:00+09:00', 'Asia/Seoul', 'alreadyCheckedIn'],
    ['2027-01-09T00:00:00+09:00', 'Asia/Seoul', 'credited'],
  ])(
    'after one at noon on 7 January in Los Angeles, %s in %s is %s',
    async (time, timeZone, expected) => {
      const { clock, state } = await loadApp();
      clock.setTime('2027-01-07T12:00:00-08:00');
      await runInTimeZone('America/Los_Angeles', state.claimCheckIn);
      clock.setTime(time);
      expect(await runInTimeZone(timeZone, state.claimCheckIn)).toBe(expected);
    },
  );
});

describe('rewarded ads', () => {
  it.each([
    ['completed', 'credited', 40],
    ['closedEarly', 'closedEarly', 30],
    ['failed', 'failed', 30],
  ])('a double tap with outcome %s is %s and leaves %i', async (outcome, result, balance) => {
    const app = await loadApp();
    app.ads.outcome = outcome;
    expect(await Promise.all([app.state.watchAd(), app.state.watchAd()])).toEqual([result, result]);
    expect(getBalance(app.state.ledger)).toBe(balance);
  });

  it('reports a provider that throws as failed', async () => {
    const app = await loadApp();
    jest.spyOn(app.ads, 'showRewarded').mockRejectedValue(new Error('No fill'));
    expect(await app.state.watchAd()).toBe('failed');
  });

  it('stops at ten a day, also with the clock set back', async () => {
    const app = await loadApp();
    for (let count = 0; count < 11; count++) await app.state.watchAd();
    expect(app.ads.showCount).toBe(10);
    app.clock.advanceTime(-DAY_MS);
    expect(await app.state.watchAd()).toBe('limitReached');
    app.clock.advanceTime(2 * DAY_MS);
    expect(getRemainingAdRewards(app.state.ledger, app.clock.getTime())).toBe(10);
  });
});

describe('unlock', () => {
  it('deducts 10 once for a double tap', async () => {
    const app = await loadApp();
    const results = await Promise.all(['3D', '3D'].map(app.state.unlockFeature));
    expect(results).toEqual(['unlocked', 'alreadyUnlocked']);
    expect(getBalance(app.state.ledger)).toBe(20);
    expect(app.haptics.successCount).toBe(1);
  });

  it('lasts 24 hours across a restart', async () => {
    const app = await loadApp();
    await app.state.unlockFeature('3D');
    const { state, clock } = await loadApp(app.services);
    clock.advanceTime(DAY_MS - 1);
    expect(await state.unlockFeature('3D')).toBe('alreadyUnlocked');
    clock.advanceTime(1);
    expect(await state.unlockFeature('3D')).toBe('unlocked');
  });

  it('refuses the unlock that would overdraw the balance', async () => {
    const app = await loadApp();
    const results = await Promise.all(LOCKED_FEATURES.map(app.state.unlockFeature));
    expect(results).toEqual(['unlocked', 'unlocked', 'unlocked', 'insufficientBalance']);
    expect(getBalance(app.state.ledger)).toBe(0);
  });

  it('refunds at once when the pass cannot be saved', async () => {
    const app = await loadApp();
    app.secureStorage.shouldFailWrite = (key) => key === 'unlocks';
    expect(await app.state.unlockFeature('AI')).toBe('saveFailed');
    expect(listReasons(app)).toEqual(['WELCOME', 'UNLOCK', 'REFUND']);
    expect(app.state.unlocks).toEqual([]);
    expect(app.haptics.successCount).toBe(0);
  });

  it.each([
    [0, 20, false],
    [1, 20, false],
    [2, 20, false],
    [3, 10, true],
  ])(
    'interrupted after %i writes, leaves %i after a restart',
    async (writeCount, balance, hasPass) => {
      const app = await loadApp();
      await app.state.unlockFeature('3D');
      failWritesAfter(app, writeCount);
      await app.state.unlockFeature('AI');
      allowWrites(app);
      await loadApp(app.services);
      const { state, clock } = await loadApp(app.services);
      expect(getBalance(state.ledger)).toBe(balance);
      expect(Boolean(findActiveUnlock(state.unlocks, 'AI', clock.getTime()))).toBe(hasPass);
    },
  );
});

it('keeps the ledger equal to the reported results, and never negative, under random actions', async () => {
  const action = record({
    type: constantFrom('checkIn', 'ad', 'unlock', 'unlock', 'reset', 'restart'),
    feature: constantFrom(...LOCKED_FEATURES),
    elapsedHours: integer({ min: -30, max: 40 }),
    allowedWriteCount: constantFrom(0, 1, 2, 3, Infinity, Infinity),
  });
  const property = asyncProperty(
    array(action, { minLength: 10, maxLength: 40 }),
    async (actions) => {
      let app = await loadApp();
      let expectedBalance = 30;
      for (const { type, feature, elapsedHours, allowedWriteCount } of actions) {
        const { state } = app;
        app.clock.advanceTime(elapsedHours * HOUR_MS);
        failWritesAfter(app, allowedWriteCount);
        if (type === 'checkIn' && (await state.claimCheckIn()) === 'credited') expectedBalance += 5;
        if (type === 'ad' && (await state.watchAd()) === 'credited') expectedBalance += 10;
        if (type === 'unlock' && (await state.unlockFeature(feature)) === 'unlocked') {
          expectedBalance -= 10;
        }
        if (type === 'reset') await state.resetLocalData();
        if (type === 'restart') app = await loadApp(app.services);
        expect(getBalance(app.state.ledger)).toBeGreaterThanOrEqual(0);
      }
      allowWrites(app);
      expect(getBalance((await loadApp(app.services)).state.ledger)).toBe(expectedBalance);
    },
  );
  await assert(property, { seed: 1, numRuns: 150 });
});

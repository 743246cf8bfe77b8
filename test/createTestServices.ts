import type { Haptics, Services } from '@/src/services/Services';
import { FakeAds } from './FakeAds';
import { FakeBackend } from './FakeBackend';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeNotifier } from './FakeNotifier';
import { FakeSpeech } from './FakeSpeech';
import { MemoryStorage } from './MemoryStorage';

/** A Thursday evening in Seoul, after the after-market has closed. */
const START_TIME = '2027-01-07T21:00:00+09:00';

export interface TestServices extends Services {
  backend: FakeBackend;
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
  clock: FakeClock;
  notifier: FakeNotifier;
  billing: FakeBilling;
  ads: FakeAds;
  speech: FakeSpeech;
  haptics: Haptics & { successCount: number };
  connectivity: FakeConnectivity;
}

let uuidCount = 0;

/** A second store on the same services acts as the app after a restart. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  const clock = overrides.clock ?? new FakeClock(START_TIME);
  return {
    backend: new FakeBackend(),
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    clock,
    notifier: new FakeNotifier(),
    billing: new FakeBilling(clock),
    ads: new FakeAds(),
    speech: new FakeSpeech(),
    haptics: {
      successCount: 0,
      signalSuccess() {
        this.successCount++;
      },
    },
    connectivity: new FakeConnectivity(),
    backgroundScheduler: { registerTask() {} },
    getDeviceLanguage: () => 'ko',
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    ...overrides,
  };
}

import { createStore } from 'zustand';
import { INDICATOR_IDS, type IndicatorId } from '@/src/domain';
import type { AdOutcome, AdProvider } from './Services';

/** The app's own rewarded ad: a card that teaches one indicator. */
export interface HouseAd {
  indicatorId: IndicatorId;
  reportOutcome(outcome: AdOutcome): void;
}

/** Holds the ad that `HouseAdModal` has to show, or null. */
export const houseAdStore = createStore<{ ad: HouseAd | null }>(() => ({ ad: null }));

export const houseAdProvider: AdProvider = {
  showRewarded() {
    if (houseAdStore.getState().ad) return Promise.resolve('failed');
    return new Promise((resolve) => {
      const ad: HouseAd = {
        indicatorId: INDICATOR_IDS[Math.floor(Math.random() * INDICATOR_IDS.length)],
        reportOutcome(outcome) {
          houseAdStore.setState({ ad: null });
          resolve(outcome);
        },
      };
      houseAdStore.setState({ ad });
    });
  },
};

import type { AdOutcome, AdProvider } from '@/src/services/Services';

export class FakeAds implements AdProvider {
  outcome: AdOutcome = 'completed';
  showCount = 0;

  async showRewarded(): Promise<AdOutcome> {
    this.showCount++;
    return this.outcome;
  }
}

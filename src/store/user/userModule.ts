import type { Stock } from '@/src/domain';
import type { StoreContext } from '../AppState';
import type { MarketModule } from '../market/marketModule';
import type { StoredRecord } from '../persistence/record';
import type { FearAlerts } from './fearAlerts';
import { DEFAULT_SETTINGS, type UserRecords, type WatchlistData } from './userRecords';
import type { SaveResult, UserSlice } from './UserSlice';

const MAX_RECENT_SEARCH_COUNT = 10;

export interface UserModule {
  slice: UserSlice;
  loadRecords(): Promise<void>;
  resetRecords(): Promise<SaveResult>;
}

function toggleWatchItem(
  watchlist: WatchlistData,
  { code, nameKo }: Pick<Stock, 'code' | 'nameKo'>,
  now: Date,
): WatchlistData {
  const { items, inAppAlerts } = watchlist;
  if (items.some((item) => item.code === code)) {
    return {
      ...watchlist,
      items: items.filter((item) => item.code !== code),
      inAppAlerts: inAppAlerts.filter((alert) => alert.code !== code),
    };
  }
  const sortIndex = (items.at(-1)?.sortIndex ?? -1) + 1;
  const item = {
    code,
    nameKo,
    addedAt: now.toISOString(),
    sortIndex,
    lastStage: null,
    lastStageDate: null,
  };
  return { ...watchlist, items: [...items, item] };
}

/** Resets the records in order. If one fails, those before it get their values back. */
async function resetRecords(records: StoredRecord<unknown>[]): Promise<SaveResult> {
  const rollbacks: (() => Promise<SaveResult>)[] = [];
  for (const record of records) {
    const previousValue = record.getValue();
    if ((await record.updateValue(() => record.defaultValue)) === 'saveFailed') {
      await Promise.all(rollbacks.map((rollBack) => rollBack()));
      return 'saveFailed';
    }
    rollbacks.push(() => record.updateValue(() => previousValue));
  }
  return 'saved';
}

export function createUserModule(
  { services, getState }: StoreContext,
  records: UserRecords,
  { alerts, market }: { alerts: FearAlerts; market: MarketModule },
): UserModule {
  // The watchlist is last, so that a reset that fails at any step keeps it.
  const allRecords = [records.recentSearches, records.settings, records.watchlist];

  const slice: UserSlice = {
    settings: DEFAULT_SETTINGS,
    watchlist: [],
    recentSearchCodes: [],
    notificationPermission: 'undetermined',
    inAppAlerts: [],

    async updateSettings(changes) {
      const result = await records.settings.updateValue((settings) => ({
        ...settings,
        ...changes,
      }));
      if (result === 'saved' && changes.fearAlerts) void alerts.requestPermission();
      return result;
    },

    async toggleFavorite(stock) {
      const result = await records.watchlist.updateValue((watchlist) =>
        toggleWatchItem(watchlist, stock, services.clock.getTime()),
      );
      const { notificationPermission, settings, watchlist } = getState();
      if (result === 'saved' && watchlist.some((item) => item.code === stock.code)) {
        if (settings.fearAlerts && notificationPermission === 'undetermined') {
          void alerts.requestPermission();
        }
        void market.getSession().trackFavorite(stock.code);
      }
      return result;
    },

    async addRecentSearch(code) {
      const result = await records.recentSearches.updateValue((codes) =>
        [...new Set([code, ...codes])].slice(0, MAX_RECENT_SEARCH_COUNT),
      );
      await market.getSession().directory.saveUserStocks();
      return result;
    },

    clearRecentSearches: () => records.recentSearches.updateValue(() => []),

    dismissInAppAlerts: () =>
      records.watchlist.updateValue((watchlist) => ({ ...watchlist, inAppAlerts: [] })),
  };

  return {
    slice,
    async loadRecords() {
      await Promise.all(allRecords.map((record) => record.loadValue()));
    },
    resetRecords: () => resetRecords(allRecords),
  };
}

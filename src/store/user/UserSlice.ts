import type { Language, LastStage, Stage, Stock } from '@/src/domain';
import type { PermissionState } from '@/src/services/Services';

export interface WatchItem extends LastStage {
  code: string;
  /** Kept with the item, so that a delisted favourite has a name without any cache. */
  nameKo: string;
  addedAt: string;
  sortIndex: number;
}

export interface Settings {
  /** Null follows the device's language. */
  language: Language | null;
  voiceOn: boolean;
  /** From 0.5 to 2. */
  voiceRate: number;
  subtitles: boolean;
  fearAlerts: boolean;
  disclaimerAck: boolean;
}

export interface FearAlert {
  code: string;
  stockName: string;
  stage: Stage;
  isIntraday: boolean;
}

/** After `saveFailed`, the state is as it was before the action. */
export type SaveResult = 'saved' | 'saveFailed';

export interface UserSlice {
  settings: Settings;
  watchlist: WatchItem[];
  /** The codes of the stocks last opened from Search, newest first. */
  recentSearchCodes: string[];
  notificationPermission: PermissionState;
  /** The alerts that could not be sent as notifications. */
  inAppAlerts: FearAlert[];

  updateSettings(changes: Partial<Settings>): Promise<SaveResult>;
  toggleFavorite(stock: Pick<Stock, 'code' | 'nameKo'>): Promise<SaveResult>;
  addRecentSearch(code: string): Promise<SaveResult>;
  clearRecentSearches(): Promise<SaveResult>;
  dismissInAppAlerts(): Promise<SaveResult>;
}

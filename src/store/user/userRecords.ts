import { z } from 'zod';
import { LANGUAGES, STAGES, type AlertLogEntry } from '@/src/domain';
import type { StoreContext } from '../AppState';
import { createEvictingStorage } from '../persistence/cacheStorage';
import { createStoredRecord, type StoredRecord } from '../persistence/record';
import type { FearAlert, Settings, WatchItem } from './UserSlice';

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  voiceOn: true,
  voiceRate: 1,
  subtitles: true,
  fearAlerts: true,
  disclaimerAck: false,
};

/** One record, so that a stage change and its alert are saved in one write. */
export interface WatchlistData {
  items: WatchItem[];
  alertLog: AlertLogEntry[];
  /** Logged, but not yet scheduled or moved to `inAppAlerts`. */
  pendingAlerts: FearAlert[];
  inAppAlerts: FearAlert[];
}

export interface UserRecords {
  settings: StoredRecord<Settings>;
  watchlist: StoredRecord<WatchlistData>;
  recentSearches: StoredRecord<string[]>;
}

const settingsSchema: z.ZodType<Settings> = z.object({
  language: z.enum(LANGUAGES).nullable(),
  voiceOn: z.boolean(),
  voiceRate: z.number().min(0.5).max(2),
  subtitles: z.boolean(),
  fearAlerts: z.boolean(),
  disclaimerAck: z.boolean(),
});

const stageSchema = z.enum(STAGES);
const alertSchema = z.object({
  code: z.string(),
  stage: stageSchema,
  stockName: z.string(),
  isIntraday: z.boolean(),
});

const watchlistSchema: z.ZodType<WatchlistData> = z.object({
  items: z.array(
    z.object({
      code: z.string(),
      nameKo: z.string(),
      addedAt: z.iso.datetime(),
      sortIndex: z.int(),
      lastStage: stageSchema.nullable(),
      lastStageDate: z.iso.date().nullable(),
    }),
  ),
  alertLog: z.array(
    z.object({ code: z.string(), stage: stageSchema, notifiedAt: z.iso.datetime() }),
  ),
  pendingAlerts: z.array(alertSchema),
  inAppAlerts: z.array(alertSchema),
});

export function createUserRecords(context: StoreContext): UserRecords {
  const { services, setState } = context;
  const storage = createEvictingStorage(services.storage);
  return {
    settings: createStoredRecord(
      context,
      { storage, key: 'settings', schema: settingsSchema, defaultValue: DEFAULT_SETTINGS },
      (settings) => setState({ settings }),
    ),
    watchlist: createStoredRecord(
      context,
      {
        storage,
        key: 'watchlist',
        schema: watchlistSchema,
        defaultValue: { items: [], alertLog: [], pendingAlerts: [], inAppAlerts: [] },
      },
      ({ items, inAppAlerts }) => setState({ watchlist: items, inAppAlerts }),
    ),
    recentSearches: createStoredRecord(
      context,
      { storage, key: 'recentSearches', schema: z.array(z.string()), defaultValue: [] },
      (recentSearchCodes) => setState({ recentSearchCodes }),
    ),
  };
}

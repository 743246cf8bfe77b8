import { z } from 'zod';
import { INDICATOR_IDS, STAGES, TIMEFRAMES } from '@/src/domain';
import { CACHE_KEY_PREFIX } from '../persistence/cacheStorage';
import { serializeEnvelope } from '../persistence/envelope';
import type { MarketContext } from './MarketContext';
import type { Badge } from './MarketSlice';

const SHARD_KEY_PREFIX = `${CACHE_KEY_PREFIX}badges.`;
/** One key would be rewritten whole after each batch; a key per stock would slow the launch. */
const SHARD_COUNT = 31;

const indicatorIdSchema = z.enum(INDICATOR_IDS);

const badgeSchema: z.ZodType<Badge> = z.object({
  stage: z.enum(STAGES).nullable(),
  combined: z.number().nullable(),
  asOf: z.string().nullable(),
  topReason: z
    .object({
      code: z.string(),
      timeframe: z.enum(TIMEFRAMES),
      indicatorId: indicatorIdSchema,
      vote: z.literal([-2, -1, 0, 1, 2]),
      value: z.number().optional(),
      rationaleKey: z
        .templateLiteral([indicatorIdSchema, '.', z.enum(['fear', 'neutral', 'greed'])])
        .or(z.literal('lowVolatility')),
      params: z.record(z.string(), z.number()),
    })
    .nullable(),
});

const shardSchema = z.record(z.string(), badgeSchema);

/** Owns `badgesByCode`. No method rejects. */
export interface BadgeCache {
  loadBadges(): Promise<void>;
  /** Publishes the badges at once and resolves when they are written. */
  saveBadges(badgesByCode: Record<string, Badge>): Promise<void>;
}

function getShardKey(code: string): string {
  return SHARD_KEY_PREFIX + (parseInt(code, 36) % SHARD_COUNT);
}

export function createBadgeCache({ cache, getState, setState }: MarketContext): BadgeCache {
  const shardsByKey = new Map<string, Record<string, Badge>>();

  async function loadShard(key: string): Promise<void> {
    shardsByKey.set(key, (await cache.readEntry(key, shardSchema.parse)) ?? {});
  }

  return {
    async loadBadges() {
      for (const key of await cache.listKeys(SHARD_KEY_PREFIX)) await loadShard(key);
      setState({ badgesByCode: Object.assign({}, ...shardsByKey.values()) });
    },

    async saveBadges(badgesByCode) {
      setState({ badgesByCode: { ...getState().badgesByCode, ...badgesByCode } });
      const changedKeys = new Set<string>();
      for (const [code, badge] of Object.entries(badgesByCode)) {
        const key = getShardKey(code);
        shardsByKey.set(key, { ...shardsByKey.get(key), [code]: badge });
        changedKeys.add(key);
      }
      for (const key of changedKeys) {
        await cache.writeEntry(key, serializeEnvelope(shardsByKey.get(key)));
      }
    },
  };
}

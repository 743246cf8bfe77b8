import type { Pool } from 'pg';
import type { CooldownStore } from '../sources/CooldownStore';

export function createCooldownStore(pool: Pool): CooldownStore {
  return {
    async getCooldownEnd(source) {
      const { rows } = await pool.query<{ endTime: Date }>(
        'SELECT ends_at AS "endTime" FROM source_cooldowns WHERE source = $1',
        [source],
      );
      return rows[0]?.endTime ?? null;
    },
    async setCooldownEnd(source, endTime) {
      await pool.query(
        `INSERT INTO source_cooldowns (source, ends_at) VALUES ($1, $2)
         ON CONFLICT (source) DO UPDATE SET ends_at = greatest(source_cooldowns.ends_at, $2)`,
        [source, endTime],
      );
    },
  };
}

import { Pool, types, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;

// By default pg parses DATE as local midnight and returns BIGINT as a string. The largest stored
// BIGINT is a market cap, about a fifth of Number.MAX_SAFE_INTEGER.
types.setTypeParser(types.builtins.DATE, (isoDate) => isoDate);
types.setTypeParser(types.builtins.INT8, Number);

export type Queryable = Pool | PoolClient;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. A client in use emits it on itself; an
  // idle one emits it on itself and on the pool.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ reason: error.message }, 'Connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ' = 'READ COMMITTED',
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back, also when the connection is broken.
    client.release(true);
    throw error;
  }
}
